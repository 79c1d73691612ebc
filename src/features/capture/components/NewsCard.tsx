import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColors, useWords } from '@/components/core/Appearance';
import { Card } from '@/components/core/Card';
import { Text } from '@/components/core/Text';
import type { News } from '@/domain/capture/news';
import { useCore } from '@/hooks/useCore';
import { fullDue } from '@/i18n/wording/dates';
import { partyText } from '@/i18n/wording/item';
import { SummaryLine } from '@/features/item';
import { DIRECTION_HUE } from '@/theme/colors';

/** The open promise that the sentence tells of, as it stands. */
export function NewsCard({ news: { item, kind } }: { news: News }): ReactElement {
  const words = useWords();
  const today = useCore((state) => state.today);
  const name = useCore(({ people }) => people.get(item.personId ?? '')?.name);
  const { direction, dueAt } = item;
  return (
    <Card style={{ backgroundColor: useColors().accentSoft }}>
      <View aria-live="polite">
        <Text variant="label" tone="accent">
          {words.t(`capture.news.about.${kind}`)}
        </Text>
        <Text typed variant="strong">
          {item.title}
        </Text>
        <SummaryLine
          direction={direction}
          summary={[
            { text: partyText(words, direction, name), tone: DIRECTION_HUE[direction] },
            { text: dueAt ? fullDue(words, dueAt, today) : words.t('item.section.noDate'), tone: 'muted' },
          ]}
        />
      </View>
    </Card>
  );
}
