import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '@/components/core/Appearance';
import { Chip, Chips } from '@/components/core/Chip';
import type { Item } from '@/domain/records/types';
import { ItemRow, useItemActions } from '@/features/item';
import { space } from '@/theme/metrics';

/** Lines the chips up with the title, past the row's circle. */
const TITLE_INSET = 54;

/** An item with the three actions that its own alert would have had. The circle is Done. */
export function NudgedRow({ item }: { item: Item }): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  const { snooze } = useItemActions();
  const labelled = (action: string): { label: string; spokenLabel: string } => ({
    label: action,
    spokenLabel: t('item.actionOn', { action, title: item.title }),
  });

  return (
    <>
      <ItemRow item={item} />
      <View style={styles.actions}>
        <Chips>
          <Chip {...labelled(t('item.snooze'))} onPress={() => snooze([item.id])} />
          <Chip
            {...labelled(t('item.followUp'))}
            hue="accent"
            onPress={() => navigation.navigate('FollowUp', { id: item.id })}
          />
        </Chips>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: -space.sm, paddingStart: TITLE_INSET, paddingEnd: space.md, paddingBottom: space.xs },
});
