import { createStore, type StoreApi } from 'zustand/vanilla';
import { findRecords } from '@/data/records/storage';
import { changePages, reversed, type PageChange } from '@/domain/notes/pageChanges';
import type { Note } from '@/domain/notes/records';
import { applyChange, readStrokes, type Stroke, type StrokeChange } from '@/domain/notes/strokes';
import { editsOf } from '@/domain/records/kinds';
import { takingTurns } from '../core/turns';
import type { Core } from '../core/types';

/** A save writes the whole note, so the larger the note, the longer the rest before the next one. */
const CHARACTERS_PER_MS_OF_REST = 500;
const LONGEST_REST_MS = 5000;

export interface EditorState {
  status: 'loading' | 'ready' | 'unreadable' | 'gone';
  /** As it is stored. */
  note: Note | null;
  /** Counted from 0. */
  page: number;
  pageCount: number;
  /** Those of the page that shows, saved or not. */
  strokes: readonly Stroke[];
  canUndo: boolean;
  canRedo: boolean;
  /** The changes are still held, and go with the next save. */
  saveFailed: boolean;
}

export interface NoteEditor {
  state: StoreApi<EditorState>;
  load(): Promise<void>;
  /** Shows what others, such as sync, do to the note. Returns a way to stop. */
  watch(): () => void;
  turnTo(page: number): void;
  addPage(): void;
  /** The one that shows. */
  deletePage(): void;
  change(change: StrokeChange): void;
  undo(): void;
  redo(): void;
  /** Saves what is waiting, without a rest. */
  save(): Promise<void>;
}

/** It saves changes, never pages: each is applied to what is stored at the time, so strokes from sync are kept. */
export function createNoteEditor(core: Core, id: string): NoteEditor {
  const state = createStore<EditorState>(() => ({
    status: 'loading',
    note: null,
    page: 0,
    pageCount: 1,
    strokes: [],
    canUndo: false,
    canRedo: false,
    saveFailed: false,
  }));
  const unsaved: PageChange[] = [];
  const history: PageChange[] = [];
  const undone: PageChange[] = [];
  let ownVersion: Note | undefined;
  const inTurn = takingTurns();
  let saving = false;

  function show(note: Note | null, wantedPage: number): void {
    if (!note) return state.setState({ status: 'gone', note });
    const { strokesJson, pageCount } = changePages(note, unsaved);
    const page = Math.max(0, Math.min(wantedPage, pageCount - 1));
    const strokes = readStrokes(strokesJson[page]);
    state.setState({ status: 'ready', note, page, pageCount, strokes });
  }

  async function saveWaiting(): Promise<void> {
    const changes = [...unsaved];
    if (!changes.length) return;
    try {
      const [note = null] = await core.write('app', async (writer) => {
        const saved = await writer.update('note', [id], (stored) => changePages(stored, changes));
        ownVersion = saved[0];
        return saved;
      });
      unsaved.splice(0, changes.length);
      state.setState({ note, status: note ? 'ready' : 'gone', saveFailed: false });
    } catch (error) {
      state.setState({ saveFailed: true });
      throw error;
    }
  }

  /** One at a time, so that no change is applied twice. */
  const save = (): Promise<void> => inTurn(saveWaiting);

  function restAfterSave(): Promise<void> {
    const size = state.getState().note?.strokesJson.reduce((sum, page) => sum + page.length, 0) ?? 0;
    return new Promise((resolve) => setTimeout(resolve, Math.min(LONGEST_REST_MS, size / CHARACTERS_PER_MS_OF_REST)));
  }

  async function keepSaving(): Promise<void> {
    if (saving) return;
    saving = true;
    try {
      while (unsaved.length) await save().then(restAfterSave);
    } catch {
      // `saveFailed` tells the user.
    }
    saving = false;
  }

  function make(change: PageChange): void {
    const { note, page, strokes } = state.getState();
    unsaved.push(change);
    if (change.page === page && !change.sheet) state.setState({ strokes: applyChange(strokes, change) });
    else show(note, change.page);
    state.setState({ canUndo: history.length > 0, canRedo: undone.length > 0 });
    void keepSaving();
  }

  function makeUndoably(change: Omit<PageChange, 'page'>, page = state.getState().page): void {
    const made = { ...change, page };
    history.push(made);
    undone.length = 0;
    make(made);
  }

  function reverseLast(from: PageChange[], to: PageChange[]): void {
    const last = from.pop();
    if (!last) return;
    const change = reversed(last);
    to.push(change);
    make(change);
  }

  return {
    state,
    save,
    load: () =>
      core
        .read((db) => findRecords(db, 'note', [id]))
        .then(
          ([note = null]) => show(note, state.getState().page),
          () => state.setState({ status: 'unreadable' }),
        ),
    watch: () =>
      core.listen((news) => {
        if (news.type !== 'records') return;
        for (const { after } of editsOf('note', news.edits).filter((edit) => edit.id === id)) {
          if (after !== ownVersion) show(after, state.getState().page);
        }
      }),
    turnTo: (page) => show(state.getState().note, page),
    addPage: () => makeUndoably({ added: [], removed: [], sheet: 'inserted' }, state.getState().pageCount),
    deletePage: () => makeUndoably({ added: [], removed: state.getState().strokes, sheet: 'deleted' }),
    change: (change) => makeUndoably(change),
    undo: () => reverseLast(history, undone),
    redo: () => reverseLast(undone, history),
  };
}
