import type { Item } from '@/domain/records/types';
import type { Day } from '@/domain/time/days';
import { dueDay, type Due } from '@/domain/time/due';
import type { Wait } from '@/domain/today/waits';
import type { Words } from '../words';
import { dayInSentence, plainDue } from './dates';

/** "3 moved to tomorrow", or with several days "3 moved to tomorrow and later". `moved` is in ledger order. */
export function movedToText(words: Words, moved: readonly Item[], today: Day): string {
  const [first, last] = [moved[0]?.dueAt, moved.at(-1)?.dueAt];
  const count = words.t('today.moved', { count: moved.length });
  if (!first) return words.t('today.movedToNoDate', { moved: count });
  const oneDay = last && dueDay(last) === dueDay(first);
  return words.t(oneDay ? 'today.movedTo' : 'today.movedToAndLater', {
    moved: count,
    day: dayInSentence(words, dueDay(first), today),
  });
}

/** "Moved to Thu 7 Jan". */
export const wentToText = (words: Words, dueAt: Due | null, today: Day): string =>
  dueAt ? words.t('today.day.movedTo', { day: plainDue(words, dueAt, today) }) : words.t('today.day.undated');

export const waitText = ({ t }: Words, { days }: Wait): string =>
  days ? t('common.days', { count: days }) : t('today.sinceToday');
