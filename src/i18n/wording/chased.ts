import type { Direction, FollowUp } from '@/domain/records/types';
import { dayOf, daysBetween, weekdayOf, type Day } from '@/domain/time/days';
import type { Words } from '../words';
import { dayInSentence } from './dates';

/** For a row: "Chased today", "Chased Wed" or "Chased 3 Jan". */
export function chasedText(words: Words, direction: Direction, { at }: FollowUp, today: Day): string {
  const ago = daysBetween(dayOf(at), today);
  const day =
    ago > 1 && ago < 7 ? words.weekday(weekdayOf(dayOf(at)), 'short') : dayInSentence(words, dayOf(at), today);
  return words.t(`followUp.chased.${direction}`, { day });
}
