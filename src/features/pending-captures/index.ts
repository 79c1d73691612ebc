import { lazyView } from '@/components/layout/lazyView';

export const PendingCaptures = lazyView(() => import('./components/PendingCaptures').then((m) => m.PendingCaptures));
