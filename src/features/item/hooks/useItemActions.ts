import { useWords } from '@/components/core/Appearance';
import type { Day } from '@/domain/time/days';
import { onDay, type Due } from '@/domain/time/due';
import { attemptUndoably } from '@/hooks/useAttempt';
import { feelTick } from '@/platform/haptics';
import { core } from '@/services/core/live';
import { writeUndoably } from '@/services/core/undo';
import { cancelItems, deleteItems, finishItems, moveItems, reopenItems, snoozeItems } from '@/services/items/changes';

type Ids = readonly string[];
type Action<Args extends unknown[] = []> = (ids: Ids, ...args: Args) => Promise<boolean>;
type Outcome = 'finished' | 'snoozed' | 'moved' | 'cancelled' | 'deleted' | 'reopened';

/** Each takes one item or many, shows a failure, and offers one Undo for them all. */
export interface ItemActions {
  finish: Action;
  snooze: Action;
  /** Keeps each item's clock time. */
  moveToDay: Action<[day: Day]>;
  moveTo: Action<[due: Due | null]>;
  cancel: Action;
  remove: Action;
  reopen: Action;
}

export function useItemActions(): ItemActions {
  const { t } = useWords();
  const act = (outcome: Outcome, ids: Ids, work: Parameters<typeof writeUndoably>[1]): Promise<boolean> =>
    attemptUndoably(() => writeUndoably(core, work), t(`item.${outcome}Notice`, { count: ids.length }));

  return {
    finish: (ids) => {
      feelTick();
      return act('finished', ids, (writer) => finishItems(writer, ids));
    },
    snooze: (ids) => act('snoozed', ids, (writer) => snoozeItems(writer, ids)),
    moveToDay: (ids, day) =>
      act('moved', ids, (writer) => moveItems(writer, ids, { to: ({ dueAt }) => onDay(dueAt, day) })),
    moveTo: (ids, due) => act('moved', ids, (writer) => moveItems(writer, ids, { to: () => due })),
    cancel: (ids) => act('cancelled', ids, (writer) => cancelItems(writer, ids)),
    remove: (ids) => act('deleted', ids, (writer) => deleteItems(writer, ids)),
    reopen: (ids) => act('reopened', ids, (writer) => reopenItems(writer, ids)),
  };
}
