import BookUser from 'lucide-react-native/icons/book-user';
import type { ComponentProps, ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { Field } from '@/components/forms/Field';
import { Screen } from '@/components/layout/Screen';
import type { PersonFields } from '@/domain/people/contactDetails';
import { LIMITS } from '@/domain/records/limits';
import type { Person } from '@/domain/records/types';
import { contacts } from '@/platform/contacts/adapter';
import { WithPerson } from '../components/WithPerson';
import { usePersonForm } from '../hooks/usePersonForm';

function EditPerson({ person }: { person: Person }): ReactElement {
  const { t } = useWords();
  const form = usePersonForm(person);
  const field = (key: keyof PersonFields): ComponentProps<typeof Field> => ({
    label: t(`people.fields.${key}`),
    value: form.fields[key],
    error: form.faults[key] && t(`people.faults.${form.faults[key]}`, { most: LIMITS.nameLength }),
    autoCorrect: false,
    onChangeText: (text) => form.change({ [key]: text }),
  });
  return (
    <Screen
      kind="form"
      title={t('people.editTitle')}
      footer={<Button label={t('common.save')} busy={form.busy} onPress={form.save} />}
    >
      <Card>
        <Field {...field('name')} autoCapitalize="words" />
        <Field {...field('phone')} inputMode="tel" hint={t('people.phoneHint')} />
        <Field {...field('email')} inputMode="email" autoCapitalize="none" />
      </Card>
      {contacts.available && (
        <Button look="soft" label={t('people.fromContacts')} glyph={BookUser} onPress={form.fillFromContacts} />
      )}
      <DiscardGuard unsaved={form.unsaved} />
    </Screen>
  );
}

export const EditPersonScreen = (): ReactElement => (
  <WithPerson>{(person) => <EditPerson person={person} />}</WithPerson>
);
