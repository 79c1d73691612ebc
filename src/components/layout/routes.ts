import { useRoute, type NavigatorScreenParams } from '@react-navigation/native';
import type { ComponentType } from 'react';
import type { Direction } from '@/domain/records/types';

/** Each feature adds its screens' parameters to this interface, in its own routes.ts. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface RouteParams {}

type TabParams = Record<'Today' | 'People' | 'Notes' | 'Settings', undefined> & {
  Ledger: { direction?: Direction } | undefined;
};

export type RouteName = keyof RouteParams;

/** A screen that opens above the tabs. */
export interface Route {
  name: RouteName;
  /** Its deep link, such as `item/:id`. Other parameters are strings in the query. */
  path: string;
  screen: ComponentType & { preload?: () => Promise<unknown> };
  /** Rises from the bottom. */
  form?: boolean;
}

export const useParams = <Name extends RouteName>(): RouteParams[Name] => useRoute().params as RouteParams[Name];

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {
      Tabs: NavigatorScreenParams<TabParams> | undefined;
    }
  }
}
