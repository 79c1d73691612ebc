import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Chip, Chips } from '@/components/core/Chip';
import { fieldsOf } from '@/domain/people/contactDetails';
import type { Person } from '@/domain/records/types';
import { phoneText } from '@/i18n/wording/people';

/** A person's other names, phones and emails, which a press edits. */
export function ContactDetails({ person }: { person: Person }): ReactElement {
  const { t, list, quote } = useWords();
  const navigation = useNavigation();
  const { phones, emails } = fieldsOf(person);
  const reach = [
    ...phones.filter(Boolean).map((phone) => ({ label: phoneText(phone), glyph: Phone })),
    ...emails.filter(Boolean).map((email) => ({ label: quote(email), glyph: Mail })),
  ];
  const aliases = person.aliases.length > 0 && t('people.alsoCalled', { names: list(person.aliases.map(quote)) });
  const details = [
    ...(aliases ? [{ label: aliases, glyph: UserRound }] : []),
    ...(reach.length ? reach : [{ label: t('people.addContact'), glyph: Phone }]),
  ];
  return (
    <Chips>
      {details.map((detail, index) => (
        <Chip key={index} {...detail} onPress={() => navigation.navigate('EditPerson', { id: person.id })} />
      ))}
    </Chips>
  );
}
