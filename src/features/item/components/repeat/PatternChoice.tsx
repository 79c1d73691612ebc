import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '@/components/core/Appearance';
import { Chip, Chips } from '@/components/core/Chip';
import { DayDisc } from '@/components/forms/DayDisc';
import { Stepper } from '@/components/forms/Stepper';
import { inWeekOrder, MOST_TIMES, variantsOf } from '@/domain/repeats/choices';
import { patternKey } from '@/domain/repeats/comparing';
import type { Pattern } from '@/domain/repeats/types';
import type { Day } from '@/domain/time/days';
import { WEEKDAYS } from '@/domain/time/workingTime';
import { useCore } from '@/hooks/useCore';
import { intervalText, patternDayText } from '@/i18n/wording/repeats';
import { space } from '@/theme/metrics';

interface Props<Chosen = Pattern> {
  pattern: Chosen;
  onChange: (pattern: Pattern) => void;
}

function Weekdays({ pattern, onChange }: Props<Extract<Pattern, { unit: 'week' }>>): ReactElement {
  const words = useWords();
  const week = useCore((state) => state.settings);
  const toggle = (weekday: number): void => {
    const others = pattern.weekdays.filter((each) => each !== weekday);
    const weekdays = pattern.weekdays.includes(weekday) ? others : [...others, weekday];
    if (weekdays.length) onChange({ ...pattern, weekdays: inWeekOrder(weekdays, week) });
  };
  return (
    <View style={styles.days}>
      {inWeekOrder(WEEKDAYS, week).map((weekday) => (
        <DayDisc
          key={weekday}
          role="checkbox"
          mark={words.weekday(weekday, 'letter')}
          label={words.weekday(weekday)}
          chosen={pattern.weekdays.includes(weekday)}
          ground="inset"
          onPress={() => toggle(weekday)}
        />
      ))}
    </View>
  );
}

/** How often, and on which days. Monthly and yearly days are offered as `start` would have them. */
export function PatternChoice({ pattern, start, onChange }: Props & { start: Day }): ReactElement | null {
  const words = useWords();
  const { t } = words;
  const withHijri = useCore(({ settings }) => settings.showHijri) || words.language === 'ar';
  if (pattern.unit === 'workingDay') return null;
  const { every } = pattern;
  const step = (by: number) => () => onChange({ ...pattern, every: every + by });
  return (
    <>
      <Stepper
        title={intervalText(words, pattern)}
        previous={{ label: t('repeat.moreOften'), disabled: every === 1, onPress: step(-1) }}
        next={{ label: t('repeat.lessOften'), disabled: every === MOST_TIMES, onPress: step(1) }}
      />
      {pattern.unit === 'week' && <Weekdays pattern={pattern} onChange={onChange} />}
      {pattern.unit !== 'day' && pattern.unit !== 'week' && (
        <Chips>
          {variantsOf(pattern, start, withHijri).map((variant) => (
            <Chip
              key={patternKey(variant)}
              label={patternDayText(words, variant)}
              selected={patternKey(variant) === patternKey(pattern)}
              onPress={() => onChange(variant)}
            />
          ))}
        </Chips>
      )}
    </>
  );
}

// Reaches into the sheet's margins, so that a day is 44 points wide on the smallest phone.
const styles = StyleSheet.create({ days: { flexDirection: 'row', marginHorizontal: -space.md } });
