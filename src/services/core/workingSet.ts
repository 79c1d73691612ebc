import type { Db } from '@/data/database/open';
import { findLatestFollowUps } from '@/data/ledger/followUps';
import { findDoneSince, findOpenItems } from '@/data/ledger/items';
import { findSettings } from '@/data/ledger/settings';
import { selectRecords } from '@/data/records/storage';
import { byId } from '@/domain/common/collections';
import { addDays, type Day } from '@/domain/time/days';
import { inLedgerOrder, mergedInLedgerOrder } from '@/domain/ledger/sections';
import { editsOf, type Edit } from '@/domain/records/kinds';
import type { Item } from '@/domain/records/types';
import { countsFrom } from '@/domain/today/rings';
import { DEFAULT_SETTINGS } from '@/domain/records/settings';
import type { WorkingSet } from './types';

const firstRecentDay = (today: Day): Day => addDays(today, -6);

export async function loadWorkingSet(db: Db, today: Day): Promise<WorkingSet> {
  const [open, done, followUps, people, settings] = await Promise.all([
    findOpenItems(db),
    findDoneSince(db, firstRecentDay(today)),
    findLatestFollowUps(db),
    selectRecords(db, 'person'),
    findSettings(db),
  ]);
  return { open: inLedgerOrder(open), done, followUps, people: byId(people), settings };
}

const mayReopen = ({ before, after }: Edit<'item'>): boolean =>
  after?.status === 'open' && before !== null && before?.status !== 'open';

/** Edits cannot tell which follow-up is the latest once one is removed, nor which ones a reopened item has. */
export async function rereadFollowUps(db: Db, edits: readonly Edit[]): Promise<Partial<WorkingSet>> {
  const outdated = edits.some(({ kind }) => kind === 'followUp') || editsOf('item', edits).some(mayReopen);
  return outdated ? { followUps: await findLatestFollowUps(db) } : {};
}

function withItemEdits({ open, done }: WorkingSet, edits: Edit<'item'>[], today: Day): Partial<WorkingSet> {
  const latest = byId(edits);
  const untouched = (items: readonly Item[]): Item[] => items.filter(({ id }) => !latest.has(id));
  const saved = [...latest.values()].flatMap(({ after }) => after ?? []);
  const isRecent = countsFrom(firstRecentDay(today));
  return {
    open: mergedInLedgerOrder(
      untouched(open),
      saved.filter(({ status }) => status === 'open'),
    ),
    done: [...untouched(done), ...saved.filter((item) => item.status === 'done' && isRecent(item))],
  };
}

function withPersonEdits(current: WorkingSet, edits: Edit<'person'>[]): Partial<WorkingSet> {
  const people = new Map(current.people);
  for (const { id, after } of edits) {
    if (after) people.set(id, after);
    else people.delete(id);
  }
  return { people };
}

/** Gives only the parts that changed, so that screens showing the others are not drawn again. */
export function applyEdits(current: WorkingSet, edits: readonly Edit[], today: Day): Partial<WorkingSet> {
  const [itemEdits, personEdits] = [editsOf('item', edits), editsOf('person', edits)];
  const changed: Partial<WorkingSet> = {
    ...(itemEdits.length > 0 && withItemEdits(current, itemEdits, today)),
    ...(personEdits.length > 0 && withPersonEdits(current, personEdits)),
  };
  for (const { id, after } of editsOf('setting', edits)) {
    const value = after ? after.value : DEFAULT_SETTINGS[id as keyof typeof DEFAULT_SETTINGS];
    changed.settings = { ...(changed.settings ?? current.settings), [id]: value };
  }
  return changed;
}
