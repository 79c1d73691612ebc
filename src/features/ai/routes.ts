import type { Route } from '@/components/routes';

export const aiRoutes: Route[] = [];
