import type { Route } from '@/components/routes';

export const todayRoutes: Route[] = [];
