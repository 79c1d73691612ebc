import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Button } from '@/components/core/Button';
import { GroupedList } from '@/components/lists/GroupedList';
import { Blank } from '@/components/feedback/Placeholders';
import { Screen } from '@/components/layout/Screen';
import { itemActions } from '@/features/item';
import { ActionRow, ItemChip } from '../components/ActionRow';
import { useNudgedItems } from '../hooks/useNudgedItems';

/** A group alert's promises, each with the three actions that its own alert would have had. */
export function NudgedScreen(): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  const { snooze } = itemActions;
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
        <GroupedList
          groups={[{ rows: items }]}
          renderRow={(item) => (
            <ActionRow item={item}>
              <ItemChip item={item} label={t('item.snooze')} onPress={() => snooze([item.id])} />
            </ActionRow>
          )}
        />
      )}
    </Screen>
  );
}
