import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { TimeRow } from '@/components/forms/TimeRow';
import type { ClockTime } from '@/domain/time/days';
import { asWorkEnd, MIDNIGHT, onTheClock, type WorkingHours } from '@/domain/time/workingTime';

interface Props {
  end: keyof WorkingHours;
  hours: WorkingHours;
  /** Resolves to whether it was saved. */
  onChange: (changed: Partial<WorkingHours>) => Promise<boolean>;
}

/** One end of the working hours. */
export function HoursRow({ end, hours, onChange }: Props): ReactElement {
  const { t } = useWords();
  const isStart = end === 'workStart';
  // "Midnight" is read as a day's last minute.
  const changeTo = (time: ClockTime): Partial<WorkingHours> => ({
    [end]: isStart ? time : time === '23:59' ? MIDNIGHT : asWorkEnd(time),
  });
  const faultIn = (time: ClockTime): string | null => {
    const { workStart, workEnd } = { ...hours, ...changeTo(time) };
    return workStart < workEnd ? null : t('settings.hoursFault');
  };
  return (
    <TimeRow
      title={t(`settings.${end}`)}
      glyph={isStart ? Sunrise : Sunset}
      value={onTheClock(hours[end])}
      refuse={faultIn}
      onChange={(time) => onChange(changeTo(time))}
    />
  );
}
