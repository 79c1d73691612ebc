export { NoteScreen } from './screens/NoteScreen';
export { FolderScreen, NotesScreen } from './screens/NotesScreen';
