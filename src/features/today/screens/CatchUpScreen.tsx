import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '@/components/core/Appearance';
import { Button } from '@/components/core/Button';
import { Chip } from '@/components/core/Chip';
import { GroupedList } from '@/components/lists/GroupedList';
import { Blank } from '@/components/feedback/Placeholders';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/core/Text';
import { ChoiceRow } from '@/features/item';
import { space } from '@/theme/metrics';
import { CatchUpActions } from '../components/CatchUpActions';
import { useCatchUp } from '../hooks/useCatchUp';

export function CatchUpScreen(): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  const { items, ahead, chosen, toggle, toggleAll, apply } = useCatchUp();
  const title = t(ahead ? 'today.catchUp.planAhead' : 'today.catchUp.title');
  if (!items.length) {
    return (
      <Screen title={title}>
        <Blank glyph={CheckCheck} hue="owedToMe" title={t('today.catchUp.caughtUp')}>
          <Button look="soft" label={t('today.catchUp.backToToday')} onPress={navigation.goBack} />
        </Blank>
      </Screen>
    );
  }
  return (
    <Screen title={title} scrolls={false} footer={<CatchUpActions chosen={chosen} apply={apply} />}>
      <GroupedList
        header={
          <View style={styles.choice}>
            <Text tone="muted" aria-live="polite">
              {t('today.catchUp.selected', { chosen: chosen.size, total: items.length })}
            </Text>
            <Chip
              label={t('today.catchUp.selectAll')}
              glyph={CheckCheck}
              selected={chosen.size === items.length}
              onPress={toggleAll}
            />
          </View>
        }
        groups={[{ rows: items }]}
        renderRow={(item) => <ChoiceRow item={item} chosen={chosen.has(item.id)} onToggle={toggle} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingStart: space.xs,
    paddingBottom: space.sm,
  },
});
