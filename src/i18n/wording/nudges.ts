import { clockTimeOf, dayOf, type Day, type Instant } from '@/domain/time/days';
import { hasTime, type Due } from '@/domain/time/due';
import type { Words } from '../words';
import { dayInSentence } from './dates';

/** "tomorrow at 15:00". */
export const momentInSentence = (words: Words, instant: Instant, today: Day): string =>
  words.t('nudges.dayAndTime', {
    day: dayInSentence(words, dayOf(instant), today),
    time: words.time(clockTimeOf(instant)),
  });

export const dueInSentence = (words: Words, due: Due, today: Day): string =>
  hasTime(due) ? momentInSentence(words, Date.parse(due), today) : dayInSentence(words, due, today);
