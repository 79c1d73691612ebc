import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Screen } from '@/components/layout/Screen';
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
