import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Button } from '@/components/core/Button';
import { Text } from '@/components/core/Text';
import { FieldError } from '@/components/forms/Field';
import { isUnread, type TimeEntry } from '@/components/forms/timeEntry';
import { Sheet } from '@/components/layout/Sheet';
import { deadlineOf, dueDay, dueTime, makeDue, type Due } from '@/domain/time/due';
import { useCore } from '@/hooks/useCore';
import { timeFaultText } from '@/i18n/wording/dates';
import { MonthGrid } from './MonthGrid';
import { QuickDays } from './QuickDays';
import { TimeChoice } from './TimeChoice';

interface Props {
  title: string;
  confirmLabel: string;
  initial: Due;
  /** Asks for a plain day, which is no deadline and may well be past. */
  dayOnly?: boolean;
  /** Says why a date will not do. */
  refuse?: (due: Due) => string | null;
  onPick: (due: Due) => void;
  onClose: () => void;
}

export function DueSheet({ title, confirmLabel, initial, dayOnly, refuse, onPick, onClose }: Props): ReactElement {
  const words = useWords();
  const [day, setDay] = useState(dueDay(initial));
  const [entry, setEntry] = useState<TimeEntry>({ time: dueTime(initial) });
  const [tried, setTried] = useState(false);
  const due = makeDue(day, entry.time);
  const fault = isUnread(entry) ? timeFaultText(words) : refuse?.(due);
  const isPast = useCore(({ now }) => !dayOnly && deadlineOf(due) < now);

  const pick = (): void => {
    if (fault) return setTried(true);
    onPick(due);
    onClose();
  };

  const footer = (
    <>
      {tried && !!fault && <FieldError>{fault}</FieldError>}
      {isPast && !fault && (
        <Text role="status" variant="caption" tone="warning">
          {words.t('capture.past')}
        </Text>
      )}
      <Button label={confirmLabel} onPress={pick} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {!dayOnly && <QuickDays dated dueAt={day} onChange={(quick) => setDay(quick ?? day)} />}
      <MonthGrid value={day} onChange={setDay} />
      {!dayOnly && <TimeChoice entry={entry} onChange={setEntry} onSubmit={pick} />}
    </Sheet>
  );
}
