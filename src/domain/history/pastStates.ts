import { groupBy } from '../common/collections';
import { editsOf, netEdits, type Edit } from '../records/kinds';
import type { Item } from '../records/types';
import { dayOf, startOfDay, type Instant } from '../time/days';
import { postponementAsChange, standingOf, type Change } from './trail';

/** A deleted item leaves its dates behind and none of its words. Until it was made, it was due on no day. */
function remainsOf(item: Item, removed: readonly Change[], at: Instant): Change[] {
  const unmade = { itemId: item.id, at: item.createdAt, dueAt: null, status: 'open', closedAt: null } as const;
  return [unmade, ...removed, { ...standingOf(item), itemId: item.id, at }];
}

/** What must be kept beside one write's edits, so that no day that is over reads differently afterwards. */
export function statesToKeep(edits: readonly Edit[], now: Instant): Change[] {
  const midnight = startOfDay(dayOf(now));
  const moves = editsOf('postponement', edits);
  const postponed = new Set(moves.map(({ after }) => after?.itemId));
  const removed = groupBy(
    moves.flatMap(({ before, after }) => (before && !after ? [postponementAsChange(before)] : [])),
    ({ itemId }) => itemId,
  );
  return [...netEdits(editsOf('item', edits)).values()].flatMap(({ id, before, after }) => {
    if (!before || before.createdAt >= midnight) return [];
    // Two changes in one millisecond must still read in their order.
    const at = before.updatedAt < now ? now : now + 1;
    if (!after) return remainsOf(before, removed.get(id) ?? [], at);
    const stood = standingOf(before);
    const redated = before.dueAt !== after.dueAt && !postponed.has(id);
    const reopened = before.status !== 'open' && before.status !== after.status && (stood.closedAt ?? 0) < midnight;
    return redated || reopened ? [{ ...stood, itemId: id, at }] : [];
  });
}
