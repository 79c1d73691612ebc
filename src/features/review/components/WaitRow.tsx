import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Avatar } from '@/components/core/Avatar';
import { Row } from '@/components/lists/Row';
import type { Wait } from '@/domain/today/waits';
import { useCore } from '@/hooks/useCore';
import { waitText } from '@/i18n/wording/today';

export function WaitRow({ wait }: { wait: Wait }): ReactElement {
  const words = useWords();
  const navigation = useNavigation();
  const name = useCore(({ people }) => people.get(wait.personId)?.name ?? '');
  return (
    <Row
      title={name}
      typed
      value={waitText(words, wait)}
      leading={<Avatar name={name} />}
      onPress={() => navigation.navigate('Person', { id: wait.personId })}
    />
  );
}
