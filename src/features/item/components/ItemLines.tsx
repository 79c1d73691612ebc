import type { ReactElement } from 'react';
import { Text } from '@/components/core/Text';
import type { Item } from '@/domain/records/types';
import type { Phrase } from '../hooks/useItemSummary';
import { SummaryLine } from './SummaryLine';

/** An item's title over its summary. */
export function ItemLines({ item, summary }: { item: Item; summary: Phrase[] }): ReactElement {
  return (
    <>
      <Text variant="strong" tone={item.status === 'open' ? 'text' : 'muted'} typed numberOfLines={3}>
        {item.title}
      </Text>
      <SummaryLine direction={item.direction} summary={summary} />
    </>
  );
}
