import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '@/components/core/Appearance';
import { Chip } from '@/components/core/Chip';
import { addDays } from '@/domain/time/days';
import { dueDay, onDay, type Due } from '@/domain/time/due';
import { nextWorkingDay, startOfNextWeek } from '@/domain/time/workingTime';
import { useCore } from '@/hooks/useCore';
import { space } from '@/theme/metrics';

interface Props {
  dueAt: Due | null;
  /** Leaves out No date. */
  dated?: boolean;
  onChange: (due: Due | null) => void;
}

/** The usual due days, one tap each. They keep the clock time. */
export function QuickDays({ dueAt, dated, onChange }: Props): ReactElement {
  const { t } = useWords();
  const today = useCore((state) => state.today);
  const week = useCore((state) => state.settings);
  const days = [
    { label: t('calendar.today'), day: today },
    { label: t('calendar.tomorrow'), day: addDays(today, 1) },
    { label: t('calendar.nextWeek'), day: nextWorkingDay(addDays(startOfNextWeek(today, week), -1), week) },
    { label: t('item.section.noDate'), day: null },
  ];
  return (
    <View style={[styles.days, !dated && styles.underDue]}>
      {days
        .filter(({ day }) => day || !dated)
        .map(({ label, day }) => (
          <Chip
            key={label}
            label={label}
            selected={day === (dueAt && dueDay(dueAt))}
            onPress={() => onChange(day && onDay(dueAt, day))}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Closer than other chips, so that the four fit a phone's card on one line.
  days: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  underDue: { paddingHorizontal: space.md, paddingBottom: space.xs },
});
