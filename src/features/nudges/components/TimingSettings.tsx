import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Row, SwitchRow } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { TimeRow } from '@/components/forms/TimeRow';
import { useSettings } from '@/hooks/useSettings';
import { useNudger, usePlan } from '../hooks/usePlan';
import { Aside } from './Aside';

export function TimingSettings(): ReactElement {
  const { t } = useWords();
  const [settings, change] = useSettings();
  const calendar = usePlan(({ access }) => access?.calendar);
  const ask = useNudger();

  return (
    <>
      <SectionTitle>{t('nudges.settings.timing')}</SectionTitle>
      <Aside>{t('nudges.calendarOffer')}</Aside>
      <RowGroup>
        <Row
          glyph={CalendarClock}
          title={t('nudges.settings.calendar')}
          value={calendar && t(`nudges.settings.calendarState.${calendar}`)}
          hint={calendar === 'failed' ? t('nudges.settings.calendarFailed') : undefined}
          onPress={calendar && calendar !== 'unavailable' ? () => ask((nudger) => nudger.allowCalendar()) : undefined}
        />
        <SwitchRow
          glyph={BellOff}
          title={t('nudges.settings.early')}
          hint={t('nudges.settings.earlyHint')}
          on={settings.earlyNudges}
          onChange={(earlyNudges) => change({ earlyNudges })}
        />
        <SwitchRow
          glyph={Sunrise}
          title={t('nudges.settings.brief')}
          hint={t('nudges.settings.briefHint')}
          on={settings.morningBriefEnabled}
          onChange={(morningBriefEnabled) => change({ morningBriefEnabled })}
        />
        {settings.morningBriefEnabled && (
          <TimeRow
            glyph={Clock}
            title={t('nudges.settings.briefAt')}
            value={settings.morningBriefAt}
            onChange={(morningBriefAt) => change({ morningBriefAt })}
          />
        )}
      </RowGroup>
    </>
  );
}
