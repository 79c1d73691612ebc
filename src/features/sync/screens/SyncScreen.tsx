import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Screen } from '@/components/layout/Screen';
import { useCore } from '@/hooks/useCore';
import { SyncProgress } from '../components/SyncProgress';
import { SyncSetup } from '../components/SyncSetup';

export function SyncScreen(): ReactElement {
  const { t } = useWords();
  const isOn = useCore(({ device }) => device.syncEnabled);
  return <Screen title={t('sync.title')}>{isOn ? <SyncProgress /> : <SyncSetup />}</Screen>;
}
