import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useWords } from '@/components/Appearance';
import { Blank } from '@/components/Placeholders';
import { useParams } from '@/components/routes';
import { Screen } from '@/components/Screen';
import type { Person } from '@/domain/records';
import { useCore } from '@/hooks/useCore';

/** Draws a screen for the person that the route names, or says that they are gone. */
export function WithPerson({ children }: { children: (person: Person) => ReactElement }): ReactElement {
  const { t } = useWords();
  const { id } = useParams<'Person'>();
  const person = useCore(({ people }) => people.get(id));
  if (person) return children(person);
  return (
    <Screen title={t('common.tabs.People')}>
      <Blank glyph={UserX} title={t('people.gone')} />
    </Screen>
  );
}
