import type { ReactElement } from 'react';
import { useWords } from '@/components/Appearance';
import { Card } from '@/components/Card';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import type { Day } from '@/domain/days';
import type { DaysAhead } from '@/domain/dayView';
import { shortDay } from '@/i18n/wording/dates';
import { DueSection } from './DueSection';

const FIRST_ROWS = 3;

export function AheadSections({ ahead, today }: { ahead: DaysAhead; today: Day }): ReactElement {
  const words = useWords();
  const workingDay = shortDay(words, ahead.workingDay, today);
  return (
    <>
      <DueSection title={words.t('today.daysOff')} items={ahead.onDaysOff} firstRows={FIRST_ROWS} />
      {ahead.onWorkingDay.length ? (
        <DueSection title={workingDay} items={ahead.onWorkingDay} firstRows={FIRST_ROWS} />
      ) : (
        <>
          <SectionTitle>{workingDay}</SectionTitle>
          <Card>
            <Text tone="muted">{words.t('today.nothingDue')}</Text>
          </Card>
        </>
      )}
    </>
  );
}
