import { briefFor, type Brief } from '@/domain/today/brief';
import { movedOff } from '@/domain/history/dayRecord';
import type { Day } from '@/domain/time/days';
import { daysAhead, moodOf, pastWeekRings, type DayMood, type DayRing, type DaysAhead } from '@/domain/today/dayView';
import { ringsFor, type Rings } from '@/domain/today/rings';
import { useCore } from '@/hooks/useCore';
import { useStored } from '@/hooks/useStored';
import { core } from '@/services/core/live';
import { readChangesSince } from '@/services/history/pastDays';

export interface TodayModel {
  today: Day;
  rings: Rings;
  brief: Brief;
  /** How many items were put off from today. */
  moved: number;
  mood: DayMood;
  pastWeek: DayRing[];
  ahead: DaysAhead;
}

/** The rings and the brief come from memory, so a tick shows as soon as it is saved. */
export function useToday(): TodayModel {
  const today = useCore((state) => state.today);
  const open = useCore((state) => state.open);
  const done = useCore((state) => state.done);
  const settings = useCore((state) => state.settings);
  const { data: moves } = useStored(['moves', today], () => readChangesSince(core, today));
  const moved = moves ? movedOff(open, moves, today).length : 0;
  const brief = briefFor(open, today);
  const rings = ringsFor([...brief.late, ...brief.today], done, today);
  return {
    today,
    rings,
    brief,
    moved,
    mood: moodOf(brief, rings, moved, today, settings),
    pastWeek: pastWeekRings(open, done, today),
    ahead: daysAhead(open, brief, today, settings),
  };
}
