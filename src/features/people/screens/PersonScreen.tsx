import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { GroupedList } from '@/components/lists/GroupedList';
import { ReadFailure } from '@/components/feedback/Placeholders';
import { Screen } from '@/components/layout/Screen';
import { balancesByPerson, NO_BALANCE } from '@/domain/people/personRecord';
import type { Person } from '@/domain/records/types';
import { ItemRow, useHistory } from '@/features/item';
import { useCore } from '@/hooks/useCore';
import { ContactDetails } from '../components/ContactDetails';
import { PersonActions } from '../components/PersonActions';
import { RecordCard } from '../components/RecordCard';
import { WithPerson } from '../components/WithPerson';

function PersonDetail({ person }: { person: Person }): ReactElement {
  const { t } = useWords();
  const today = useCore((state) => state.today);
  const open = useCore((state) => state.open).filter(({ personId }) => personId === person.id);
  const history = useHistory({ personId: person.id });
  const balance = balancesByPerson(open, today).get(person.id) ?? NO_BALANCE;
  return (
    <Screen title={person.name} typed scrolls={false}>
      <GroupedList
        header={
          <>
            <RecordCard personId={person.id} balance={balance} />
            <ContactDetails person={person} />
            <PersonActions person={person} />
          </>
        }
        groups={[
          { title: t('people.open'), rows: open },
          { title: t('people.history'), rows: history.items },
        ]}
        footer={history.failed ? <ReadFailure onRetry={history.retry} /> : null}
        onEndReached={history.readMore}
        renderRow={(item) => <ItemRow item={item} />}
      />
    </Screen>
  );
}

export const PersonScreen = (): ReactElement => <WithPerson>{(person) => <PersonDetail person={person} />}</WithPerson>;
