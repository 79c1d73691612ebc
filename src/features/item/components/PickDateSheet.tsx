import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { snoozedDue } from '@/domain/ledger/moving';
import type { Item } from '@/domain/records/types';
import { useCore } from '@/hooks/useCore';
import { itemActions } from '../itemActions';
import { DueSheet } from './DueSheet';

/** Gives a promise any date, earlier or later. */
export function PickDateSheet({ item, onClose }: { item: Item; onClose: () => void }): ReactElement {
  const { t } = useWords();
  const { moveTo } = itemActions;
  const today = useCore((state) => state.today);
  return (
    <DueSheet
      title={t('today.pickDate')}
      confirmLabel={t('today.setDate')}
      initial={snoozedDue(item.dueAt, today)}
      onPick={(due) => moveTo([item.id], due)}
      onClose={onClose}
    />
  );
}
