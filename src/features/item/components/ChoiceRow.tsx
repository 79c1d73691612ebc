import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors, useWords } from '@/components/core/Appearance';
import { Icon } from '@/components/core/Icon';
import { Touchable } from '@/components/core/Touchable';
import type { Item } from '@/domain/records/types';
import { space } from '@/theme/metrics';
import { useItemSummary } from '../hooks/useItemSummary';
import { ItemLines } from './ItemLines';

interface Props {
  item: Item;
  chosen: boolean;
  onToggle: (id: string) => void;
}

/** Its box is square, since a circle finishes an item everywhere else. */
export function ChoiceRow({ item, chosen, onToggle }: Props): ReactElement {
  const { t } = useWords();
  const colors = useColors();
  const summary = useItemSummary(item);
  return (
    <Touchable
      role="checkbox"
      aria-checked={chosen}
      label={[item.title, ...summary.map(({ text }) => text)].join(t('common.comma'))}
      onPress={() => onToggle(item.id)}
      style={[styles.row, chosen && { backgroundColor: colors.accentSoft }]}
    >
      <Icon glyph={chosen ? SquareCheck : Square} size={26} tone={chosen ? 'accent' : 'muted'} />
      <View style={styles.lines}>
        <ItemLines item={item} summary={summary} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingHorizontal: 14, paddingVertical: space.md },
  lines: { flex: 1 },
});
