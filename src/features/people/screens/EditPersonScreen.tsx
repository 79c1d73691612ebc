import BookUser from 'lucide-react-native/icons/book-user';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Button } from '@/components/core/Button';
import { Text } from '@/components/core/Text';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { Screen } from '@/components/layout/Screen';
import { Sheet } from '@/components/layout/Sheet';
import { PERSON_LISTS } from '@/domain/people/contactDetails';
import type { Person } from '@/domain/records/types';
import { contacts } from '@/platform/contacts/adapter';
import { DetailFields } from '../components/DetailFields';
import { WithPerson } from '../components/WithPerson';
import { useMerge } from '../hooks/useMerge';
import { usePersonForm } from '../hooks/usePersonForm';

function EditPerson({ person }: { person: Person }): ReactElement {
  const { t, quote } = useWords();
  const form = usePersonForm(person);
  const mergeInto = useMerge(person);
  const { namesake } = form;
  return (
    <Screen
      kind="form"
      title={t('people.editTitle')}
      footer={<Button label={t('common.save')} busy={form.busy} onPress={form.save} />}
    >
      {PERSON_LISTS.map((list) => (
        <DetailFields key={list} list={list} form={form} />
      ))}
      {contacts.available && (
        <Button look="soft" label={t('people.fromContacts')} glyph={BookUser} onPress={form.fillFromContacts} />
      )}
      {namesake && (
        <Sheet title={t('people.namesake', { name: quote(namesake.name) })} onClose={form.keepEditing}>
          <Text tone="muted">{t('people.mergeEffect', { kept: quote(namesake.name) })}</Text>
          <Button label={t('people.merge')} onPress={async () => (await form.saveForMerge()) && mergeInto(namesake)} />
          <Button look="soft" label={t('people.keepApart')} onPress={form.saveApart} />
        </Sheet>
      )}
      <DiscardGuard unsaved={form.unsaved} />
    </Screen>
  );
}

export const EditPersonScreen = (): ReactElement => (
  <WithPerson>{(person) => <EditPerson person={person} />}</WithPerson>
);
