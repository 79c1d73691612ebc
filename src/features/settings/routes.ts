import type { Route } from '@/components/routes';

export const settingsRoutes: Route[] = [];
