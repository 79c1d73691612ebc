import { useEffect, useMemo, useState } from 'react';
import { indexPeople, parsePromise, type ParsedPromise } from '@/domain/capture';
import { useCore } from '@/hooks/useCore';
import { refineOnDevice } from '@/services/intelligence/live';

const PAUSE_MS = 600;

/** The rules answer at once. After a pause in typing, the phone's own model may improve on them. */
export function useReading(text: string): ParsedPromise {
  const { now, locale, settings, people } = useCore((state) => state);
  // Kept by hand: indexing 1,000 people on each keystroke would stall typing.
  const index = useMemo(() => indexPeople(people.values()), [people]);
  const [refined, setRefined] = useState<{ text: string; reading: ParsedPromise | null }>();

  useEffect(() => {
    if (!text.trim()) return;
    const context = { now, locale, week: settings, people: index };
    const refine = async (): Promise<void> =>
      setRefined({ text, reading: await refineOnDevice(text, context, parsePromise(text, context)) });
    const timer = setTimeout(refine, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text, now, locale, settings, index]);

  return (
    (refined?.text === text && refined.reading) || parsePromise(text, { now, locale, week: settings, people: index })
  );
}
