import { lazyView } from '@/components/lazyView';

const loadChips = () => import('./components/chips');

export const HandwriteChip = lazyView(() => loadChips().then((m) => m.HandwriteChip));
export const ScanChip = lazyView(() => loadChips().then((m) => m.ScanChip));
