import type { ReminderFields, ReminderList, Reminders } from './types';

interface MemoryList {
  id: string;
  title: string;
  entries: ReminderFields[];
}

export interface MemoryReminders extends Reminders {
  stored: MemoryList[];
  granted: boolean;
  /** Counts down with each write. At zero a write still happens, but its caller never learns so. */
  writesBeforeFailure: number;
}

export function createMemoryReminders(name = 'list'): MemoryReminders {
  let lastId = 0;

  async function write<T>(change: () => T): Promise<T> {
    const result = change();
    if (store.writesBeforeFailure-- <= 0) throw new Error('Reminders did not answer.');
    return result;
  }

  const listOf = ({ id, title, entries }: MemoryList): ReminderList => ({
    id,
    title,
    read: async () =>
      entries.map((entry) => ({
        ...entry,
        update: (fields) => write(() => void Object.assign(entry, fields)),
        remove: () => write(() => void entries.splice(entries.indexOf(entry), 1)),
      })),
    add: (fields) => write(() => void entries.push({ ...fields })),
  });

  const store: MemoryReminders = {
    stored: [],
    granted: true,
    writesBeforeFailure: Infinity,
    hasAccess: async () => store.granted,
    requestAccess: async () => store.granted,
    lists: async () => store.stored.map(listOf),
    addList: (title) =>
      write(() => {
        const list = { id: `${name}-${++lastId}`, title, entries: [] };
        store.stored.push(list);
        return listOf(list);
      }),
  };
  return store;
}
