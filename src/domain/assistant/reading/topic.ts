import type { Day } from '../../time/days';
import type { Topic } from '../question';
import { says } from '../vocabulary/words';
import { asksYesOrNo } from './asking';
import type { Filters } from './filters';
import { DEEDS, DUE, hasAny, plays, type Part } from './parts';

const EVENTS = ['cancelled', 'postponed', 'added'] as const;

function tellsOfDone(parts: Part[]): boolean {
  const firstDeed = parts.findIndex((part) => plays(part, ...DEEDS));
  // "What must be done", "what did I promise to send".
  const isStillToDo = hasAny(
    parts.slice(0, firstDeed),
    'must',
    'onMeOrOn',
    'will',
    'promised',
    'iPromised',
    'awaits',
    'to',
  );
  if (firstDeed < 0 || isStillToDo) return false;
  if (hasAny(parts, 'did', 'gave', 'got', 'came', 'closed', 'iGave', 'iGot')) return true;
  return hasAny(parts, 'has') && hasAny(parts, 'comes');
}

/** "Has Sam returned the drill?" asks how the drill stands, and "What has Sam returned?" for a list. */
function doneTopic(parts: Part[], { thing, periods }: Filters): Topic | null {
  const isYesOrNo = asksYesOrNo(parts);
  if (thing.length ? isYesOrNo || !periods.length : isYesOrNo && parts.some(({ action }) => action)) return 'standing';
  // Beside "due", the days may be either the due days or those of the deed.
  return hasAny(parts, 'open') || (periods.length > 0 && hasAny(parts, ...DUE)) ? null : 'done';
}

/** Which promises a clause is about. Null when it names two kinds. */
export function topicOf(parts: Part[], filters: Filters, today: Day): Topic | null {
  const { periods, isUndone } = filters;
  const events = EVENTS.filter((event) => hasAny(parts, event));
  const isDone = !isUndone && tellsOfDone(parts);
  if (events.length + Number(isDone) + Number(hasAny(parts, 'slipped')) > 1) return null;
  // "Should I cancel the lease?" asks for advice.
  if (events[0]) return hasAny(parts, 'must', 'will') ? null : events[0];
  if (isDone) return doneTopic(parts, filters);
  if (hasAny(parts, 'open') || isUndone || !periods.length) return 'open';
  if (hasAny(parts, 'slipped') || (hasAny(parts, 'was') && hasAny(parts, 'late'))) return 'slipped';
  const isPast = periods.every(({ ahead }) => ahead.last !== null && ahead.last < today);
  if (isPast && !hasAny(parts, 'must') && parts.some(({ first }) => says.heDidOrIDo(first))) return null;
  if (hasAny(parts, 'promised', 'iPromised') && !hasAny(parts, 'for', ...DUE, ...DEEDS)) {
    // "What did I promise yesterday?" asks when it was said, and of "this week" there is no telling.
    if (isPast) return 'added';
    if (periods.some(({ ahead }) => ahead.first === today)) return null;
  }
  const wasDue = hasAny(parts, 'was') || (hasAny(parts, 'did') && hasAny(parts, 'has'));
  return wasDue && periods.every(({ back }) => back.first) && !hasAny(parts, 'late', 'must') ? 'due' : 'open';
}
