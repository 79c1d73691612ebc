import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '@/components/core/Appearance';
import { Chip, Chips } from '@/components/core/Chip';
import type { Item } from '@/domain/records/types';
import { ItemRow } from '@/features/item';
import type { Hue } from '@/theme/colors';
import { ROW_TITLE_INSET, space } from '@/theme/metrics';

interface ChipProps {
  item: Item;
  label: string;
  hue?: Hue;
  onPress: () => void;
}

export function ItemChip({ item: { title }, label, ...chip }: ChipProps): ReactElement {
  return <Chip {...chip} label={label} spokenLabel={useWords().t('item.actionOn', { action: label, title })} />;
}

/** A row that asks for a decision. Its circle is Done, and under it are Follow up and the `children`, as chips. */
export function ActionRow({ item, children }: { item: Item; children: ReactNode }): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <>
      <ItemRow item={item} followedUpBeside />
      <View style={styles.actions}>
        <Chips>
          <ItemChip
            item={item}
            label={t('item.followUp')}
            hue="accent"
            onPress={() => navigation.navigate('FollowUp', { id: item.id })}
          />
          {children}
        </Chips>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: -space.sm, paddingStart: ROW_TITLE_INSET, paddingEnd: space.xs, paddingBottom: space.xs },
});
