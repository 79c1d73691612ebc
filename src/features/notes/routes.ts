import { lazyView } from '@/components/layout/lazyView';
import type { Route } from '@/components/layout/routes';

declare module '@/components/layout/routes' {
  interface RouteParams {
    Folder: { id: string };
    Note: { id: string };
  }
}

const loadScreens = () => import('./views');

export const NotesScreen = lazyView(() => loadScreens().then((m) => m.NotesScreen));

export const noteRoutes: Route[] = [
  { name: 'Folder', path: 'folder/:id', screen: lazyView(() => loadScreens().then((m) => m.FolderScreen)) },
  { name: 'Note', path: 'note/:id', screen: lazyView(() => loadScreens().then((m) => m.NoteScreen)) },
];
