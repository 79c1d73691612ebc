import type { Route } from '@/components/routes';

export const integrationRoutes: Route[] = [];
