import { StackActions, useNavigation } from '@react-navigation/native';
import { useWords } from '@/components/core/Appearance';
import type { Person } from '@/domain/records/types';
import { attemptUndoably } from '@/hooks/useAttempt';
import { core } from '@/services/core/live';
import { mergePeople } from '@/services/people/changes';

/** Merges, with Undo, and shows the person who is left in place of the one who went. */
export function useMerge(merged: Person): (kept: Person) => Promise<void> {
  const { t, quote } = useWords();
  const navigation = useNavigation();
  return async ({ id, name }) => {
    const notice = t('people.merged', { name: quote(name) });
    if (!(await attemptUndoably(() => mergePeople(core, merged.id, id), notice))) return;
    const cameFromPage = navigation.getState()?.routes.at(-2)?.name === 'Person';
    navigation.dispatch(cameFromPage ? StackActions.popTo('Person', { id }) : StackActions.pop());
  };
}
