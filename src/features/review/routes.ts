import type { Route } from '@/components/routes';

export const reviewRoutes: Route[] = [];
