import { lazyView } from '@/components/lazyView';

export const PendingCaptures = lazyView(() => import('./components/PendingCaptures').then((m) => m.PendingCaptures));
export const DictateChip = lazyView(() => import('./components/DictateChip').then((m) => m.DictateChip));
