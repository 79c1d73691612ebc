import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { RowGroup } from '@/components/lists/RowGroup';
import { HoursRow } from '@/features/time-off';
import { useSettings } from '@/hooks/useSettings';
import { WorkingDays } from './WorkingDays';

export function WeekSettings(): ReactElement {
  const { t } = useWords();
  const [settings, change] = useSettings();
  return (
    <>
      <SectionTitle>{t('settings.week')}</SectionTitle>
      <RowGroup>
        <WorkingDays />
        <HoursRow end="workStart" hours={settings} onChange={change} />
        <HoursRow end="workEnd" hours={settings} onChange={change} />
      </RowGroup>
    </>
  );
}
