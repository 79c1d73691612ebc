import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useWords } from '@/components/Appearance';
import { Blank, Unread } from '@/components/Placeholders';
import { useParams } from '@/components/routes';
import { Screen } from '@/components/Screen';
import { useStored } from '@/hooks/useStored';
import { core } from '@/services/core/live';
import { readItems, readPostponements } from '@/services/items/reading';
import { ItemEditor } from '../components/ItemEditor';

export function ItemScreen(): ReactElement {
  const { t } = useWords();
  const { id } = useParams<'Item'>();
  const query = useStored(['itemDetail', id], () => Promise.all([readItems(core, [id]), readPostponements(core, id)]));
  const { data } = query;
  const item = data?.[0][0];
  if (data && item) return <ItemEditor key={id} item={item} postponements={data[1]} />;
  return (
    <Screen title={t('item.detail.title')}>
      {data ? <Blank glyph={SearchX} title={t('item.detail.missing')} /> : <Unread query={query} />}
    </Screen>
  );
}
