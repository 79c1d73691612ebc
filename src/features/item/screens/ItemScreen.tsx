import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Blank, Unread } from '@/components/feedback/Placeholders';
import { useParams } from '@/components/layout/useParams';
import { Screen } from '@/components/layout/Screen';
import { useCore } from '@/hooks/useCore';
import { useStored } from '@/hooks/useStored';
import { core } from '@/services/core/live';
import { readItems } from '@/services/items/reading';
import { ItemEditor } from '../components/ItemEditor';

export function ItemScreen(): ReactElement {
  const { t } = useWords();
  const { id } = useParams<'Item'>();
  const stored = useStored(['item', id], () => readItems(core, [id]));
  // An open item is in memory, so it shows without waiting for the read.
  const item = useCore(({ open }) => open.find((each) => each.id === id)) ?? stored.data?.[0];
  if (item) return <ItemEditor key={id} item={item} />;
  return (
    <Screen title={t('item.detail.title')}>
      {stored.data ? <Blank glyph={SearchX} title={t('item.detail.missing')} /> : <Unread query={stored} />}
    </Screen>
  );
}
