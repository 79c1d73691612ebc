import type { Item } from '../records/types';
import type { Day } from '../time/days';
import { dueDay, dueTime, type Due } from '../time/due';
import type { WorkingWeek } from '../time/workingTime';
import { patternKey } from './comparing';
import { patternOn } from './patternOn';
import { seriesReminder } from './reminders';
import { firstTurn, isTurn } from './series';
import type { Inherited, Repeat, Scope, Turn, TurnItem } from './types';

const INHERITED = ['title', 'language', 'personId', 'direction', 'urgency'] as const;

export interface Timing {
  repeat: Repeat | null;
  dueAt: Due | null;
}

export interface TurnEdit {
  fields: Partial<Item>;
  repeat?: Repeat;
  /** Left out, new words reach the following turns and a new date does not. */
  scope?: Scope;
}

function usualAfter(item: TurnItem, { fields, scope }: TurnEdit): Turn['usual'] {
  const kept = INHERITED.flatMap((field) => {
    const value = fields[field];
    if (value !== undefined && scope !== 'one') return [];
    const usual = { ...item, ...item.turn.usual }[field];
    return usual === (value === undefined ? item[field] : value) ? [] : [[field, usual]];
  });
  return kept.length ? (Object.fromEntries(kept) as Partial<Inherited>) : undefined;
}

/** The series moves with the turn only when the edit is for the rest too, or brings a new pattern. */
function movedTurn(item: TurnItem, edit: TurnEdit, week: WorkingWeek): Turn {
  const { fields, repeat = item.turn.repeat, scope } = edit;
  const turn = { ...item.turn, repeat, usual: usualAfter(item, edit) };
  const newPattern = patternKey(repeat.pattern) !== patternKey(item.turn.repeat.pattern);
  if (!fields.dueAt || !(scope === 'rest' || newPattern)) return turn;
  const [day, time] = [dueDay(fields.dueAt), dueTime(fields.dueAt)];
  if (!newPattern && item.dueAt && day === dueDay(item.dueAt)) return { ...turn, time };
  return {
    ...turn,
    repeat: newPattern ? repeat : { ...repeat, pattern: patternOn(day, repeat.pattern, week) },
    day,
    time,
    edition: day < turn.day ? (turn.edition ?? 1) + 1 : turn.edition,
  };
}

/** A reminder that is removed goes from the whole series, unless the edit is for this turn only. */
export function editedTurn(item: TurnItem, edit: TurnEdit, week: WorkingWeek): Turn {
  const turn = movedTurn(item, edit, week);
  const { remindAt } = edit.fields;
  const isForTheRest = remindAt === null ? edit.scope !== 'one' : edit.scope === 'rest';
  return remindAt !== undefined && isForTheRest ? { ...turn, reminder: seriesReminder(remindAt, turn, week) } : turn;
}

/** The turn that saving a draft would give. */
export function turnOfDraft(
  { repeat, dueAt }: Timing,
  stored: Item | undefined,
  today: Day,
  week: WorkingWeek,
): Turn | null {
  if (!repeat) return null;
  if (!stored || !isTurn(stored)) return firstTurn('', { repeat, dueAt }, today, week).turn;
  return editedTurn(stored, { fields: dueAt === stored.dueAt ? {} : { dueAt }, repeat }, week);
}
