import { StackActions, useNavigation } from '@react-navigation/native';
import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Row } from '@/components/lists/Row';

/** Turns a message about one promise into one about all that is open with its person. */
export function OtherPromisesRow({ personId, count }: { personId: string; count: number }): ReactElement {
  const { t, digits } = useWords();
  const navigation = useNavigation();
  return (
    <Row
      title={t('followUp.addOthers')}
      value={digits(count)}
      glyph={ListPlus}
      onPress={() => navigation.dispatch(StackActions.replace('FollowUpPerson', { id: personId }))}
    />
  );
}
