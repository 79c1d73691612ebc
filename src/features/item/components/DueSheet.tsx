import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/Appearance';
import { Button } from '@/components/Button';
import { Field, FieldError } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { dueDay, dueTime, makeDue, type Due } from '@/domain/due';
import { readTypedTime } from '@/domain/typedTime';
import { MonthGrid } from './MonthGrid';

interface Props {
  title: string;
  initial: Due;
  /** Says why a date will not do. */
  refuse?: (due: Due) => string | null;
  onPick: (due: Due) => void;
  onClose: () => void;
}

export function DueSheet({ title, initial, refuse, onPick, onClose }: Props): ReactElement {
  const { t, digits } = useWords();
  const [day, setDay] = useState(dueDay(initial));
  const [typed, setTyped] = useState(digits(dueTime(initial) ?? ''));
  const [error, setError] = useState<string | null>(null);
  const pick = (): void => {
    const time = readTypedTime(typed);
    const fault = typed.trim() && !time ? t('calendar.timeFault') : refuse?.(makeDue(day, time));
    if (fault) return setError(fault);
    onPick(makeDue(day, time));
    onClose();
  };
  return (
    <Sheet title={title} onClose={onClose} footer={<Button label={t('item.done')} onPress={pick} />}>
      <MonthGrid value={day} onChange={setDay} />
      <Field
        label={t('calendar.time')}
        hint={t('capture.timeHint')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={pick}
        keyboardType="numbers-and-punctuation"
      />
      {!!error && <FieldError>{error}</FieldError>}
    </Sheet>
  );
}
