import type { Due } from '@/domain/time/due';
import { outlookAt } from '@/domain/nudges/outlook';
import { explainNudges, type ExplainedNudge } from '@/domain/nudges/reasons';
import { useCore } from '@/hooks/useCore';
import { usePlan } from './usePlan';

/** The nudges that a due date brings: for a saved item when `itemId` is given, or else for one saved now. */
export function useExplainedNudges(dueAt: Due | null, itemId?: string): ExplainedNudge[] {
  const now = useCore((state) => state.now);
  const settings = useCore((state) => state.settings);
  const { nudges, fired, busy } = usePlan((plan) => plan);
  const stored = itemId === undefined ? [] : fired.concat(nudges).filter((nudge) => nudge.itemId === itemId);
  return dueAt ? explainNudges(dueAt, stored, outlookAt(now, settings, busy)) : [];
}
