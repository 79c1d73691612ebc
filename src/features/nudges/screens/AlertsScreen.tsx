import type { ReactElement } from 'react';
import { useWords } from '@/components/Appearance';
import { Screen } from '@/components/Screen';
import { AlertsBanner } from '../components/AlertsBanner';
import { DeviceAlertSettings } from '../components/DeviceAlertSettings';
import { TimingSettings } from '../components/TimingSettings';
import { UpcomingAlerts } from '../components/UpcomingAlerts';

export function AlertsScreen(): ReactElement {
  return (
    <Screen title={useWords().t('nudges.settings.title')}>
      <AlertsBanner />
      <DeviceAlertSettings />
      <TimingSettings />
      <UpcomingAlerts />
    </Screen>
  );
}
