import type { Route } from '@/components/routes';

export const widgetRoutes: Route[] = [];
