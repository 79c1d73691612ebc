// One chunk for all: on the web, code that two lazy chunks share is loaded at start-up.
export { NoteScreen } from './screens/NoteScreen';
export { FolderScreen, NotesScreen } from './screens/NotesScreen';
