import type { ReactElement } from 'react';
import { useWords } from '@/components/Appearance';
import { Screen } from '@/components/Screen';

export function SettingsScreen(): ReactElement {
  return (
    <Screen kind="tab" title={useWords().t('common.tabs.Settings')}>
      {null}
    </Screen>
  );
}
