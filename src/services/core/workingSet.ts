import type { Db } from '@/data/database';
import { findDoneSince, findOpenItems } from '@/data/items';
import { selectRecords } from '@/data/records';
import { addDays, startOfDay, type Day } from '@/domain/days';
import { dueDay } from '@/domain/due';
import { inLedgerOrder } from '@/domain/ledger';
import { editsOf, type Edit, type RecordKind, type Records } from '@/domain/recordKinds';
import type { Item } from '@/domain/records';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import type { WorkingSet } from './types';

const firstRecentDay = (today: Day): Day => addDays(today, -6);

export async function loadWorkingSet(db: Db, today: Day): Promise<WorkingSet> {
  const open = await findOpenItems(db);
  const done = await findDoneSince(db, firstRecentDay(today));
  const people = await selectRecords(db, 'person');
  const settings = await selectRecords(db, 'setting');
  return {
    open: inLedgerOrder(open),
    done,
    people: new Map(people.map((person) => [person.id, person])),
    settings: { ...DEFAULT_SETTINGS, ...Object.fromEntries(settings.map(({ id, value }) => [id, value])) },
  };
}

function edited<K extends RecordKind>(records: Iterable<Records[K]>, edits: Edit<K>[]): Map<string, Records[K]> {
  const byId = new Map(Array.from(records, (record) => [record.id as string, record]));
  for (const { id, after } of edits) {
    if (after) byId.set(id, after);
    else byId.delete(id);
  }
  return byId;
}

/** Gives only the parts that changed, so that screens showing the others are not drawn again. */
export function applyEdits(current: WorkingSet, edits: readonly Edit[], today: Day): Partial<WorkingSet> {
  const changed: Partial<WorkingSet> = {};

  const itemEdits = editsOf('item', edits);
  if (itemEdits.length) {
    const items = [...edited([...current.open, ...current.done], itemEdits).values()];
    const firstDay = firstRecentDay(today);
    const firstInstant = startOfDay(firstDay);
    const isRecent = ({ completedAt, dueAt }: Item): boolean =>
      (completedAt ?? 0) >= firstInstant || (dueAt !== null && dueDay(dueAt) >= firstDay);
    changed.open = inLedgerOrder(items.filter(({ status }) => status === 'open'));
    changed.done = items.filter((item) => item.status === 'done' && isRecent(item));
  }

  const personEdits = editsOf('person', edits);
  if (personEdits.length) changed.people = edited(current.people.values(), personEdits);

  for (const { id, after } of editsOf('setting', edits)) {
    const value = after ? after.value : DEFAULT_SETTINGS[id as keyof typeof DEFAULT_SETTINGS];
    changed.settings = { ...(changed.settings ?? current.settings), [id]: value };
  }
  return changed;
}
