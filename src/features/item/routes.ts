import type { Route } from '@/components/routes';

declare module '@/components/routes' {
  interface RouteParams {
    Item: { id: string };
  }
}

export const itemRoutes: Route[] = [];
