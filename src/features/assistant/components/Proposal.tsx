import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWords } from '@/components/core/Appearance';
import { Text } from '@/components/core/Text';
import { rowSummary } from '@/features/capture';
import { SummaryLine } from '@/features/item';
import { useCore } from '@/hooks/useCore';
import { newsText } from '@/i18n/wording/capture';
import type { PreviewRow } from '@/services/capture/preview';

/** The promises that a statement would add, move or finish. */
export function Proposal({ rows }: { rows: PreviewRow[] }): ReactElement {
  const words = useWords();
  const today = useCore((state) => state.today);
  return (
    <>
      {rows.map((row) => {
        const news = row.isNews ? row.news : null;
        return (
          <View key={row.id}>
            <Text typed={!news} variant="strong">
              {news ? newsText(words, news, today, 'offer') : row.draft.title}
            </Text>
            <SummaryLine direction={(news?.item ?? row.draft).direction} summary={rowSummary(words, row, today)} />
          </View>
        );
      })}
    </>
  );
}
