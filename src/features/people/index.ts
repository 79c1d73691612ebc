import { lazyView } from '@/components/lazyView';

export { ContactRow } from './components/ContactRow';
export { peopleRoutes } from './routes';

export const PeopleScreen = lazyView(() => import('./screens').then((m) => m.PeopleScreen));
