import type { Route } from '@/components/routes';

export const scanRoutes: Route[] = [];
