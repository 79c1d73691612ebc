import type { Route } from '@/components/routes';

export const syncRoutes: Route[] = [];
