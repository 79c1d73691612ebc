import type { Words } from '../words';

const DOT = ' · ';

/** Between the parts of a line. Beside Arabic-Indic digits a dot would read as a zero. */
export const separator = ({ arabicDigits }: Words): string => (arabicDigits ? '، ' : DOT);

/** "Late · 3". */
export const countedTitle = ({ t }: Words, title: string, total: number): string =>
  t('today.counted', { title, total });
