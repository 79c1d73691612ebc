import { lazyView } from '@/components/layout/lazyView';

export const SyncBanner = lazyView(() => import('./components/SyncBanner').then((m) => m.SyncBanner));
export const SyncRow = lazyView(() => import('./components/SyncRow').then((m) => m.SyncRow));
export { syncRoutes } from './routes';
