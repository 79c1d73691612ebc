import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/Appearance';
import { GroupedList } from '@/components/GroupedList';
import { Blank } from '@/components/Placeholders';
import { SearchField } from '@/components/SearchField';
import { balancesByPerson, NO_BALANCE } from '@/domain/personRecord';
import type { Person } from '@/domain/records';
import { foldedName, searchPeople } from '@/domain/search';
import { useCore } from '@/hooks/useCore';
import { PersonRow } from './PersonRow';

interface Props {
  exceptId?: string;
  onPress: (person: Person) => void;
}

/** Everyone by name, those with something open first, under a search field. */
export function PeopleList({ exceptId, onPress }: Props): ReactElement {
  const { t } = useWords();
  const [query, setQuery] = useState('');
  const people = useCore((state) => state.people);
  const open = useCore((state) => state.open);
  const today = useCore((state) => state.today);
  const balances = balancesByPerson(open, today);
  const everyone = [...people.values()]
    .filter(({ id }) => id !== exceptId)
    .sort(
      (a, b) => Number(balances.has(b.id)) - Number(balances.has(a.id)) || (foldedName(a) < foldedName(b) ? -1 : 1),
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
