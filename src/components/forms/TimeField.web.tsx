import type { ReactElement } from 'react';
import { readTypedTime } from '@/domain/capture/typedTime';
import { useWords } from '../core/Appearance';
import { Field } from './Field';
import type { TimeFieldProps } from './timeEntry';

/** A browser has a keyboard, so a time is typed, and the field says how it was read. */
export function TimeField({ entry, onChange, onSubmit, context, alone }: TimeFieldProps): ReactElement {
  const { t, time } = useWords();
  const shown = entry.time ? time(entry.time) : '';
  const { typed = shown } = entry;
  return (
    <Field
      label={t('calendar.time')}
      placeholder={alone ? undefined : t('calendar.anyTime')}
      value={typed}
      hint={shown && shown !== typed ? t('calendar.readAs', { time: shown }) : undefined}
      onChangeText={(text) => onChange({ typed: text, time: readTypedTime(text, context) })}
      onSubmitEditing={onSubmit}
      autoFocus={alone}
      selectTextOnFocus
    />
  );
}
