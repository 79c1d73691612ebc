import type { ReactElement } from 'react';
import { useWords } from '@/components/Appearance';
import { Screen } from '@/components/Screen';

export function LedgerScreen(): ReactElement {
  return (
    <Screen kind="tab" title={useWords().t('common.tabs.Ledger')}>
      {null}
    </Screen>
  );
}
