import Check from 'lucide-react-native/icons/check';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactElement } from 'react';
import { useWords } from '@/components/Appearance';
import { Card, RowGroup, SectionTitle } from '@/components/Card';
import { Chip, Chips } from '@/components/Chip';
import { showNotice } from '@/components/notices';
import { TimeRow } from '@/components/TimeRow';
import { WEEKDAYS } from '@/domain/workingTime';
import { useSettings } from '@/hooks/useSettings';

export function WeekSettings(): ReactElement {
  const { t, weekday } = useWords();
  const [{ workingDays, workStart, workEnd }, change] = useSettings();
  const works = (day: number): boolean => workingDays.includes(day);
  const toggle = (toggled: number): void => {
    const days = WEEKDAYS.filter((day) => works(day) !== (day === toggled));
    if (days.length) void change({ workingDays: days });
    else showNotice({ message: t('settings.oneDay') });
  };
  return (
    <>
      <SectionTitle>{t('settings.week')}</SectionTitle>
      <Card>
        <Chips>
          {WEEKDAYS.map((day) => (
            <Chip
              key={day}
              label={weekday(day)}
              glyph={works(day) ? Check : undefined}
              selected={works(day)}
              onPress={() => toggle(day)}
            />
          ))}
        </Chips>
      </Card>
      <RowGroup>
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
