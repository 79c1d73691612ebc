import { lazyView } from '@/components/layout/lazyView';

export const AlertsBanner = lazyView(() => import('./components/AlertsBanner').then((m) => m.AlertsBanner));
export const ItemNudges = lazyView(() => import('./components/ItemNudges').then((m) => m.ItemNudges));
export const NextNudge = lazyView(() => import('./components/NextNudge').then((m) => m.NextNudge));
export { nudgeRoutes } from './routes';
