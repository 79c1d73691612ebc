import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Screen } from '@/components/layout/Screen';
import { PeopleList } from '../components/PeopleList';

export function PeopleScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen kind="tab" title={useWords().t('common.tabs.People')} scrolls={false}>
      <PeopleList onPress={({ id }) => navigation.navigate('Person', { id })} />
    </Screen>
  );
}
