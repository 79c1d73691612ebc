import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Banner } from '@/components/feedback/Banner';
import { useDeviceSettings } from '@/hooks/useSettings';
import { usePlan } from '../hooks/usePlan';
import { TroubleBanner } from './TroubleBanner';

/** Says why nudges will not come, if they will not. */
export function AlertsBanner(): ReactElement {
  const { t } = useWords();
  const [{ ringEnabled, quietOnPurpose }, changeDevice] = useDeviceSettings();
  const hasNudges = usePlan(({ nudges }) => nudges.length > 0);
  if (ringEnabled || quietOnPurpose || !hasNudges) return <TroubleBanner />;
  return (
    <Banner
      glyph={BellOff}
      message={t('nudges.banner.notRinging')}
      actions={[
        { label: t('nudges.banner.turnOnRinging'), onPress: () => changeDevice({ ringEnabled: true }) },
        { label: t('nudges.banner.keepQuiet'), onPress: () => changeDevice({ quietOnPurpose: true }) },
      ]}
    />
  );
}
