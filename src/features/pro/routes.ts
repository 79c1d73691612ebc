import type { Route } from '@/components/routes';

declare module '@/components/routes' {
  interface RouteParams {
    Unlock: undefined;
  }
}

export const proRoutes: Route[] = [];
