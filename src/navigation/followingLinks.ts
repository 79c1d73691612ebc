import {
  createNavigationContainerRef,
  findFocusedRoute,
  getActionFromState,
  StackActions,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useWords } from '@/components/core/Appearance';
import { showNotice } from '@/components/feedback/notices';
import { useUnsavedCount } from '@/components/forms/unsavedWork';
import { keptDrafts } from '@/services/drafts/live';
import { wantedLink } from '@/services/links';
import { linking } from './linking';
import { TABS } from './routes';

export const container = createNavigationContainerRef();

export const showsOnlyTabs = (): boolean => container.isReady() && container.getRootState()?.index === 0;

type Target = NonNullable<ReturnType<typeof findFocusedRoute>>;

const stateOf = (path: string): ReturnType<typeof linking.getStateFromPath> =>
  linking.getStateFromPath(path, linking.config);

function targetOf(path: string): Target | undefined {
  const state = stateOf(path);
  return state && findFocusedRoute(state);
}

function isInFront({ name, params }: Target): boolean {
  const front = container.getCurrentRoute();
  return front?.name === name && JSON.stringify(front.params ?? {}) === JSON.stringify(params ?? {});
}

/** A screen opens over whatever shows, and so replaces nothing. A tab closes all that is above the tabs. */
function follow(path: string): void {
  wantedLink.setState({ path: null });
  const [state, target] = [stateOf(path), targetOf(path)];
  if (!state || !target) return;
  const action = target.name in TABS ? getActionFromState(state, linking.config) : undefined;
  if (action) container.dispatch(action);
  else if (!isInFront(target)) container.dispatch(StackActions.push(target.name, target.params));
}

const wouldCloseScreens = (path: string): boolean => !showsOnlyTabs() && (targetOf(path)?.name ?? '') in TABS;

/** Opens each wanted link once there are screens. One that would close unsaved work waits for that work. */
export function useFollowingLinks(ready: boolean): void {
  const { t } = useWords();
  const path = useStore(wantedLink, (link) => link.path);
  const holdsWork = useUnsavedCount((count) => path !== null && count > 0);

  useEffect(() => {
    if (!ready || path === null) return;
    if (!holdsWork || !wouldCloseScreens(path)) return follow(path);
    showNotice({ message: t('common.finishFirst'), action: { label: t('common.leave'), onPress: () => follow(path) } });
  }, [ready, path, holdsWork, t]);

  useEffect(() => {
    if (!ready) return;
    keptDrafts.takeLeftOver().then((paths) => {
      const away = paths.filter((each) => {
        const target = targetOf(each);
        return target && !isInFront(target);
      });
      const action = { label: t('common.continue'), onPress: () => away.reverse().forEach(follow) };
      if (away.length) showNotice({ message: t('common.draftKept'), action });
    }, console.warn);
  }, [ready, t]);
}
