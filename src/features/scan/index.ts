import { lazyView } from '@/components/layout/lazyView';

const loadChips = () => import('./components/chips');

export const HandwriteChip = lazyView(() => loadChips().then((m) => m.HandwriteChip));
export const ScanChip = lazyView(() => loadChips().then((m) => m.ScanChip));
