import { useState, type ReactElement } from 'react';
import type { ClockTime } from '@/domain/time/days';
import { readTypedTime } from '@/domain/time/typedTime';
import { timeFaultText } from '@/i18n/wording/dates';
import { useWords } from '../core/Appearance';
import { FieldSheet } from './FieldSheet';
import type { Glyph } from '../core/Icon';
import { Row } from '../lists/Row';

interface Props {
  title: string;
  glyph?: Glyph;
  value: ClockTime;
  /** Says why a time will not do. */
  refuse?: (time: ClockTime) => string | null;
  /** Resolves to whether it was saved. */
  onChange: (time: ClockTime) => Promise<boolean>;
}

/** A setting that is a time of day. */
export function TimeRow({ title, glyph, value, refuse, onChange }: Props): ReactElement {
  const words = useWords();
  const [editing, setEditing] = useState(false);
  const faultIn = (typed: string): string | null => {
    const time = readTypedTime(typed);
    return time ? (refuse?.(time) ?? null) : timeFaultText(words);
  };
  return (
    <>
      <Row title={title} glyph={glyph} value={words.time(value)} onPress={() => setEditing(true)} />
      {editing && (
        <FieldSheet
          title={title}
          label={words.t('calendar.time')}
          initial={words.digits(value)}
          keyboardType="numbers-and-punctuation"
          refuse={faultIn}
          onSubmit={(typed) => onChange(readTypedTime(typed) ?? value)}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
