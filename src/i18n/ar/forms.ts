/** Arabic's plural forms for one key: 1, 2, 3 to 10, 11 to 99, and 100 on, which also serves for zero. */
export const forms = (
  key: string,
  one: string,
  two: string,
  few: string,
  many: string,
  other: string,
): Record<string, string> => ({
  [`${key}_zero`]: other,
  [`${key}_one`]: one,
  [`${key}_two`]: two,
  [`${key}_few`]: few,
  [`${key}_many`]: many,
  [`${key}_other`]: other,
});
