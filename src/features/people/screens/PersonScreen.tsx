import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Button } from '@/components/core/Button';
import { RoundButton } from '@/components/core/RoundButton';
import { ReadFailure } from '@/components/feedback/Placeholders';
import { Screen } from '@/components/layout/Screen';
import { GroupedList } from '@/components/lists/GroupedList';
import { isLate } from '@/domain/ledger/sections';
import type { Direction, Item, Person } from '@/domain/records/types';
import { ItemRow, useHistory } from '@/features/item';
import { useCore } from '@/hooks/useCore';
import { countedTitle } from '@/i18n/wording/punctuation';
import { ContactDetails } from '../components/ContactDetails';
import { PersonMenu } from '../components/PersonMenu';
import { RecordCard } from '../components/RecordCard';
import { WithPerson } from '../components/WithPerson';
import { usePersonRecord } from '../hooks/usePersonRecord';

const THEIRS_FIRST: readonly Direction[] = ['owed_to_me', 'i_owe'];

function PersonDetail({ person }: { person: Person }): ReactElement {
  const words = useWords();
  const { t } = words;
  const { id } = person;
  const navigation = useNavigation();
  const today = useCore((state) => state.today);
  const open = useCore((state) => state.open).filter(({ personId }) => personId === id);
  const history = useHistory({ personId: id });
  const record = usePersonRecord(id);
  const [menuShown, showMenu] = useState(false);
  const openIn = (ledger: Direction): Item[] => open.filter(({ direction }) => direction === ledger);

  const records = THEIRS_FIRST.map((ledger) => {
    const [tally, late] = [record.data?.[ledger], openIn(ledger).filter((item) => isLate(item, today)).length];
    return tally && tally.closed > 0 && <RecordCard key={ledger} ledger={ledger} tally={tally} late={late} />;
  });
  return (
    <Screen
      title={person.name}
      typed
      scrolls={false}
      actions={
        <>
          <RoundButton
            label={t('people.addPromise', { name: words.quote(person.name) })}
            glyph={Plus}
            selected
            onPress={() => navigation.navigate('Capture', { personId: id })}
          />
          <RoundButton label={t('people.menu')} glyph={Ellipsis} onPress={() => showMenu(true)} />
        </>
      }
      footer={
        open.length > 0 && (
          <Button
            label={t('item.followUp')}
            glyph={MessageCircle}
            onPress={() => navigation.navigate('FollowUpPerson', { id })}
          />
        )
      }
    >
      <GroupedList
        subject={id}
        header={
          <>
            <ContactDetails person={person} />
            {record.isError ? <ReadFailure onRetry={record.refetch} /> : records}
          </>
        }
        groups={[
          ...THEIRS_FIRST.map((ledger) => ({
            title: countedTitle(words, t(`people.open.${ledger}`), openIn(ledger).length),
            rows: openIn(ledger),
          })),
          { title: t('people.closedLately'), rows: history.items },
        ]}
        footer={history.failed ? <ReadFailure onRetry={history.retry} /> : null}
        onEndReached={history.readMore}
        renderRow={(item) => <ItemRow item={item} />}
      />
      {menuShown && <PersonMenu person={person} onClose={() => showMenu(false)} />}
    </Screen>
  );
}

export const PersonScreen = (): ReactElement => <WithPerson>{(person) => <PersonDetail person={person} />}</WithPerson>;
