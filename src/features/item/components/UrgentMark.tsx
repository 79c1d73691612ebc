import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useNarrow, useWords } from '@/components/Appearance';
import { Tag } from '@/components/Chip';
import { Icon } from '@/components/Icon';

/** On a narrow screen a flag stands for the word, which would squeeze the title beside it. */
export function UrgentMark({ besideTitle }: { besideTitle: boolean }): ReactElement {
  const { t } = useWords();
  return useNarrow() && besideTitle ? <Icon glyph={Flag} tone="late" /> : <Tag label={t('item.urgent')} hue="late" />;
}
