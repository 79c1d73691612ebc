import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNarrow, useWords } from '@/components/core/Appearance';
import { DayDisc } from '@/components/forms/DayDisc';
import { showNotice } from '@/components/feedback/notices';
import { Text } from '@/components/core/Text';
import { WEEKDAYS } from '@/domain/time/workingTime';
import { attempt } from '@/hooks/useAttempt';
import { useCore } from '@/hooks/useCore';
import { core } from '@/services/core/live';
import { toggleWorkingDay } from '@/services/settings';
import { space } from '@/theme/metrics';

export function WorkingDays(): ReactElement {
  const { t, weekday } = useWords();
  const workingDays = useCore(({ settings }) => settings.workingDays);
  // Seven days in a line would then be too small for a thumb.
  const narrow = useNarrow();
  const toggle = (day: number): void =>
    void attempt(async () => {
      if (!(await toggleWorkingDay(core, day))) showNotice({ message: t('settings.oneDay') });
    });
  return (
    <View style={styles.block}>
      <Text variant="caption" tone="muted" style={styles.hint}>
        {t('settings.weekHint')}
      </Text>
      <View role="group" aria-label={t('settings.workingDays')} style={styles.days}>
        {WEEKDAYS.map((day) => (
          <DayDisc
            key={day}
            role="checkbox"
            mark={weekday(day, 'letter')}
            label={weekday(day)}
            chosen={workingDays.includes(day)}
            ground="inset"
            tone="muted"
            width={narrow ? '25%' : undefined}
            onPress={() => toggle(day)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.sm, paddingHorizontal: space.sm, paddingVertical: space.md },
  hint: { paddingHorizontal: space.sm },
  days: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs },
});
