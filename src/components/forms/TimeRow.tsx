import { useState, type ReactElement } from 'react';
import { DEFAULT_SETTINGS } from '@/domain/records/settings';
import type { ClockTime } from '@/domain/time/days';
import { timeFaultText } from '@/i18n/wording/dates';
import { useWords } from '../core/Appearance';
import { Button } from '../core/Button';
import type { Glyph } from '../core/Icon';
import { Sheet } from '../layout/Sheet';
import { Row } from '../lists/Row';
import { FieldError } from './Field';
import type { TimeEntry } from './timeEntry';
import { TimeField } from './TimeField';

interface Props {
  title: string;
  glyph?: Glyph;
  value: ClockTime;
  /** Says why a time will not do. */
  refuse?: (time: ClockTime) => string | null;
  /** Resolves to whether it was saved. */
  onChange: (time: ClockTime) => Promise<boolean>;
}

function TimeSheet({ title, value, refuse, onChange, onClose }: Props & { onClose: () => void }): ReactElement {
  const words = useWords();
  const [entry, setEntry] = useState<TimeEntry>({ time: value });
  const [refused, setRefused] = useState<TimeEntry>();
  const [context] = useState(() => ({ now: Date.now(), week: DEFAULT_SETTINGS, early: value < '12:00' }));
  const fault = entry.time ? refuse?.(entry.time) : timeFaultText(words);

  async function save(): Promise<void> {
    if (fault || !entry.time) setRefused(entry);
    else if (await onChange(entry.time)) onClose();
  }

  return (
    <Sheet title={title} onClose={onClose} footer={<Button label={words.t('common.save')} onPress={save} />}>
      <TimeField alone entry={entry} onChange={setEntry} onSubmit={save} context={context} />
      {refused === entry && !!fault && <FieldError>{fault}</FieldError>}
    </Sheet>
  );
}

/** A setting that is a time of day. */
export function TimeRow(props: Props): ReactElement {
  const { title, glyph, value } = props;
  const [editing, setEditing] = useState(false);
  return (
    <>
      <Row title={title} glyph={glyph} value={useWords().time(value)} onPress={() => setEditing(true)} />
      {editing && <TimeSheet {...props} onClose={() => setEditing(false)} />}
    </>
  );
}
