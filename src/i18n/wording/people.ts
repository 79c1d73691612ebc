import type { Words } from '../words';

/** "80%", or a dash when there is no record. */
export const percentText = (words: Words, percent: number | null): string =>
  percent === null ? '—' : words.t('people.percent', { percent });
