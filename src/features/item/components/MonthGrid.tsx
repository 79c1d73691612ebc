import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors, useWords } from '@/components/Appearance';
import { RoundButton } from '@/components/RoundButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { addMonths, daysBetween, daysFrom, lastDayOfMonth, weekdayOf, type Day } from '@/domain/days';
import { startOfWeek } from '@/domain/workingTime';
import { useCore } from '@/hooks/useCore';
import { radius } from '@/theme/metrics';

export function MonthGrid({ value, onChange }: { value: Day; onChange: (day: Day) => void }): ReactElement {
  const { t, month, weekday, digits, date } = useWords();
  const { accent } = useColors();
  const week = useCore(({ settings }) => settings);
  const [first, setFirst] = useState(`${value.slice(0, 8)}01`);
  const start = startOfWeek(first, week);
  const days = daysFrom(start, daysBetween(start, lastDayOfMonth(first)) + 1);
  return (
    <View>
      <View style={styles.line}>
        <RoundButton
          label={t('calendar.previousMonth')}
          glyph={ChevronLeft}
          directional
          bare
          onPress={() => setFirst(addMonths(first, -1))}
        />
        <Text
          variant="strong"
          centered
          style={styles.month}
        >{`${month(Number(first.slice(5, 7)))} ${digits(first.slice(0, 4))}`}</Text>
        <RoundButton
          label={t('calendar.nextMonth')}
          glyph={ChevronRight}
          directional
          bare
          onPress={() => setFirst(addMonths(first, 1))}
        />
      </View>
      <View style={[styles.line, styles.grid]}>
        {days.slice(0, 7).map((day) => (
          <Text key={`heading ${day}`} aria-hidden variant="tab" tone="muted" centered style={styles.cell}>
            {weekday(weekdayOf(day), 'letter')}
          </Text>
        ))}
        {days.map((day) => (
          <Touchable
            key={day}
            role="radio"
            aria-checked={day === value}
            label={date(day, { weekday: 'long', month: 'long' })}
            onPress={() => onChange(day)}
            style={[styles.cell, day === value && { backgroundColor: accent }]}
          >
            <Text variant="label" centered tone={day === value ? 'onHue' : day < first ? 'muted' : 'text'}>
              {digits(Number(day.slice(8)))}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  grid: { flexWrap: 'wrap' },
  month: { flex: 1 },
  cell: { width: '14.28%', minWidth: 0, borderRadius: radius.pill },
});
