import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Button } from '@/components/core/Button';
import { Text } from '@/components/core/Text';
import { FieldError } from '@/components/forms/Field';
import { Sheet } from '@/components/layout/Sheet';
import { deadlineOf, dueDay, dueTime, makeDue, type Due } from '@/domain/time/due';
import { readTypedTime } from '@/domain/time/typedTime';
import { useCore } from '@/hooks/useCore';
import { timeFaultText } from '@/i18n/wording/dates';
import { MonthGrid } from './MonthGrid';
import { TimeChoice } from './TimeChoice';

interface Props {
  title: string;
  confirmLabel: string;
  initial: Due;
  /** Asks for no time. */
  dayOnly?: boolean;
  /** Says why a date will not do. */
  refuse?: (due: Due) => string | null;
  warnsOfPast?: boolean;
  onPick: (due: Due) => void;
  onClose: () => void;
}

export function DueSheet({
  title,
  confirmLabel,
  initial,
  dayOnly,
  refuse,
  warnsOfPast,
  onPick,
  onClose,
}: Props): ReactElement {
  const words = useWords();
  const [day, setDay] = useState(dueDay(initial));
  const [typed, setTyped] = useState(words.digits(dueTime(initial) ?? ''));
  const [tried, setTried] = useState(false);
  const time = readTypedTime(typed);
  const due = makeDue(day, time);
  const timeFault = typed.trim() && !time ? timeFaultText(words) : null;
  const fault = timeFault ?? refuse?.(due);
  const warns = useCore(({ now }) => warnsOfPast && deadlineOf(due) < now);

  const pick = (): void => {
    if (fault) return setTried(true);
    onPick(due);
    onClose();
  };

  const footer = (
    <>
      {tried && !!fault && <FieldError>{fault}</FieldError>}
      {!fault && warns && (
        <Text role="alert" variant="caption" tone="warning">
          {words.t('capture.past')}
        </Text>
      )}
      <Button label={confirmLabel} onPress={pick} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <MonthGrid value={day} onChange={setDay} />
      {!dayOnly && <TimeChoice typed={typed} onChange={setTyped} onSubmit={pick} />}
    </Sheet>
  );
}
