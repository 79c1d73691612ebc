import { useWords } from '@/components/core/Appearance';
import { useCore } from '@/hooks/useCore';
import { refusalIn } from '@/services/nudges/planStore';
import { usePlan } from './usePlan';

/** Says why no nudge would reach the user on this device. Null if one would. */
export function useSilence(): string | null {
  const { t } = useWords();
  const rings = useCore(({ device }) => device.ringEnabled);
  const refusal = usePlan(refusalIn);
  if (!rings) return t('nudges.notRinging');
  return refusal && t(`nudges.banner.${refusal}`);
}
