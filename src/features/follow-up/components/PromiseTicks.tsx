import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { RowGroup } from '@/components/lists/RowGroup';
import type { Item } from '@/domain/records/types';
import { ChoiceRow } from '@/features/item';

interface Props {
  items: readonly Item[];
  ticked: readonly string[];
  onChange: (ids: readonly string[]) => void;
}

export function PromiseTicks({ items, ticked, onChange }: Props): ReactElement {
  const toggle = (id: string): void =>
    onChange(ticked.includes(id) ? ticked.filter((other) => other !== id) : [...ticked, id]);
  return (
    <>
      <SectionTitle>{useWords().t('followUp.promises')}</SectionTitle>
      <RowGroup>
        {items.map((item) => (
          <ChoiceRow key={item.id} item={item} chosen={ticked.includes(item.id)} onToggle={toggle} />
        ))}
      </RowGroup>
    </>
  );
}
