import { lazyView } from '@/components/layout/lazyView';

export { aiRoutes } from './routes';

export const RewriteButton = lazyView(() => import('./views').then((m) => m.RewriteButton));
export const AskAi = lazyView(() => import('./views').then((m) => m.AskAi));
