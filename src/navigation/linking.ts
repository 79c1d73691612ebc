import { findFocusedRoute, getPathFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { appLink, pathOfLink } from '@/domain/web/appLinks';
import { onLink } from '@/platform/links/adapter';
import { openLink } from '@/services/links';
import { STACK, TABS } from './routes';

/** On the web a screen's path sits in the query, as in `/?/item/42`, so that any static server can serve it. */
const WEB_PREFIX = '/?';

type Params = ReactNavigation.RootParamList;

const pathsOf = (routes: Record<string, { path: string }>): Record<string, string> =>
  Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));

// In place of navigation's own listening, which gives a launch link 150 ms and needs a screen to be there.
onLink((link) => openLink(pathOfLink(link)));

export const linking: Required<
  Pick<
    LinkingOptions<Params>,
    'prefixes' | 'subscribe' | 'getInitialURL' | 'config' | 'getStateFromPath' | 'getPathFromState'
  >
> = {
  prefixes: [appLink('')],
  getInitialURL: () => null,
  subscribe: () => undefined,
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(STACK) },
  },
  getStateFromPath(path, config) {
    const state = getStateFromPath(path.replace(/^\/\?/, ''), config);
    // A route that remembers its bare path would put that in the address bar, where a reload finds no file.
    const opened = state && findFocusedRoute(state);
    if (opened) Object.assign(opened, { path: undefined });
    return state;
  },
  getPathFromState: (state, config) => WEB_PREFIX + getPathFromState(state, config),
};
