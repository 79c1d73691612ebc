import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';
import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Text } from '@/components/core/Text';
import { Segmented } from '@/components/forms/Segmented';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import type { Day } from '@/domain/time/days';
import type { TimeOff, WorkingHours } from '@/domain/time/workingTime';
import { DueSheet } from '@/features/item';
import { useCore } from '@/hooks/useCore';
import { plainDue } from '@/i18n/wording/dates';
import { HoursRow } from './HoursRow';

const KINDS = ['away', 'hours'] as const;

interface Props {
  period: TimeOff;
  /** The hours that a change of kind starts from. */
  usualHours: WorkingHours;
  onChange: (period: TimeOff) => void;
}

export function PeriodFields({ period, usualHours, onChange }: Props): ReactElement {
  const words = useWords();
  const { t } = words;
  const today = useCore((state) => state.today);
  const [picking, setPicking] = useState<'from' | 'to' | null>(null);
  const { from, to, hours } = period;
  const kind = hours ? 'hours' : 'away';
  const setDay = (day: Day): void =>
    onChange(picking === 'from' ? { ...period, from: day, to: day > to ? day : to } : { ...period, to: day });
  const setHours = async (changed: Partial<WorkingHours>): Promise<boolean> => {
    onChange({ from, to, hours: { ...usualHours, ...hours, ...changed } });
    return true;
  };

  return (
    <>
      <Segmented
        label={t('timeOff.kind')}
        value={kind}
        options={KINDS.map((value) => ({ value, label: t(`timeOff.${value}`) }))}
        onChange={(chosen) => (chosen === 'hours' ? void setHours({}) : onChange({ from, to }))}
      />
      <RowGroup>
        <Row
          glyph={CalendarArrowUp}
          title={t('timeOff.from')}
          value={plainDue(words, from, today)}
          onPress={() => setPicking('from')}
        />
        <Row
          glyph={CalendarArrowDown}
          title={t('timeOff.to')}
          value={plainDue(words, to, today)}
          onPress={() => setPicking('to')}
        />
        {hours && <HoursRow end="workStart" hours={hours} onChange={setHours} />}
        {hours && <HoursRow end="workEnd" hours={hours} onChange={setHours} />}
      </RowGroup>
      <Text variant="caption" tone="muted" centered>
        {t(`timeOff.effect.${kind}`)}
      </Text>
      {picking && (
        <DueSheet
          dayOnly
          title={t(`timeOff.${picking}`)}
          confirmLabel={t('capture.setDate')}
          initial={period[picking]}
          refuse={(day) => (picking === 'to' && day < from ? t('timeOff.fault.order') : null)}
          onPick={setDay}
          onClose={() => setPicking(null)}
        />
      )}
    </>
  );
}
