import type { Route } from '@/components/routes';

export const backupRoutes: Route[] = [];
