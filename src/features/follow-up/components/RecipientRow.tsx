import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useLargeText, useWords } from '@/components/core/Appearance';
import { Avatar } from '@/components/core/Avatar';
import { Row } from '@/components/lists/Row';
import type { Person } from '@/domain/records/types';
import { phoneText } from '@/i18n/wording/people';

/** Who the message is for. A press edits their details. */
export function RecipientRow({ person: { id, name, phone, email } }: { person: Person }): ReactElement {
  const { t, quote } = useWords();
  const navigation = useNavigation();
  const largeText = useLargeText();
  const details = phoneText(phone) || (email && quote(email));
  return (
    <Row
      title={name}
      typed
      hint={details || t('people.addContact')}
      leading={largeText ? undefined : <Avatar name={name} />}
      onPress={() => navigation.navigate('EditPerson', { id })}
    />
  );
}
