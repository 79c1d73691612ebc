/** Pasted text often brings spaces, line ends and direction marks along. */
export const withoutUnseen = (text: string): string => text.replace(/\p{Cf}/gu, '').trim();

const MOST_ADDRESS_LENGTH = 2000;

/** Null unless the text is one https address with no user name or password in it. */
export function httpsAddress(text: string): URL | null {
  const typed = withoutUnseen(text);
  if (typed.length > MOST_ADDRESS_LENGTH || !/^https:\/\/[^\s/]\S*$/i.test(typed)) return null;
  try {
    const url = new URL(typed);
    url.hash = '';
    return url.username || url.password ? null : url;
  } catch {
    return null;
  }
}

export const isSuccess = (status: number): boolean => status >= 200 && status < 300;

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
