import { lazyView } from '@/components/lazyView';
import type { Route } from '@/components/routes';

declare module '@/components/routes' {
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
