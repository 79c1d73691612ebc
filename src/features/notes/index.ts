export { noteRoutes } from './routes';
export { NotesScreen } from './screens/NotesScreen';
