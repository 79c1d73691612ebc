import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Chip, Chips } from '@/components/core/Chip';
import { feastPeriods } from '@/domain/time/feastOffer';
import { periodKey } from '@/domain/time/timeOff';
import type { TimeOff } from '@/domain/time/workingTime';
import { useCore } from '@/hooks/useCore';
import { useKeepsFeasts } from '../hooks/useKeepsFeasts';

/** Fills in the coming Ramadan or Eid. */
export function FeastChips({
  period,
  onChange,
}: {
  period: TimeOff;
  onChange: (period: TimeOff) => void;
}): ReactElement | null {
  const { t } = useWords();
  const today = useCore((state) => state.today);
  if (!useKeepsFeasts()) return null;
  return (
    <Chips>
      {feastPeriods(today).map((feast) => (
        <Chip
          key={feast.name}
          label={t(`hijri.feast.${feast.name}`)}
          selected={periodKey(feast.period) === periodKey(period)}
          onPress={() => onChange(feast.period)}
        />
      ))}
    </Chips>
  );
}
