import { lazyView } from '@/components/lazyView';
import type { Route } from '@/components/routes';

declare module '@/components/routes' {
  interface RouteParams {
    Bot: undefined;
    Webhooks: undefined;
  }
}

export const integrationRoutes: Route[] = [
  { name: 'Bot', path: 'bot', screen: lazyView(() => import('./views').then((m) => m.BotScreen)) },
  { name: 'Webhooks', path: 'webhooks', screen: lazyView(() => import('./views').then((m) => m.WebhooksScreen)) },
];
