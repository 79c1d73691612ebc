import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Button } from '@/components/core/Button';
import { RowGroup } from '@/components/lists/RowGroup';
import { SectionTitle } from '@/components/layout/SectionTitle';
import type { Item } from '@/domain/records/types';
import { countedTitle } from '@/i18n/wording/punctuation';
import { ItemRow } from '@/features/item';

const ROWS_PER_PRESS = 20;

interface Props {
  title: string;
  items: Item[];
  /** How many rows show before the user asks for more. */
  firstRows: number;
}

export function DueSection({ title, items, firstRows }: Props): ReactElement | null {
  const words = useWords();
  const [limit, setLimit] = useState(firstRows);
  // A last row takes no more room than the button that would hide it.
  const shown = items.length > limit + 1 ? items.slice(0, limit) : items;
  const more = Math.min(items.length - shown.length, ROWS_PER_PRESS);
  if (!items.length) return null;
  return (
    <>
      <SectionTitle>{countedTitle(words, title, items.length)}</SectionTitle>
      <RowGroup>
        {shown.map((item) => (
          <ItemRow key={item.id} item={item} />
        ))}
        {more > 0 && (
          <Button look="plain" label={words.t('today.showMore', { more })} onPress={() => setLimit(limit + more)} />
        )}
      </RowGroup>
    </>
  );
}
