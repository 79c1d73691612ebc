import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '@/components/Appearance';
import { Icon } from '@/components/Icon';
import { Span, Text } from '@/components/Text';
import type { Direction } from '@/domain/records';
import { separator } from '@/i18n/wording/punctuation';
import { useTextScale } from '@/platform/display/adapter';
import { DIRECTION_HUE } from '@/theme/colors';
import { space } from '@/theme/metrics';
import { DIRECTION_ARROWS } from '../directionArrows';
import type { Phrase } from '../hooks/useItemSummary';

const ARROW_SIZE = 14;

/** Where a promise stands, after its ledger's arrow. */
export function SummaryLine({ direction, summary }: { direction: Direction; summary: Phrase[] }): ReactElement {
  const words = useWords();
  const scale = useTextScale();
  return (
    <View style={styles.summary}>
      <View style={{ paddingTop: space.xs * scale }}>
        <Icon glyph={DIRECTION_ARROWS[direction]} size={ARROW_SIZE * scale} tone={DIRECTION_HUE[direction]} />
      </View>
      <Text variant="caption" tone="muted" style={styles.phrases}>
        {summary.map(({ text, tone }, index) => (
          <Fragment key={index}>
            {index > 0 && separator(words)}
            <Span tone={tone}>{text}</Span>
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
