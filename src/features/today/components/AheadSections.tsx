import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import type { Item } from '@/domain/records/types';
import { daysAhead } from '@/domain/today/dayView';
import { useCore } from '@/hooks/useCore';
import { shortDay } from '@/i18n/wording/dates';
import { DueSection } from './DueSection';

const ROOM = 3;

/** What is due up to the next working day. */
export function AheadSections({ open, leaving }: Record<'open' | 'leaving', readonly Item[]>): ReactElement {
  const words = useWords();
  const today = useCore((state) => state.today);
  const week = useCore((state) => state.settings);
  const { onDaysOff, workingDay, onWorkingDay } = daysAhead(open, today, week);
  const going = daysAhead(leaving, today, week);
  return (
    <>
      <DueSection title={words.t('today.daysOff')} items={onDaysOff} leaving={going.onDaysOff} room={ROOM} />
      <DueSection
        title={shortDay(words, workingDay, today)}
        items={onWorkingDay}
        leaving={going.onWorkingDay}
        room={ROOM}
      />
    </>
  );
}
