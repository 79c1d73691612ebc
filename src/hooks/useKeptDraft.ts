import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';
import { useUnsavedWork } from '@/components/forms/unsavedWork';
import { keptDrafts } from '@/services/drafts/live';

type Kept<T> = [draft: T, set: (next: T | ((latest: T) => T)) => void, forget: () => void];

// The text is still on the screen, and saving it reports its own failure.
const keep = (path: string, draft: unknown): void => void keptDrafts.keep(path, draft).catch(console.warn);

/**
 * `useState` for a form, kept as JSON through a restart. `path` is the link that opens the form again. The draft goes
 * when it equals `blank`, and when the user closes the screen.
 */
export function useKeptDraft<T>(path: string, blank: T): Kept<T> {
  const navigation = useNavigation();
  const { key } = useRoute();
  const kept = useStore(keptDrafts.state, (drafts) => drafts[path] as T | undefined);
  useUnsavedWork(kept !== undefined);

  useEffect(
    () => () => {
      // Android also takes screens down when it only wants their memory, and then the route is still there.
      if (!navigation.getState()?.routes.some((route) => route.key === key)) keep(path, undefined);
    },
    [navigation, key, path],
  );

  const set = useLatestCallback<Kept<T>[1]>((next) => {
    const latest = (keptDrafts.state.getState()[path] as T | undefined) ?? blank;
    const draft = next instanceof Function ? next(latest) : next;
    keep(path, JSON.stringify(draft) === JSON.stringify(blank) ? undefined : draft);
  });
  return [kept ?? blank, set, () => keep(path, undefined)];
}
