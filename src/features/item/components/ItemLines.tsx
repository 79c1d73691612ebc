import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '@/components/Appearance';
import { Icon } from '@/components/Icon';
import { Span, Text } from '@/components/Text';
import type { Item } from '@/domain/records';
import { separator } from '@/i18n/wording/punctuation';
import { useTextScale } from '@/platform/display/adapter';
import { DIRECTION_HUE } from '@/theme/colors';
import { space } from '@/theme/metrics';
import { DIRECTION_ARROWS } from '../directionArrows';
import type { Phrase } from '../hooks/useItemSummary';

const ARROW_SIZE = 14;

/** An item's title over its summary. */
export function ItemLines({ item, summary }: { item: Item; summary: Phrase[] }): ReactElement {
  const words = useWords();
  const scale = useTextScale();
  return (
    <>
      <Text variant="strong" tone={item.status === 'open' ? 'text' : 'muted'} typed numberOfLines={3}>
        {item.title}
      </Text>
      <View style={styles.summary}>
        <View style={{ paddingTop: space.xs * scale }}>
          <Icon
            glyph={DIRECTION_ARROWS[item.direction]}
            size={ARROW_SIZE * scale}
            tone={DIRECTION_HUE[item.direction]}
          />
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
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: space.xs },
  phrases: { flex: 1 },
});
