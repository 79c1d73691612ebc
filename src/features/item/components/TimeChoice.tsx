import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWords } from '@/components/core/Appearance';
import { Chip, Chips } from '@/components/core/Chip';
import { isUnread, type TimeFieldProps } from '@/components/forms/timeEntry';
import { TimeField } from '@/components/forms/TimeField';
import { closingTime } from '@/domain/time/workingTime';
import { useCore } from '@/hooks/useCore';

const NOON = '12:00';

/** Any time that day, or one of the usual ones, or one of the user's own. */
export function TimeChoice(props: Pick<TimeFieldProps, 'entry' | 'onChange' | 'onSubmit'>): ReactElement {
  const { entry, onChange } = props;
  const words = useWords();
  const week = useCore(({ settings }) => settings);
  const now = useCore((state) => state.now);
  const usual = [...new Set([week.workStart, NOON, closingTime(week)])].sort();
  return (
    <View>
      <TimeField {...props} context={{ now, week }} />
      <Chips>
        {[null, ...usual].map((time) => (
          <Chip
            key={time}
            label={time ? words.time(time) : words.t('calendar.anyTime')}
            selected={time === entry.time && !isUnread(entry)}
            onPress={() => onChange({ time })}
          />
        ))}
      </Chips>
    </View>
  );
}
