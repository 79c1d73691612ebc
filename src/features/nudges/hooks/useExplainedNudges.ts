import { outlookAt } from '@/domain/nudges/outlook';
import { explainNudges, type ExplainedNudge } from '@/domain/nudges/reasons';
import type { Nudged } from '@/domain/nudges/subject';
import { useCore } from '@/hooks/useCore';
import { usePlan } from './usePlan';

/** The nudges that an item brings, whether it is saved or would be saved now. */
export function useExplainedNudges(item: Nudged | undefined): ExplainedNudge[] {
  const now = useCore((state) => state.now);
  const settings = useCore((state) => state.settings);
  const followUps = useCore((state) => state.followUps);
  const { nudges, fired, notifications, busy, putOff, sentBriefs } = usePlan((plan) => plan);
  if (!item) return [];
  const stored = fired.concat(nudges).filter(({ itemId }) => itemId === item.id);
  return explainNudges(item, stored, outlookAt(now, settings, busy, { putOff, followUps, sentBriefs }), notifications);
}
