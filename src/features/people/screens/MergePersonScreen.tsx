import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Screen } from '@/components/layout/Screen';
import { ConfirmSheet } from '@/components/layout/Sheet';
import type { Person } from '@/domain/records/types';
import { PeopleList } from '../components/PeopleList';
import { WithPerson } from '../components/WithPerson';
import { useMerge } from '../hooks/useMerge';

function MergePerson({ person }: { person: Person }): ReactElement {
  const { t, quote } = useWords();
  const [kept, setKept] = useState<Person | null>(null);
  const mergeInto = useMerge(person);
  const confirm = (chosen: Person): void => {
    setKept(null);
    void mergeInto(chosen);
  };

  return (
    <Screen kind="form" title={t('people.mergeTitle', { name: quote(person.name) })} scrolls={false}>
      <PeopleList exceptId={person.id} onPress={setKept} />
      {kept && (
        <ConfirmSheet
          title={t('people.mergeQuestion', { merged: quote(person.name), kept: quote(kept.name) })}
          message={t('people.mergeEffect', { kept: quote(kept.name) })}
          confirmLabel={t('people.merge')}
          hue="accent"
          onConfirm={() => confirm(kept)}
          onClose={() => setKept(null)}
        />
      )}
    </Screen>
  );
}

export const MergePersonScreen = (): ReactElement => (
  <WithPerson>{(person) => <MergePerson person={person} />}</WithPerson>
);
