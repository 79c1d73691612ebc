import { lazyView } from '@/components/layout/lazyView';
import type { Route } from '@/components/layout/routes';

declare module '@/components/layout/routes' {
  interface RouteParams {
    Bot: undefined;
    Webhooks: undefined;
  }
}

export const integrationRoutes: Route[] = [
  { name: 'Bot', path: 'bot', screen: lazyView(() => import('./views').then((m) => m.BotScreen)) },
  { name: 'Webhooks', path: 'webhooks', screen: lazyView(() => import('./views').then((m) => m.WebhooksScreen)) },
];
