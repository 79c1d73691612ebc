import History from 'lucide-react-native/icons/history';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { GroupedList } from '@/components/lists/GroupedList';
import { Blank, ReadFailure, Waiting } from '@/components/feedback/Placeholders';
import { Screen } from '@/components/layout/Screen';
import { useParams } from '@/components/layout/useParams';
import { SearchField } from '@/components/forms/SearchField';
import { ItemRow, useHistory } from '@/features/item';

export function HistoryScreen(): ReactElement {
  const { t } = useWords();
  const [search, setSearch] = useState(useParams<'History'>()?.search ?? '');
  const { items, loading, failed, readMore, retry } = useHistory({ search });

  function footer(): ReactElement | null {
    if (failed) return <ReadFailure onRetry={retry} />;
    if (loading) return <Waiting />;
    if (items.length) return null;
    if (search) return <Blank glyph={Search} title={t('ledger.noMatch')} />;
    return <Blank glyph={History} title={t('ledger.noHistory')} hint={t('ledger.noHistoryHint')} />;
  }

  return (
    <Screen title={t('ledger.history')} scrolls={false}>
      <SearchField label={t('ledger.searchHistory')} value={search} onChangeText={setSearch} />
      <GroupedList
        subject={search}
        groups={[{ rows: items }]}
        renderRow={(item) => <ItemRow item={item} />}
        footer={footer()}
        onEndReached={readMore}
      />
    </Screen>
  );
}
