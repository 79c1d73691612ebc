import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { fieldsOf } from '@/domain/people/contactDetails';
import type { Person } from '@/domain/records/types';
import { phoneText } from '@/i18n/wording/people';

/** A person's other names, phones and emails, which a press edits. */
export function ContactDetails({ person }: { person: Person }): ReactElement {
  const { t, list, quote } = useWords();
  const navigation = useNavigation();
  const fields = fieldsOf(person);
  const [phones, emails] = [fields.phones.filter(Boolean), fields.emails.filter(Boolean)];
  const edit = (): void => navigation.navigate('EditPerson', { id: person.id });
  return (
    <RowGroup>
      {person.aliases.length > 0 && (
        <Row
          glyph={UserRound}
          title={t('people.alsoCalled', { names: list(person.aliases.map(quote)) })}
          onPress={edit}
        />
      )}
      {phones.map((phone) => (
        <Row key={phone} glyph={Phone} title={phoneText(phone)} onPress={edit} />
      ))}
      {emails.map((email) => (
        <Row key={email} glyph={Mail} title={email} typed onPress={edit} />
      ))}
      {phones.length + emails.length === 0 && <Row glyph={Phone} title={t('people.addContact')} onPress={edit} />}
    </RowGroup>
  );
}
