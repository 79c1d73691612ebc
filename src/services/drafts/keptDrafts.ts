import { createStore, type StoreApi } from 'zustand/vanilla';
import type { TextStore } from '@/platform/storage/types';

/** What is typed and not yet saved, by the path of its screen. */
type Drafts = Readonly<Record<string, unknown>>;

export interface KeptDrafts {
  state: StoreApi<Drafts>;
  load(): Promise<void>;
  /** Undefined forgets it. */
  keep(path: string, draft: unknown): Promise<void>;
  /** The paths of drafts that an earlier run left. Each is given once. */
  takeLeftOver(): Promise<string[]>;
}

const KEY = 'drafts';
/** Far past every form's limit. Android could not read back a much longer value, and would lose the others with it. */
const LONGEST_DRAFT = 400_000;

/** They are kept outside the database, so that they outlast its repair and a write that it refuses. */
export function createKeptDrafts(storage: TextStore): KeptDrafts {
  const state = createStore<Drafts>(() => ({}));
  let unmentioned: string[] = [];
  let leftOver: string[] = [];

  function store(): Promise<void> {
    const drafts = Object.entries(state.getState()).filter(([, each]) => JSON.stringify(each).length <= LONGEST_DRAFT);
    return drafts.length ? storage.set(KEY, JSON.stringify({ drafts, unmentioned })) : storage.remove(KEY);
  }

  return {
    state,
    async load() {
      const text = await storage.get(KEY);
      if (text === null) return;
      const stored = JSON.parse(text) as { drafts: [string, unknown][]; unmentioned: string[] };
      state.setState(Object.fromEntries(stored.drafts));
      leftOver = unmentioned = stored.unmentioned;
    },
    async keep(path, draft) {
      const { [path]: before, ...others } = state.getState();
      if (before === draft) return;
      state.setState(draft === undefined ? others : { ...others, [path]: draft }, true);
      unmentioned = [...(draft === undefined ? [] : [path]), ...unmentioned.filter((each) => each !== path)];
      await store();
    },
    async takeLeftOver() {
      const paths = leftOver.filter((path) => path in state.getState());
      leftOver = [];
      unmentioned = unmentioned.filter((path) => !paths.includes(path));
      if (paths.length) await store();
      return paths;
    },
  };
}
