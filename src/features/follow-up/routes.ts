import type { Route } from '@/components/routes';

declare module '@/components/routes' {
  interface RouteParams {
    FollowUp: { id: string };
  }
}

export const followUpRoutes: Route[] = [];
