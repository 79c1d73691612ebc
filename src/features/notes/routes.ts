import type { Route } from '@/components/routes';

export const noteRoutes: Route[] = [];
