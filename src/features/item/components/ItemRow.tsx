import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors, useLargeText, useWords } from '@/components/core/Appearance';
import { Touchable } from '@/components/core/Touchable';
import type { Item } from '@/domain/records/types';
import { space } from '@/theme/metrics';
import { useItemActions } from '../hooks/useItemActions';
import { useItemSummary } from '../hooks/useItemSummary';
import { CheckCircle } from './CheckCircle';
import { ItemLines } from './ItemLines';
import { UrgentMark } from './UrgentMark';

interface Props {
  item: Item;
  /** Controls at the end of the row, or under it when text is large. */
  trailing?: ReactNode;
  /** While it is being swiped, so that letting go is not taken for a tap. */
  ignoresTaps?: boolean;
}

/** The circle finishes an open item and reopens a closed one. The rest opens it. */
export function ItemRow({ item, trailing, ignoresTaps }: Props): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  const { finish, reopen } = useItemActions();
  const summary = useItemSummary(item);
  const stacked = useLargeText();
  const isOpen = item.status === 'open';
  const urgent = isOpen && item.urgency === 'high';
  const spoken = [item.title, ...summary.map(({ text }) => text), ...(urgent ? [t('item.urgent')] : [])];

  return (
    <View style={[styles.row, { backgroundColor: useColors().card }]}>
      <Touchable
        label={t('item.actionOn', { action: t(isOpen ? 'item.done' : 'item.reopen'), title: item.title })}
        onPress={() => ignoresTaps || (isOpen ? finish : reopen)([item.id])}
        style={styles.check}
      >
        <CheckCircle status={item.status} direction={item.direction} />
      </Touchable>
      <View style={[styles.body, !stacked && styles.across]}>
        <Touchable
          label={spoken.join(t('common.comma'))}
          onPress={() => ignoresTaps || navigation.navigate('Item', { id: item.id })}
          style={[styles.lines, !stacked && styles.fill]}
        >
          <ItemLines item={item} summary={summary} />
        </Touchable>
        {(urgent || !!trailing) && (
          <View style={[styles.trailing, stacked && styles.below]}>
            {urgent && <UrgentMark besideTitle={!stacked} />}
            {trailing}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  check: { width: 54, alignItems: 'center' },
  body: { flex: 1, paddingEnd: space.md },
  across: { flexDirection: 'row', gap: space.sm },
  fill: { flex: 1 },
  lines: { paddingVertical: 10 },
  trailing: { flexDirection: 'row', alignItems: 'center', columnGap: space.xs },
  below: { flexWrap: 'wrap', paddingBottom: space.sm },
});
