import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Screen } from '@/components/layout/Screen';
import { DeviceAlertSettings } from '../components/DeviceAlertSettings';
import { TimingSettings } from '../components/TimingSettings';
import { TroubleBanner } from '../components/TroubleBanner';
import { UpcomingAlerts } from '../components/UpcomingAlerts';

export function AlertsScreen(): ReactElement {
  return (
    <Screen title={useWords().t('nudges.settings.title')}>
      <TroubleBanner />
      <DeviceAlertSettings />
      <TimingSettings />
      <UpcomingAlerts />
    </Screen>
  );
}
