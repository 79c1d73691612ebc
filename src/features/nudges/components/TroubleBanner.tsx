import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Banner } from '@/components/feedback/Banner';
import { core } from '@/services/core/live';
import { troubleWith } from '@/services/nudges/planStore';
import { useNudger, usePlan } from '../hooks/usePlan';

/** Says what keeps planned alerts from arriving on time, and leads to the cure. */
export function TroubleBanner(): ReactElement | null {
  const { t } = useWords();
  const trouble = usePlan(troubleWith);
  const ask = useNudger();
  if (!trouble) return null;

  const turnOn = [{ label: t('nudges.banner.turnOn'), onPress: () => ask((nudger) => nudger.allowNotifications()) }];
  const actions = {
    off: turnOn,
    muted: turnOn,
    blocked: [],
    inexact: [{ label: t('nudges.banner.allowExact'), onPress: () => ask((nudger) => nudger.allowExactAlarms()) }],
    failed: [{ label: t('common.tryAgain'), onPress: () => ask(() => core.wake('resume')) }],
  }[trouble];
  return (
    <Banner
      glyph={trouble === 'inexact' ? AlarmClock : BellOff}
      message={t(`nudges.banner.${trouble}`)}
      actions={actions}
    />
  );
}
