import { DIRECTIONS } from '@/domain/records';
import type { Scope } from '@/domain/widgets/snapshotFormat';
import type { Words } from '@/i18n/words';
import { DIRECTION_HUE, type Hue } from '@/theme/colors';

export const scopeOptions = ({ t }: Words): { value: Scope; label: string; hue?: Hue }[] => [
  { value: 'both', label: t('widgets.choice.both') },
  ...DIRECTIONS.map((value) => ({ value, label: t(`item.direction.${value}`), hue: DIRECTION_HUE[value] })),
];
