import { DIRECTIONS, type Direction } from '@/domain/records/types';
import type { Words } from '@/i18n/words';
import { DIRECTION_HUE, type Hue } from '@/theme/colors';

/** The two ledgers, as a `Segmented` offers them. */
export const directionOptions = ({ t }: Words): { value: Direction; label: string; hue: Hue }[] =>
  DIRECTIONS.map((value) => ({ value, label: t(`item.direction.${value}`), hue: DIRECTION_HUE[value] }));
