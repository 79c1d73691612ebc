import type { Happening } from '@/domain/followUp/timeline';
import type { Direction, FollowUp } from '@/domain/records/types';
import { dayOf, daysBetween, weekdayOf, type Day, type Instant } from '@/domain/time/days';
import type { Words } from '../words';
import { dayInSentence } from './dates';
import { postponementText } from './item';
import { separator } from './punctuation';

/** "today", "Wed" or "3 Jan". */
function pastDay(words: Words, at: Instant, today: Day): string {
  const day = dayOf(at);
  const ago = daysBetween(day, today);
  return ago > 1 && ago < 7 ? words.weekday(weekdayOf(day), 'short') : dayInSentence(words, day, today);
}

/** For a row: "Chased Wed", or "Chased Wed, no answer". */
export const chasedText = (words: Words, direction: Direction, followUp: FollowUp, today: Day): string =>
  words.t(`followUp.chased.${followUp.noAnswerAt !== null ? 'unanswered' : direction}`, {
    day: pastDay(words, followUp.at, today),
  });

export const answerQuestion = (words: Words, { at, noAnswerAt }: FollowUp, today: Day): string =>
  words.t(noAnswerAt === null ? 'followUp.answer.question' : 'followUp.answer.questionAgain', {
    day: pastDay(words, at, today),
  });

export function happeningText(words: Words, happening: Happening, direction: Direction, today: Day): string {
  const { t } = words;
  if (happening.kind === 'moved') return postponementText(words, happening.move, today);
  if (!('followUp' in happening)) return t(`followUp.timeline.${happening.kind}`);
  const { tone, channel } = happening.followUp;
  const isChase = happening.kind === 'followedUp' && direction === 'owed_to_me';
  const act = t(isChase ? 'followUp.timeline.chased' : 'followUp.timeline.wrote');
  return [act, t(`followUp.tones.${tone}`), t(`followUp.channels.${channel}`)].join(separator(words));
}
