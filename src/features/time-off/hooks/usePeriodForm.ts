import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useWords } from '@/components/core/Appearance';
import { useParams } from '@/components/layout/useParams';
import { LIMITS } from '@/domain/records/limits';
import { addDays } from '@/domain/time/days';
import { feastPeriods } from '@/domain/time/feastOffer';
import { dueWhileAway, faultInChange, periodKey } from '@/domain/time/timeOff';
import type { TimeOff } from '@/domain/time/workingTime';
import { attemptUndoably } from '@/hooks/useAttempt';
import { useKeptDraft } from '@/hooks/useKeptDraft';
import { core } from '@/services/core/live';
import { changeTimeOff } from '@/services/timeOff';

interface PeriodForm {
  period: TimeOff;
  change(period: TimeOff): void;
  /** It edits a period that is stored. */
  exists: boolean;
  unsaved: boolean;
  fault: string | null;
  save(): Promise<void>;
  remove(): Promise<void>;
  /** A period that was just saved, with promises due inside it. */
  crowded: TimeOff | null;
  leave(): void;
}

function opening(key?: string, feast?: string): { path: string; blank: TimeOff; replacing?: string } {
  const { settings, today } = core.state.getState();
  const stored = settings.timeOff.find((period) => periodKey(period) === key);
  if (stored) return { path: `time-off?period=${key}`, blank: stored, replacing: key };
  const offer = feast && feastPeriods(today).find(({ name }) => name === feast);
  if (offer) return { path: `time-off?feast=${feast}`, blank: offer.period };
  return { path: 'time-off', blank: { from: addDays(today, 1), to: addDays(today, 1) } };
}

export function usePeriodForm(): PeriodForm {
  const { t } = useWords();
  const navigation = useNavigation();
  const params = useParams<'TimeOff'>();
  const [{ path, blank, replacing }] = useState(() => opening(params?.period, params?.feast));
  const [draft, setDraft, forget] = useKeptDraft(path, blank);
  const [fault, setFault] = useState<string | null>(null);
  const [crowded, setCrowded] = useState<TimeOff | null>(null);
  const [left, setLeft] = useState(false);
  // Leaving waits for the render in which nothing is unsaved.
  useEffect(() => {
    if (left) navigation.goBack();
  }, [left, navigation]);

  return {
    period: crowded ?? draft,
    exists: replacing !== undefined,
    unsaved: draft !== blank,
    fault,
    crowded: left ? null : crowded,
    leave: () => setLeft(true),
    change(period) {
      setFault(null);
      setDraft(period);
    },
    async save() {
      const { settings, open, today } = core.state.getState();
      const change = { replacing, added: draft };
      const problem = faultInChange(settings.timeOff, change, today);
      if (problem) return setFault(t(`timeOff.fault.${problem}`, { most: LIMITS.timeOffPeriods }));
      if (!(await attemptUndoably(() => changeTimeOff(core, change), t('timeOff.saved')))) return;
      forget();
      if (dueWhileAway(open, draft, today).length) setCrowded(draft);
      else setLeft(true);
    },
    async remove() {
      if (!(await attemptUndoably(() => changeTimeOff(core, { replacing }), t('timeOff.removed')))) return;
      forget();
      setLeft(true);
    },
  };
}
