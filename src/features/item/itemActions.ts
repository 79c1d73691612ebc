import { editsOf, type Edit } from '@/domain/records/kinds';
import type { Scope } from '@/domain/repeats/types';
import type { Day } from '@/domain/time/days';
import { dueDay, onDay, type Due } from '@/domain/time/due';
import { attemptUndoably } from '@/hooks/useAttempt';
import { dayInSentence } from '@/i18n/wording/dates';
import { seriesNews } from '@/i18n/wording/repeats';
import { feelTick } from '@/platform/haptics';
import { core } from '@/services/core/live';
import { writeUndoably } from '@/services/core/undo';
import { wordsIn } from '@/services/core/words';
import {
  cancelItems,
  deleteItems,
  finishItems,
  moveItems,
  reopenItems,
  skipItems,
  snoozeItems,
} from '@/services/items/changes';

type Ids = readonly string[];
type Action<Args extends unknown[] = []> = (ids: Ids, ...args: Args) => Promise<boolean>;
type Outcome = 'finished' | 'skipped' | 'snoozed' | 'moved' | 'cancelled' | 'deleted' | 'reopened';
type Work = Parameters<typeof writeUndoably>[1];
type Change = (writer: Parameters<Work>[0], ids: Ids) => Promise<unknown>;

/** Each takes one item or many, shows a failure, and offers one Undo for them all. */
interface ItemActions {
  finish: Action;
  /** Cancels a promise, but lets its series go on. */
  skip: Action;
  snooze: Action;
  /** Keeps each item's clock time. */
  moveToDay: Action<[day: Day]>;
  moveTo: Action<[due: Due]>;
  /** The same, and it counts as putting off even a promise that had no date. */
  postpone: Action<[due: Due]>;
  cancel: Action;
  remove: Action<[scope?: Scope]>;
  reopen: Action;
}

function act(outcome: Outcome, ids: Ids, change: Change, movedTo?: Day): Promise<boolean> {
  const state = core.state.getState();
  const [words, today] = [wordsIn(state), state.today];
  let edits: readonly Edit[] = [];
  const work: Work = (writer) => {
    edits = writer.edits;
    return change(writer, ids);
  };
  const message = (): string => {
    const day = movedTo ? dayInSentence(words, movedTo, today) : '';
    const news = seriesNews(words, editsOf('item', edits), today);
    return [words.t(`item.${outcome}Notice`, { count: ids.length, day }), ...news].join('. ');
  };
  return attemptUndoably(() => writeUndoably(core, work), message);
}

const move = (ids: Ids, due: Due, alwaysPostpones: boolean): Promise<boolean> =>
  act('moved', ids, (writer) => moveItems(writer, ids, { to: () => due, alwaysPostpones }), dueDay(due));

export const itemActions: ItemActions = {
  finish: (ids) => {
    feelTick();
    return act('finished', ids, finishItems);
  },
  skip: (ids) => act('skipped', ids, skipItems),
  snooze: (ids) => act('snoozed', ids, snoozeItems),
  moveToDay: (ids, day) =>
    act('moved', ids, (writer) => moveItems(writer, ids, { to: ({ dueAt }) => onDay(dueAt, day) }), day),
  moveTo: (ids, due) => move(ids, due, false),
  postpone: (ids, due) => move(ids, due, true),
  cancel: (ids) => act('cancelled', ids, cancelItems),
  remove: (ids, scope) => act('deleted', ids, (writer) => deleteItems(writer, ids, scope)),
  reopen: (ids) => act('reopened', ids, reopenItems),
};
