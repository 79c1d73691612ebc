import type { ReactElement } from 'react';
import { useWords } from '@/components/Appearance';
import { Screen } from '@/components/Screen';

export function NotesScreen(): ReactElement {
  return (
    <Screen kind="tab" title={useWords().t('common.tabs.Notes')}>
      {null}
    </Screen>
  );
}
