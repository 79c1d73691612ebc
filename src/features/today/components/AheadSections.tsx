import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Card } from '@/components/core/Card';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { Text } from '@/components/core/Text';
import type { Day } from '@/domain/time/days';
import type { DaysAhead } from '@/domain/today/dayView';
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
