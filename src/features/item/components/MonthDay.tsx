import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useColors, useWords } from '@/components/core/Appearance';
import { Text } from '@/components/core/Text';
import { DayDisc } from '@/components/forms/DayDisc';
import { hijriDateOf } from '@/domain/hijri/calendar';
import { loadOn } from '@/domain/ledger/dayLoad';
import type { Day } from '@/domain/time/days';
import { isWorkingDay } from '@/domain/time/workingTime';
import { useCore } from '@/hooks/useCore';
import { hijriDateText } from '@/i18n/wording/hijri';
import { plan } from '@/services/nudges/live';
import { radius } from '@/theme/metrics';

/** The mark under a day is at its longest from this many promises. */
const FULL_DAY = 3;
const MARK = 5;

interface Props {
  day: Day;
  chosen: boolean;
  inMonth: boolean;
  onPick: (day: Day) => void;
}

/** One day of the date sheet. A day off is shaded, and a mark grows with what a day holds already. */
export function MonthDay({ day, chosen, inMonth, onPick }: Props): ReactElement {
  const words = useWords();
  const { t, digits } = words;
  const colors = useColors();
  const { today, open, settings } = useCore((state) => state);
  const busy = useStore(plan, (planned) => planned.busy);
  const { due, booked } = day < today ? { due: 0, booked: false } : loadOn(day, open, busy ?? [], settings);
  const load = booked ? FULL_DAY : Math.min(due, FULL_DAY);
  const isOff = !isWorkingDay(day, settings);
  const spoken = [
    words.date(day, { weekday: 'long', month: 'long' }),
    settings.showHijri && hijriDateText(words, day, { year: false }),
    isOff && t('calendar.dayOff'),
    due > 0 && t('calendar.dueCount', { count: due }),
    booked && t('calendar.booked'),
  ];
  const markColor = chosen ? colors.onHue : load === FULL_DAY ? colors.warning : colors.muted;
  return (
    <DayDisc
      role="radio"
      mark={digits(Number(day.slice(8)))}
      label={spoken.filter(Boolean).join(t('common.comma'))}
      chosen={chosen}
      ground={day === today ? 'accentSoft' : isOff ? 'inset' : undefined}
      tone={day === today ? 'accent' : inMonth ? 'text' : 'muted'}
      onPress={() => onPick(day)}
    >
      {load > 0 && <View style={[styles.mark, { width: MARK * load, backgroundColor: markColor }]} />}
      {settings.showHijri && (
        <Text variant="tab" tone="muted" centered style={styles.hijri}>
          {digits(hijriDateOf(day).day)}
        </Text>
      )}
    </DayDisc>
  );
}

const styles = StyleSheet.create({
  hijri: { marginTop: -2, marginBottom: 6 },
  mark: { position: 'absolute', top: 33, height: 4, borderRadius: radius.pill },
});
