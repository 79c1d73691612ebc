import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import type { Person } from '@/domain/records/types';
import { phoneText } from '@/i18n/wording/people';

/** A person's phone and email, which a press edits. */
export function ContactDetails({ person: { id, phone, email } }: { person: Person }): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  const edit = (): void => navigation.navigate('EditPerson', { id });
  return (
    <RowGroup>
      {phone !== null && <Row glyph={Phone} title={phoneText(phone)} onPress={edit} />}
      {email !== null && <Row glyph={Mail} title={email} typed onPress={edit} />}
      {phone === null && email === null && <Row glyph={Phone} title={t('people.addContact')} onPress={edit} />}
    </RowGroup>
  );
}
