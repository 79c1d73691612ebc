import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLargeText, useWords } from '@/components/core/Appearance';
import { Tag } from '@/components/core/Chip';
import { RoundButton } from '@/components/core/RoundButton';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import type { PendingCapture } from '@/services/capture/pendingCaptures';
import { space } from '@/theme/metrics';

/** More than two lines can hold. */
const EXCERPT = /^[^]{0,160}/u;

interface Props {
  capture: PendingCapture;
  onReview: () => void;
  onDiscard: () => void;
}

export function PendingRow({ capture, onReview, onDiscard }: Props): ReactElement {
  const { t, quote } = useWords();
  const largeText = useLargeText();
  const excerpt = (EXCERPT.exec(capture.text)?.[0] ?? '').replace(/\s+/g, ' ');
  const labelOf = (action: string): string => t('item.actionOn', { action, title: quote(excerpt) });
  return (
    <View style={styles.row}>
      <Touchable label={labelOf(t('incomingText.review'))} onPress={onReview} style={styles.review}>
        <View style={styles.words}>
          <Text variant="strong" typed numberOfLines={2}>
            {excerpt}
          </Text>
          <Text variant="caption" tone="muted">
            {t(`incomingText.from.${capture.source}`)}
          </Text>
        </View>
        {!largeText && <Tag label={t('incomingText.review')} hue="accent" />}
      </Touchable>
      <RoundButton bare glyph={X} label={labelOf(t('common.discard'))} onPress={onDiscard} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: space.xs },
  review: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingStart: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
});
