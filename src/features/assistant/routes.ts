import { lazyView } from '@/components/layout/lazyView';
import type { Route } from '@/components/layout/routes';

declare module '@/components/layout/routes' {
  interface RouteParams {
    Assistant: undefined;
  }
}

export const assistantRoutes: Route[] = [
  {
    name: 'Assistant',
    path: 'assistant',
    screen: lazyView(() => import('./screens/AssistantScreen').then((m) => m.AssistantScreen)),
  },
];
