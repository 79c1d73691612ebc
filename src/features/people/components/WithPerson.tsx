import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Blank } from '@/components/feedback/Placeholders';
import { useParams } from '@/components/layout/useParams';
import { Screen } from '@/components/layout/Screen';
import type { Person } from '@/domain/records/types';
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
