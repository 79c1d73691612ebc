import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '@/components/Appearance';
import { Button } from '@/components/Button';
import { Blank } from '@/components/Placeholders';
import { ListCell } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { space } from '@/theme/metrics';
import { NudgedRow } from '../components/NudgedRow';
import { useNudgedItems } from '../hooks/useNudgedItems';

export function NudgedScreen(): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  const items = useNudgedItems();

  return (
    <Screen title={t('nudges.group.title')} scrolls={items.length === 0}>
      {items.length === 0 ? (
        <Blank glyph={CircleCheck} hue="owedToMe" title={t('nudges.group.empty')}>
          <Button
            look="soft"
            label={t('nudges.group.toToday')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Today' }, { pop: true })}
          />
        </Blank>
      ) : (
        <FlashList
          data={items}
          keyExtractor={({ id }) => id}
          contentContainerStyle={styles.list}
          renderItem={({ item, index }) => (
            <ListCell first={index === 0} last={index === items.length - 1}>
              <NudgedRow item={item} />
            </ListCell>
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: space.lg, paddingBottom: space.xl } });
