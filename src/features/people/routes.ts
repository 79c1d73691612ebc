import { lazyView } from '@/components/layout/lazyView';
import type { Route } from '@/components/layout/routes';

declare module '@/components/layout/routes' {
  interface RouteParams {
    Person: { id: string };
    EditPerson: { id: string };
    MergePerson: { id: string };
  }
}

export const peopleRoutes: Route[] = [
  { name: 'Person', path: 'person/:id', screen: lazyView(() => import('./views').then((m) => m.PersonScreen)) },
  {
    name: 'EditPerson',
    path: 'person/:id/edit',
    screen: lazyView(() => import('./views').then((m) => m.EditPersonScreen)),
    form: true,
  },
  {
    name: 'MergePerson',
    path: 'person/:id/merge',
    screen: lazyView(() => import('./views').then((m) => m.MergePersonScreen)),
    form: true,
  },
];
