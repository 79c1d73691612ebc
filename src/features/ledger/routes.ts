import type { Route } from '@/components/routes';

export const ledgerRoutes: Route[] = [];
