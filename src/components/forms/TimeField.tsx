import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Clock from 'lucide-react-native/icons/clock';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { clockTimeOf, instantAt } from '@/domain/time/days';
import { usesTwelveHours } from '@/platform/clock/adapter';
import { DARK } from '@/theme/colors';
import { useColors, useWords } from '../core/Appearance';
import { Row } from '../lists/Row';
import { RowGroup } from '../lists/RowGroup';
import type { TimeFieldProps } from './timeEntry';

/** The picker wants a date. No zone changes its clocks on this one. */
const ANY_DAY = '2027-01-06';
const ANDROID = Platform.OS === 'android';

/** The system's own picker: a dialog on Android, and wheels under the row on iOS. */
export function TimeField({ entry: { time }, onChange, context, alone = false }: TimeFieldProps): ReactElement {
  const words = useWords();
  const dark = useColors() === DARK;
  const [showsWheels, setShowsWheels] = useState(alone && !ANDROID);
  const first = time ?? context.week.workStart;
  const picker = {
    mode: 'time',
    value: new Date(instantAt(ANY_DAY, first)),
    onValueChange: (_event: unknown, date: Date) => onChange({ time: clockTimeOf(date.getTime()) }),
  } as const;

  const openDialog = (): void => DateTimePickerAndroid.open({ ...picker, is24Hour: !usesTwelveHours() });
  function openWheels(): void {
    // The wheels report only a turn, so the time that they open on is taken at once.
    onChange({ time: first });
    setShowsWheels(true);
  }
  const openIfAlone = useEffectEvent(() => void (alone && ANDROID && openDialog()));
  useEffect(() => openIfAlone(), []);

  return (
    <RowGroup>
      <Row
        title={words.t('calendar.time')}
        glyph={Clock}
        value={time ? words.time(time) : words.t('calendar.anyTime')}
        onPress={ANDROID ? openDialog : openWheels}
      />
      {showsWheels && time !== null && (
        <DateTimePicker {...picker} display="spinner" themeVariant={dark ? 'dark' : 'light'} />
      )}
    </RowGroup>
  );
}
