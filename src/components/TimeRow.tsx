import { useState, type ReactElement } from 'react';
import type { ClockTime } from '@/domain/days';
import { readTypedTime } from '@/domain/typedTime';
import { useWords } from './Appearance';
import { Button } from './Button';
import { Field } from './Field';
import type { Glyph } from './Icon';
import { Row } from './Row';
import { Sheet } from './Sheet';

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
  const { t, digits } = useWords();
  const [typed, setTyped] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);

  const edit = (text: string | null): void => {
    setTyped(text);
    setError(null);
  };
  const save = async (): Promise<void> => {
    const time = readTypedTime(typed ?? '');
    const fault = time ? refuse?.(time) : t('calendar.timeFault');
    if (fault) setError(fault);
    else if (time && (await onChange(time))) edit(null);
  };

  return (
    <>
      <Row title={title} glyph={glyph} value={digits(value)} onPress={() => edit(digits(value))} />
      {typed !== null && (
        <Sheet title={title} onClose={() => edit(null)} footer={<Button label={t('common.save')} onPress={save} />}>
          <Field
            label={t('calendar.time')}
            value={typed}
            onChangeText={edit}
            onSubmitEditing={save}
            error={error}
            keyboardType="numbers-and-punctuation"
            autoFocus
            selectTextOnFocus
          />
        </Sheet>
      )}
    </>
  );
}
