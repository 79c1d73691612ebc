import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '@/components/core/Appearance';
import { DayDisc, SEVENTH } from '@/components/forms/DayDisc';
import { Stepper } from '@/components/forms/Stepper';
import { Text } from '@/components/core/Text';
import { addMonths, daysFrom, weekdayOf, type Day } from '@/domain/time/days';
import { startOfWeek } from '@/domain/time/workingTime';
import { useCore } from '@/hooks/useCore';
import { space } from '@/theme/metrics';

/** Always six weeks, so that the buttons stay under the thumb from month to month. */
const DAYS_SHOWN = 42;

const firstOfMonth = (day: Day): Day => `${day.slice(0, 8)}01`;

export function MonthGrid({ value, onChange }: { value: Day; onChange: (day: Day) => void }): ReactElement {
  const { t, month, weekday, digits, date } = useWords();
  const week = useCore(({ settings }) => settings);
  const today = useCore((state) => state.today);
  const [first, setFirst] = useState(firstOfMonth(value));
  const days = daysFrom(startOfWeek(first, week), DAYS_SHOWN);
  return (
    <View style={styles.month}>
      <Stepper
        title={`${month(Number(first.slice(5, 7)))} ${digits(first.slice(0, 4))}`}
        previous={{ label: t('calendar.previousMonth'), onPress: () => setFirst(addMonths(first, -1)) }}
        next={{ label: t('calendar.nextMonth'), onPress: () => setFirst(addMonths(first, 1)) }}
      />
      <View style={styles.grid}>
        {days.slice(0, 7).map((day) => (
          <Text key={weekdayOf(day)} aria-hidden variant="tab" tone="muted" centered style={styles.weekday}>
            {weekday(weekdayOf(day), 'letter')}
          </Text>
        ))}
        {days.map((day) => (
          <DayDisc
            key={day}
            role="radio"
            mark={digits(Number(day.slice(8)))}
            label={date(day, { weekday: 'long', month: 'long' })}
            chosen={day === value}
            ground={day === today ? 'accentSoft' : undefined}
            tone={day === today ? 'accent' : firstOfMonth(day) === first ? 'text' : 'muted'}
            onPress={() => onChange(day)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  month: { gap: space.sm },
  // Reaches into the sheet's margins, so that a day is 44 points wide on the smallest phone.
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.md },
  weekday: { width: SEVENTH },
});
