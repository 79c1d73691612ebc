import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Screen } from '@/components/layout/Screen';
import { ConfirmSheet } from '@/components/layout/Sheet';
import type { Person } from '@/domain/records/types';
import { attemptUndoably } from '@/hooks/useAttempt';
import { core } from '@/services/core/live';
import { mergePeople } from '@/services/people/changes';
import { PeopleList } from '../components/PeopleList';
import { WithPerson } from '../components/WithPerson';

function MergePerson({ person }: { person: Person }): ReactElement {
  const { t, quote } = useWords();
  const navigation = useNavigation();
  const [kept, setKept] = useState<Person | null>(null);

  async function mergeInto({ id, name }: Person): Promise<void> {
    setKept(null);
    const merged = await attemptUndoably(
      () => mergePeople(core, person.id, id),
      t('people.merged', { name: quote(name) }),
    );
    if (merged) navigation.dispatch(StackActions.popTo('Person', { id }));
  }

  return (
    <Screen kind="form" title={t('people.mergeTitle', { name: quote(person.name) })} scrolls={false}>
      <PeopleList exceptId={person.id} onPress={setKept} />
      {kept && (
        <ConfirmSheet
          title={t('people.mergeQuestion', { merged: quote(person.name), kept: quote(kept.name) })}
          message={t('people.mergeEffect', { kept: quote(kept.name) })}
          confirmLabel={t('people.merge')}
          hue="accent"
          onConfirm={() => mergeInto(kept)}
          onClose={() => setKept(null)}
        />
      )}
    </Screen>
  );
}

export const MergePersonScreen = (): ReactElement => (
  <WithPerson>{(person) => <MergePerson person={person} />}</WithPerson>
);
