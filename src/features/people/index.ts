import { lazyView } from '@/components/layout/lazyView';

export { peopleRoutes } from './routes';

export const PeopleScreen = lazyView(() => import('./views').then((m) => m.PeopleScreen));
