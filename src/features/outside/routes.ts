import type { Route } from '@/components/routes';

export const outsideRoutes: Route[] = [];
