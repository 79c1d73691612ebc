import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { RowGroup } from '@/components/lists/RowGroup';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { TimeRow } from '@/components/forms/TimeRow';
import { useSettings } from '@/hooks/useSettings';
import { WorkingDays } from './WorkingDays';

export function WeekSettings(): ReactElement {
  const { t } = useWords();
  const [{ workStart, workEnd }, change] = useSettings();
  return (
    <>
      <SectionTitle>{t('settings.week')}</SectionTitle>
      <RowGroup>
        <WorkingDays />
        <TimeRow
          title={t('settings.workStart')}
          glyph={Sunrise}
          value={workStart}
          refuse={(time) => (time < workEnd ? null : t('settings.hoursFault'))}
          onChange={(time) => change({ workStart: time })}
        />
        <TimeRow
          title={t('settings.workEnd')}
          glyph={Sunset}
          value={workEnd}
          refuse={(time) => (time > workStart ? null : t('settings.hoursFault'))}
          onChange={(time) => change({ workEnd: time })}
        />
      </RowGroup>
    </>
  );
}
