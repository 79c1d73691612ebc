import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '@/components/core/Appearance';
import { SEVENTH } from '@/components/forms/DayDisc';
import { Stepper } from '@/components/forms/Stepper';
import { Text } from '@/components/core/Text';
import { addMonths, daysFrom, lastDayOfMonth, weekdayOf, type Day } from '@/domain/time/days';
import { startOfWeek } from '@/domain/time/workingTime';
import { useCore } from '@/hooks/useCore';
import { hijriMonthsText } from '@/i18n/wording/hijri';
import { space } from '@/theme/metrics';
import { MonthDay } from './MonthDay';

/** Always six weeks, so that the buttons stay under the thumb from month to month. */
const DAYS_SHOWN = 42;

const firstOfMonth = (day: Day): Day => `${day.slice(0, 8)}01`;

export function MonthGrid({ value, onChange }: { value: Day; onChange: (day: Day) => void }): ReactElement {
  const words = useWords();
  const { t, month, weekday, digits } = words;
  const week = useCore(({ settings }) => settings);
  // Turning the pages holds until another day is chosen, here or by a quick day.
  const [turned, setTurned] = useState({ from: value, to: value });
  const first = firstOfMonth(turned.from === value ? turned.to : value);
  const setFirst = (to: Day): void => setTurned({ from: value, to });
  const days = daysFrom(startOfWeek(first, week), DAYS_SHOWN);
  return (
    <View style={styles.month}>
      <Stepper
        title={`${month(Number(first.slice(5, 7)))} ${digits(first.slice(0, 4))}`}
        previous={{ label: t('calendar.previousMonth'), onPress: () => setFirst(addMonths(first, -1)) }}
        next={{ label: t('calendar.nextMonth'), onPress: () => setFirst(addMonths(first, 1)) }}
      />
      {week.showHijri && (
        <Text variant="caption" tone="muted" centered>
          {hijriMonthsText(words, first, lastDayOfMonth(first))}
        </Text>
      )}
      <View style={styles.grid}>
        {days.slice(0, 7).map((day) => (
          <Text key={weekdayOf(day)} aria-hidden variant="tab" tone="muted" centered style={styles.weekday}>
            {weekday(weekdayOf(day), 'letter')}
          </Text>
        ))}
        {days.map((day) => (
          <MonthDay
            key={day}
            day={day}
            chosen={day === value}
            inMonth={firstOfMonth(day) === first}
            onPick={onChange}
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
