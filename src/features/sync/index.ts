import { lazyView } from '@/components/lazyView';

export const SyncBanner = lazyView(() => import('./components/SyncBanner').then((m) => m.SyncBanner));
export { syncRoutes } from './routes';
