import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '@/components/core/Appearance';
import { Button } from '@/components/core/Button';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { Sheet } from '@/components/layout/Sheet';
import { addDays, type Day } from '@/domain/time/days';
import { nextWorkingDay, startOfNextWeek } from '@/domain/time/workingTime';
import { itemActions } from '@/features/item';
import { useCore } from '@/hooks/useCore';
import { fullDue } from '@/i18n/wording/dates';
import { space } from '@/theme/metrics';
import type { CatchUp } from '../hooks/useCatchUp';

export function CatchUpActions({ chosen, apply }: Pick<CatchUp, 'chosen' | 'apply'>): ReactElement {
  const words = useWords();
  const { t } = words;
  const { finish, cancel, moveToDay } = itemActions;
  const today = useCore((state) => state.today);
  const week = useCore((state) => state.settings);
  const [moving, setMoving] = useState(false);
  const days = new Set([
    today,
    addDays(today, 1),
    nextWorkingDay(today, week),
    startOfNextWeek(today, week),
    addDays(today, 7),
  ]);
  const moveTo = (day: Day): void => {
    setMoving(false);
    void apply((ids) => moveToDay(ids, day));
  };

  const button = { disabled: !chosen.size, style: styles.action };
  return (
    <View style={styles.actions}>
      <Button {...button} label={t('item.done')} onPress={() => apply(finish)} />
      <Button {...button} look="soft" label={t('today.catchUp.move')} onPress={() => setMoving(true)} />
      <Button {...button} look="soft" hue="late" label={t('today.catchUp.cancel')} onPress={() => apply(cancel)} />
      {moving && (
        <Sheet title={t('today.catchUp.moveTo')} onClose={() => setMoving(false)}>
          <RowGroup>
            {[...days].map((day) => (
              <Row key={day} title={fullDue(words, day, today)} onPress={() => moveTo(day)} />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
});
