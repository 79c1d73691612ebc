import Merge from 'lucide-react-native/icons/merge';
import Split from 'lucide-react-native/icons/split';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '@/components/core/Appearance';
import { Icon } from '@/components/core/Icon';
import { RoundButton } from '@/components/core/RoundButton';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { SummaryLine } from '@/features/item';
import { useCore } from '@/hooks/useCore';
import { newsText } from '@/i18n/wording/capture';
import type { PreviewRow } from '@/services/capture/preview';
import { DIRECTION_HUE } from '@/theme/colors';
import { space } from '@/theme/metrics';
import type { CaptureActions } from '../hooks/useCaptureText';
import { rowSummary } from '../rowSummary';

interface Props {
  row: PreviewRow;
  actions: CaptureActions;
  /** The key that its join button hands over, and on which side the other row is. */
  joinKey: string | undefined;
  joinsBelow?: boolean;
  isOpen?: boolean;
  onOpen?: (id: string | null) => void;
}

/** More than two lines can hold. */
const EXCERPT = /^[^]{0,160}/u;

/** A promise to tick, or a line that was not taken and that a tick makes one. */
export const RowLine = memo(function RowLine({
  row,
  actions,
  joinKey,
  joinsBelow,
  isOpen,
  onOpen,
}: Props): ReactElement {
  const words = useWords();
  const { t, quote } = words;
  const today = useCore((state) => state.today);
  const { ticked, isListed, draft, news, isNews } = row;
  const typed = (EXCERPT.exec(row.row.typed)?.[0] ?? '').replace(/\s+/g, ' ');
  const title = !isListed ? typed : news && isNews ? newsText(words, news, today, 'offer') : draft.title || typed;
  const summary = isListed ? rowSummary(words, row, today) : [];
  const labelOf = (action: string): string => t('item.actionOn', { action, title: quote(title) });
  const tick = (): void => actions.choose(row, (choice) => ({ ...choice, ticked: !ticked }));
  const direction = news && isNews ? news.item.direction : draft.direction;
  const opens = isListed && onOpen;
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={ticked}
        label={labelOf(t('capture.rows.take'))}
        onPress={tick}
        style={styles.tick}
      >
        <Icon glyph={ticked ? SquareCheck : Square} size={24} tone={ticked ? DIRECTION_HUE[direction] : 'muted'} />
      </Touchable>
      <Touchable
        label={
          opens
            ? [labelOf(t('capture.rows.edit')), ...summary.map(({ text }) => text)].join(t('common.comma'))
            : labelOf(t('capture.rows.make'))
        }
        aria-expanded={opens ? !!isOpen : undefined}
        onPress={opens ? () => onOpen(isOpen ? null : row.id) : tick}
        style={styles.words}
      >
        <Text typed={!isNews} variant={ticked ? 'strong' : 'body'} tone={ticked ? 'text' : 'muted'} numberOfLines={2}>
          {title}
        </Text>
        {ticked && <SummaryLine direction={direction} summary={summary} />}
      </Touchable>
      {row.row.joinedKeys.length > 0 && (
        <RoundButton bare glyph={Split} label={labelOf(t('capture.rows.split'))} onPress={() => actions.split(row)} />
      )}
      {!!joinKey && (
        <RoundButton
          bare
          glyph={Merge}
          label={labelOf(t(joinsBelow ? 'capture.rows.joinBelow' : 'capture.rows.joinAbove'))}
          onPress={() => actions.join(joinKey)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  tick: { alignItems: 'center', alignSelf: 'stretch', width: 48 },
  words: { flex: 1, paddingVertical: space.sm, paddingEnd: space.xs },
});
