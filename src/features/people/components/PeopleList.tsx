import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors, useWords } from '@/components/Appearance';
import { BareInput } from '@/components/Field';
import { GroupedList } from '@/components/GroupedList';
import { Icon } from '@/components/Icon';
import { Blank } from '@/components/Placeholders';
import { balancesByPerson, NO_BALANCE } from '@/domain/personRecord';
import type { Person } from '@/domain/records';
import { foldedName, searchPeople } from '@/domain/search';
import { useCore } from '@/hooks/useCore';
import { radius, space, TOUCH } from '@/theme/metrics';
import { PersonRow } from './PersonRow';

interface Props {
  exceptId?: string;
  onPress: (person: Person) => void;
}

/** Everyone by name, those with something open first, under a search field. */
export function PeopleList({ exceptId, onPress }: Props): ReactElement {
  const { t } = useWords();
  const colors = useColors();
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
      <View style={[styles.search, { backgroundColor: colors.inset }]}>
        <Icon glyph={Search} />
        <BareInput
          label={t('people.search')}
          placeholder={t('people.search')}
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
          enterKeyHint="search"
          style={styles.input}
        />
      </View>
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

const styles = StyleSheet.create({
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.lg,
    marginBottom: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
  },
  input: { flex: 1, minWidth: 0, minHeight: TOUCH },
});
