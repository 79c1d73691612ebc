// One chunk for all: on the web, code that two lazy chunks share is loaded at start-up.
export { NoteScreen } from './NoteScreen';
export { FolderScreen, NotesScreen } from './NotesScreen';
