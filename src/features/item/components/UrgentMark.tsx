import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useNarrow, useWords } from '@/components/core/Appearance';
import { Tag } from '@/components/core/Chip';
import { Icon } from '@/components/core/Icon';

/** On a narrow screen a flag stands for the word, which would squeeze the title beside it. */
export function UrgentMark({ besideTitle }: { besideTitle: boolean }): ReactElement {
  const { t } = useWords();
  return useNarrow() && besideTitle ? <Icon glyph={Flag} tone="late" /> : <Tag label={t('item.urgent')} hue="late" />;
}
