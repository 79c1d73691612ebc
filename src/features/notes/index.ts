export { noteRoutes, NotesScreen } from './routes';
