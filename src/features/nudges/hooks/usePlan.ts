import { useStore } from 'zustand';
import { useWords } from '@/components/core/Appearance';
import { attempt } from '@/hooks/useAttempt';
import { plan, startNudges } from '@/services/nudges/live';
import type { Nudger } from '@/services/nudges/nudger';
import type { Plan } from '@/services/nudges/planStore';

export const usePlan = <T>(select: (current: Plan) => T): T => useStore(plan, select);

/** Asks something of the system, and tells the user if it fails. */
export function useNudger(): (request: (nudger: Nudger) => Promise<unknown>) => void {
  const { t } = useWords();
  return (request) => void attempt(() => request(startNudges()), t('nudges.banner.actionFailed'));
}

/** True from the first plan on, which is made once the first screen shows. */
export const useHasPlanned = (): boolean => usePlan(({ access }) => access !== null);
