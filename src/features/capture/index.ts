import { lazyView } from '@/components/layout/lazyView';

export { captureRoutes } from './routes';

export const WelcomeScreen = lazyView(() => import('./screens/WelcomeScreen').then((m) => m.WelcomeScreen));
