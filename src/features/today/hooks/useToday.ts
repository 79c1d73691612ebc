import { movedOff } from '@/domain/history/dayRecord';
import type { Item } from '@/domain/records/types';
import type { Day } from '@/domain/time/days';
import { dueBefore, dueBetween } from '@/domain/time/dueRanges';
import type { Ending } from '@/domain/today/briefing';
import { endingOf } from '@/domain/today/dayView';
import { ringsFor, type Rings } from '@/domain/today/rings';
import { useCore } from '@/hooks/useCore';
import { useTodaysChanges } from './useTodaysChanges';

interface TodayModel {
  today: Day;
  late: Item[];
  due: Item[];
  /** Put off from today. */
  moved: Item[];
  rings: Rings;
  ending: Ending | null;
  /** There is no promise to show, open or lately done. */
  blank: boolean;
}

/** The rings and the lists come from memory, so a tick shows as soon as it is saved. */
export function useToday(): TodayModel {
  const today = useCore((state) => state.today);
  const open = useCore((state) => state.open);
  const done = useCore((state) => state.done);
  const changes = useTodaysChanges();
  const moved = changes ? movedOff(open, changes, today) : [];
  const late = dueBefore(open, today);
  const due = dueBetween(open, today, today);
  const rings = ringsFor([...late, ...due], done, today);
  const ending = endingOf(late.length + due.length, moved.length, rings);
  return { today, late, due, moved, rings, ending, blank: !open.length && !done.length };
}
