import { lazyView } from '@/components/lazyView';

export { ProGate } from './components/ProGate';
export { ProLock } from './components/ProLock';
export { Unread } from './components/Unread';
export { usePro } from './hooks/usePro';
export { proRoutes } from './routes';

export const ProSettings = lazyView(() => import('./components/ProSettings').then((m) => m.ProSettings));
