import type { Route } from '@/components/routes';

export const nudgeRoutes: Route[] = [];
