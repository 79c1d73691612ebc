import { useEffect, useMemo, useState } from 'react';
import { useWords } from '@/components/core/Appearance';
import type { ParsedPromise } from '@/domain/capture';
import type { Reader, Row, TextReading } from '@/domain/capture/messages';
import type { Person } from '@/domain/records/types';
import { useCore } from '@/hooks/useCore';
import {
  previewCapture,
  previewOf,
  readCapture,
  readerFor,
  type CaptureInput,
  type Preview,
} from '@/services/capture/preview';
import { core } from '@/services/core/live';
import { refineOnDevice } from '@/services/intelligence/live';

const PAUSE_MS = 600;
const OPENING_MS = 350;
const NO_ONE: ReadonlyMap<string, Person> = new Map();

/** Loads the grammar and indexes the people once an empty form has opened, so that neither holds up a tap or a key. */
function useWarmReader(isBlank: boolean): void {
  const { t } = useWords();
  useEffect(() => {
    const input = { text: t('capture.example.i_owe'), writtenAt: core.now() };
    const timer = isBlank ? setTimeout(() => previewCapture(core.state.getState(), input), OPENING_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isBlank, t]);
}

/** After a pause in typing, the phone's own model may improve on the rules' reading of one plain sentence. */
function useRefined(reading: TextReading, { situation }: Reader): TextReading {
  const [refined, setRefined] = useState<{ row: Row; promise: ParsedPromise | null }>();
  const [first] = reading.rows;
  const row = reading.rows.length === 1 && first?.promise.title && !first.message ? first : undefined;

  useEffect(() => {
    if (!row) return;
    const refine = async (): Promise<void> => {
      const promise = await refineOnDevice(row.sentence, situation, row.promise);
      if (promise) setRefined({ row, promise });
    };
    const timer = setTimeout(refine, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [row, situation]);

  return row && refined?.row === row && refined.promise
    ? { ...reading, rows: [{ ...row, promise: refined.promise }] }
    : reading;
}

export function usePreview({ text, writtenAt, source, joined, choices, personId }: CaptureInput): Preview {
  const locale = useCore((state) => state.locale);
  const settings = useCore((state) => state.settings);
  const people = useCore((state) => state.people);
  const open = useCore((state) => state.open);
  const isBlank = !text.trim();
  const named = isBlank ? NO_ONE : people;
  useWarmReader(isBlank);
  // Kept by hand, in steps: a keystroke reads one line again, and a tick reads none.
  const reader = useMemo(
    () => readerFor({ locale, settings, people: named }, writtenAt),
    [locale, settings, named, writtenAt],
  );
  const reading = useMemo(() => readCapture(reader, { text, source, joined }), [reader, text, source, joined]);
  return previewOf(useRefined(reading, reader), { people, open }, { source, personId, choices }, reader);
}
