import type { Words } from '../words';

/** "80%", or a dash when there is no record. */
export const percentText = (words: Words, percent: number | null): string =>
  percent === null ? '—' : words.t('people.percent', { percent });

/** A number has no letter to give it a direction, so it is isolated as left-to-right. */
export const phoneText = (phone: string | null): string => (phone ? `\u2066${phone}\u2069` : '');
