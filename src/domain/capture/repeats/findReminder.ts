import { clockTimeOf, HOUR, instantAt, MINUTE, type Instant } from '../../time/days';
import { closingTime } from '../../time/workingTime';
import type { Claim, Schedule } from '../claims';
import { startsAt, type Phrases } from '../grammar/phrases';
import { longest, maybe, oneOf, rule, scan, type Term } from '../grammar/terms';
import { chain, tokensOf, type Span, type Token } from '../grammar/tokens';
import type { Situation } from '../types';
import { clock, links, tone } from '../vocabulary';
import { findWhenPhrases } from '../when/phrases';
import type { When } from '../when/reading';
import { resolveWhen } from '../when/resolve';
import { timeOfPart } from '../when/times';
import { hasConjunction, isContent, isPause } from '../words/wordClasses';
import { findRepeat } from './findRepeat';
import { byLength, isUnderADay, length, shifted, type Length } from './lengths';
import { words } from './vocabulary';

/** What a reminder clause says: a moment, or how long before the due date. */
interface Reminder extends When {
  ahead?: Length;
}

const opening = rule`${words.remindMe} ${maybe(words.aboutIt)}`(() => true);

const ahead: Term<Reminder> = oneOf<Reminder>(
  rule`${length} ${words.earlier}`((value) => ({ ahead: value })),
  rule`${words.earlierBy} ${byLength}`((value) => ({ ahead: value })),
  rule`قبل ${length} (من (الموعد|الميعاد)|منها|منه)?`((value) => ({ ahead: value })),
  rule`on? ${words.theDayBefore}`((part, { situation }) => ({
    ahead: { count: 1, unit: 'day' },
    ...(part !== 'day' && { partOfDay: timeOfPart(part, situation) }),
  })),
  rule`${words.onTheDay}`(() => ({ ahead: { count: 0, unit: 'day' } })),
);

function momentOf(when: When, looksBack: boolean, situation: Situation): Instant {
  const { day, time } = resolveWhen(when, looksBack, situation);
  const moment = instantAt(day ?? situation.today, time ?? situation.week.workStart);
  // "Remind me today", said once work has begun.
  return !time && day === situation.today && moment <= situation.now
    ? instantAt(day, clockTimeOf(situation.now)) + HOUR
    : moment;
}

function instantOf(reminder: Reminder, { day, time }: Schedule, situation: Situation): Instant | null {
  const { ahead: span, ...when } = reminder;
  if (!day) return span ? null : momentOf(when, false, situation);
  const deadline = instantAt(day, time ?? closingTime(situation.week));
  if (span && isUnderADay(span)) return deadline - span.count * (span.unit === 'hour' ? HOUR : MINUTE);
  if (when.date && !span) return momentOf(when, false, situation);
  const onItsDay = momentOf(
    { ...when, date: { day: span ? shifted(day, span, -1) : day } },
    day > situation.today,
    situation,
  );
  // A time alone is on the due day, unless that would be too late.
  return span || !time || onItsDay <= deadline ? onItsDay : momentOf(when, false, situation);
}

const past = (list: Phrases<unknown>, at: Token): Token => longest(list(at))?.next ?? at;

/** "Send it Thursday, remind me Tuesday at 8pm". With no other date, the reminder's is also the due date. */
function closingClause(clause: Span, sentence: Span, situation: Situation): Claim[] {
  const relative = longest(ahead(clause.next, situation));
  const rest = { first: relative?.next ?? clause.next, next: sentence.next };
  const phrase = findWhenPhrases(rest, situation).find(({ first }) => first === rest.first);
  const next = past(words.thanks, past(words.aboutIt, phrase?.next ?? rest.first));
  if (!(relative ?? phrase) || !(isPause(next) || startsAt(tone.urgent, next))) return [];
  const reminder = { ...relative?.value, ...phrase?.value };
  const settle = (schedule: Schedule): Schedule => {
    const remindAt = instantOf(reminder, schedule, situation);
    return schedule.day
      ? { ...schedule, remindAt }
      : { ...schedule, ...resolveWhen(reminder, false, situation), remindAt };
  };
  const promise = chain(tokensOf({ first: sentence.first, next: clause.first }));
  const hasDue = findWhenPhrases(promise, situation).length > 0 || findRepeat(promise, situation).length > 0;
  // In "Sam will remind me tomorrow" the reminding is what is promised.
  const { first } = clause;
  const standsApart =
    isPause(first) || isPause(first.previous) || startsAt(links.conjunction, first) || hasConjunction(first);
  const isPast = (reminder.date?.day ?? situation.today) < situation.today;
  const isReminder = relative
    ? hasDue
    : !isPast && (standsApart || (hasDue && !startsAt(links.complement, first.previous)));
  const span =
    first.previous.key === '(' && next.key === ')' ? { first: first.previous, next: next.next } : { first, next };
  return isReminder ? [{ ...span, field: 'reminder', settle }] : [];
}

/** "Remind me Tuesday at 8pm to send it by Thursday". Without the deadline, Tuesday is the due date. */
function openingClause(clause: Span, sentence: Span, situation: Situation): Claim[] {
  const [said, ...later] = findWhenPhrases({ first: clause.next, next: sentence.next }, situation);
  const day = said?.value.date?.day ?? situation.today;
  const isDeadline = (phrase: Span): boolean => tokensOf(phrase).some((token) => startsAt(clock.deadline, token));
  if (
    said?.first !== clause.next ||
    !later.some((phrase) => (phrase.value.date?.day ?? '') > day && isDeadline(phrase))
  )
    return [];
  const remindAt = momentOf(said.value, false, situation);
  return [{ first: said.first, next: said.next, field: 'reminder', settle: (schedule) => ({ ...schedule, remindAt }) }];
}

export const mayOpenReminder = (at: Token): boolean => startsAt(words.remindMe, at);

/** The user's own reminder, apart from the deadline. */
export function findReminder(sentence: Span, situation: Situation): Claim[] {
  const clause = scan(opening, sentence, situation).at(-1);
  if (!clause) return [];
  const followsPromise = tokensOf({ first: sentence.first, next: clause.first }).some(isContent);
  return (followsPromise ? closingClause : openingClause)(clause, sentence, situation);
}
