import type { ReactElement } from 'react';
import { useWords } from '@/components/Appearance';
import { Screen } from '@/components/Screen';
import { useCore } from '@/hooks/useCore';
import { SyncProgress } from '../components/SyncProgress';
import { SyncSetup } from '../components/SyncSetup';

export function SyncScreen(): ReactElement {
  const { t } = useWords();
  const isOn = useCore(({ device }) => device.syncEnabled);
  return <Screen title={t('sync.title')}>{isOn ? <SyncProgress /> : <SyncSetup />}</Screen>;
}
