import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Row } from '@/components/lists/Row';
import type { Item } from '@/domain/records/types';
import { ItemRow } from './ItemRow';

/** A promise in a list about the past, which still counts it once it is deleted. */
export function PastRow({ item, remark }: { item: Item | null; remark?: string }): ReactElement {
  const { t } = useWords();
  return item ? (
    <ItemRow item={item} remark={remark} />
  ) : (
    <Row title={t('today.day.deleted')} tone="muted" hint={remark} />
  );
}
