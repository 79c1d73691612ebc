import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLargeText, useWords } from '@/components/core/Appearance';
import { Icon } from '@/components/core/Icon';
import { Span, Text } from '@/components/core/Text';
import type { Direction } from '@/domain/records/types';
import { separator } from '@/i18n/wording/punctuation';
import { useTextScale } from '@/platform/display/adapter';
import { DIRECTION_HUE } from '@/theme/colors';
import { space } from '@/theme/metrics';
import { DIRECTION_ARROWS } from '../directionArrows';
import type { Phrase } from '../hooks/useItemSummary';

const ARROW_SIZE = 14;

/** A line may break between phrases, but not inside "2 days late". */
const unbroken = (phrase: string): string => phrase.replaceAll(' ', '\u00A0');

/** Where a promise stands, after its ledger's arrow. Large text gives each phrase a line. */
export function SummaryLine({ direction, summary }: { direction: Direction; summary: Phrase[] }): ReactElement {
  const words = useWords();
  const scale = useTextScale();
  const stacked = useLargeText();
  return (
    <View style={styles.summary}>
      <View style={{ paddingTop: space.xs * scale }}>
        <Icon glyph={DIRECTION_ARROWS[direction]} size={ARROW_SIZE * scale} tone={DIRECTION_HUE[direction]} />
      </View>
      <Text variant="caption" tone="muted" style={styles.phrases}>
        {summary.map(({ text, tone }, index) => (
          <Fragment key={index}>
            {index > 0 && (stacked ? '\n' : separator(words))}
            <Span tone={tone}>{index > 0 && !stacked ? unbroken(text) : text}</Span>
          </Fragment>
        ))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: space.xs },
  phrases: { flex: 1 },
});
