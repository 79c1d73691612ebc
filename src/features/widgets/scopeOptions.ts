import { directionOptions } from '@/components/forms/directionOptions';
import type { Scope } from '@/domain/widgets/snapshotFormat';
import type { Words } from '@/i18n/words';
import type { Hue } from '@/theme/colors';

export const scopeOptions = (words: Words): { value: Scope; label: string; hue?: Hue }[] => [
  { value: 'both', label: words.t('widgets.choice.both') },
  ...directionOptions(words),
];
