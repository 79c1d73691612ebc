import { daysBetween, type Day } from '@/domain/time/days';
import { dueDay, dueTime, type Due } from '@/domain/time/due';
import type { DraftFault } from '@/domain/ledger/itemDraft';
import { LIMITS } from '@/domain/records/limits';
import type { Direction, Postponement } from '@/domain/records/types';
import type { Words } from '../words';
import { plainDue, shortDay } from './dates';
import { separator } from './punctuation';

/** "To Dana" or "From Ahmed"; with no person, the ledger's name. */
export const partyText = (words: Words, direction: Direction, name: string | undefined): string =>
  name ? words.t(`item.party.${direction}`, { name: words.quote(name) }) : words.t(`item.direction.${direction}`);

/** The person's name, unless the title already says it. */
export const nameBeside = (title: string, name: string | undefined): string | undefined =>
  name && !title.includes(name) ? name : undefined;

/** For a row: "2 days late", "15:00" or "Tomorrow · 15:00". Empty for no date, or for today with no time. */
export function rowDueText(words: Words, due: Due | null, today: Day): string {
  if (!due) return '';
  const day = dueDay(due);
  if (day < today) return words.t('item.late', { count: daysBetween(day, today) });
  const time = dueTime(due);
  return [day !== today && shortDay(words, day, today), time && words.time(time)]
    .filter(Boolean)
    .join(separator(words));
}

export const movedText = (words: Words, count: number): string =>
  count === 2 ? words.t('item.movedTwice') : words.t('item.moved', { count });

/** "From Tue 5 Jan to Thu 7 Jan". */
export function postponementText(words: Words, { fromDueAt, toDueAt }: Postponement, today: Day): string {
  const to = plainDue(words, toDueAt, today);
  return fromDueAt
    ? words.t('item.detail.move', { from: plainDue(words, fromDueAt, today), to })
    : words.t('item.detail.firstMove', { to });
}

export const draftFaultText = (words: Words, fault: DraftFault): string =>
  words.t(`capture.fault.${fault}`, {
    title: LIMITS.titleLength,
    name: LIMITS.nameLength,
    note: LIMITS.capturedTextLength,
  });
