import type { Route } from '@/components/routes';

declare module '@/components/routes' {
  interface RouteParams {
    Person: { id: string };
  }
}

export const peopleRoutes: Route[] = [];
