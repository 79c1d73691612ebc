import { lazyView } from '@/components/layout/lazyView';

export { ProGate } from './components/ProGate';
export { ProLock } from './components/ProLock';
export { UnreadScreen } from './components/UnreadScreen';
export { usePro } from './hooks/usePro';
export { proRoutes } from './routes';

export const ProSettings = lazyView(() => import('./components/ProSettings').then((m) => m.ProSettings));
