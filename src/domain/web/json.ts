/** Follows a path into another service's JSON, which may have any shape. */
export const valueAt = (json: unknown, ...path: (string | number)[]): unknown =>
  path.reduce((value, step) => (value as Record<string, unknown> | null | undefined)?.[step], json);

export function textAt(json: unknown, ...path: (string | number)[]): string {
  const value = valueAt(json, ...path);
  return typeof value === 'string' ? value : '';
}

export function listAt(json: unknown, ...path: (string | number)[]): unknown[] {
  const value = valueAt(json, ...path);
  return Array.isArray(value) ? value : [];
}

/** Undefined unless the text is JSON. */
export function jsonIn(text: string | null | undefined): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}
