/** Drops a byte order mark. Throws for anything but UTF-8, which would turn Arabic into question marks. */
export const textOf = (bytes: Uint8Array | ArrayBuffer): string =>
  new TextDecoder('utf-8', { fatal: true }).decode(bytes);
