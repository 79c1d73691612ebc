import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { GroupedList } from '@/components/lists/GroupedList';
import { Blank } from '@/components/feedback/Placeholders';
import { SearchField } from '@/components/forms/SearchField';
import { balancesByPerson, NO_BALANCE } from '@/domain/people/personRecord';
import { inPeopleOrder } from '@/domain/people/roster';
import type { Person } from '@/domain/records/types';
import { searchPeople } from '@/domain/ledger/search';
import { useCore } from '@/hooks/useCore';
import { PersonRow } from './PersonRow';

interface Props {
  exceptId?: string;
  onPress: (person: Person) => void;
}

/** Everyone, under a search field. */
export function PeopleList({ exceptId, onPress }: Props): ReactElement {
  const { t } = useWords();
  const [query, setQuery] = useState('');
  const people = useCore((state) => state.people);
  const open = useCore((state) => state.open);
  const today = useCore((state) => state.today);
  const balances = balancesByPerson(open, today);
  const everyone = inPeopleOrder(
    [...people.values()].filter(({ id }) => id !== exceptId),
    balances,
  );
  const shown = searchPeople(everyone, query);

  if (!everyone.length) return <Blank glyph={Users} title={t('people.empty')} hint={t('people.emptyHint')} />;
  return (
    <>
      <SearchField label={t('people.search')} value={query} onChangeText={setQuery} />
      <GroupedList
        groups={[{ rows: shown }]}
        renderRow={(person) => (
          <PersonRow person={person} balance={balances.get(person.id) ?? NO_BALANCE} onPress={onPress} />
        )}
        footer={shown.length ? null : <Blank glyph={Search} title={t('people.noMatch')} />}
      />
    </>
  );
}
