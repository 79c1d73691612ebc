import type { Route } from '@/components/routes';

export const assistantRoutes: Route[] = [];
