import type { Claim } from '../claims';
import { phraseBefore, phrases } from '../grammar/phrases';
import { best, longest, scan, type Found } from '../grammar/terms';
import { chain, tokensOf, type Span, type Token } from '../grammar/tokens';
import type { Situation } from '../types';
import { clock } from '../vocabulary';
import { findWhenPhrases } from '../when/phrases';
import type { When } from '../when/reading';
import { time, timeOfPart } from '../when/times';
import { bounds, type Bounds } from './bounds';
import { shifted } from './lengths';
import { exception, rhythm, withoutWeekdays } from './rhythms';
import { withRepeat } from './schedule';
import { words } from './vocabulary';

const THEN = phrases('then|ثم|وبعدين|وبعدها');
const LINKS_TIME = phrases('for|on|من|في');

function isOnlyATime(span: Span, situation: Situation): boolean {
  const between = chain(tokensOf(span).filter(({ key }) => key !== ','));
  const [phrase] = findWhenPhrases(between, situation);
  return (
    between.first === between.next ||
    (phrase?.first === between.first && phrase.next === between.next && !phrase.value.date)
  );
}

/** The phrases that say when the series starts and stops. */
function findBounds(sentence: Span, repeat: Span, situation: Situation): Found<Bounds>[] {
  const before = scan(bounds, { first: sentence.first, next: repeat.first }, situation).filter(
    ({ first, next }) => first === sentence.first && next.start <= repeat.first.start,
  );
  const found = before.filter(
    ({ value, next }) =>
      value.count === undefined &&
      (!value.mustAdjoin || (value.from && isOnlyATime({ first: next, next: repeat.first }, situation))),
  );
  let reached = repeat.next;
  for (const each of scan(bounds, { first: repeat.next, next: sentence.next }, situation)) {
    if (each.value.mustAdjoin && !isOnlyATime({ first: reached, next: each.first }, situation)) continue;
    found.push(each);
    reached = each.next;
  }
  return found;
}

/** "Night" in "every Monday night" and the "10" of "every Monday 10" are times only beside the day. */
function timeAfter(next: Token, situation: Situation): { when: When; next: Token } {
  const match = longest(time(next, situation));
  const leans =
    match && !match.value.date && (match.value.leansOn ? match.value.leansOn !== 'next' : !match.value.clock);
  return leans ? { when: match.value, next: match.next } : { when: {}, next };
}

/** صباح كل أحد. */
function timeBefore(first: Token, situation: Situation): { when: When; first: Token } {
  const start = first.kind === 'arabic' ? phraseBefore(clock.partsBeforeDay, first) : undefined;
  const part = start && longest(clock.partsBeforeDay(start))?.value;
  return start && part ? { when: { partOfDay: timeOfPart(part, situation) }, first: start } : { when: {}, first };
}

/** The phrase that best says how often, with those that bound it. */
export function findRepeat(sentence: Span, situation: Situation): Claim[] {
  const found = best(scan(rhythm, sentence, situation), ({ value }) => (value.days ? 2 : 1));
  if (!found) return [];
  const before = timeBefore(found.first, situation);
  const after = timeAfter(found.next, situation);
  // At the very start, "remind me" is the promise's own lead-in.
  const leadIn = phraseBefore(words.lead, before.first);
  const lead = leadIn && leadIn !== sentence.first ? leadIn : (phraseBefore(LINKS_TIME, before.first) ?? before.first);
  const span = { first: lead, next: after.next };
  const { kind, every, part } = found.value;
  // In "every Monday book the hall for 2 days" it is the booking that lasts.
  const second = shifted(situation.today, { count: every, unit: kind });
  const limits = findBounds(sentence, span, situation).filter(
    ({ value: { lasts } }) => !lasts || shifted(situation.today, lasts) > second,
  );
  // "Daily at 9 except weekends"
  const [except] =
    kind === 'day' && every === 1 ? scan(exception, { first: span.next, next: sentence.next }, situation) : [];
  const reading = {
    rhythm: (except && withoutWeekdays(found.value, except.value, situation)) || found.value,
    bounds: limits.reduce<Bounds>((all, { value }) => ({ ...all, ...value }), {}),
    when: { ...before.when, ...(part && { partOfDay: timeOfPart(part, situation) }), ...after.when },
    followsDue: phraseBefore(THEN, before.first) !== undefined,
  };
  return [
    { ...span, field: 'repeat', settle: (schedule, due) => withRepeat(schedule, due, reading, situation) },
    ...[...limits, ...(except ? [except] : [])].map(({ first, next }): Claim => ({ first, next, field: 'repeat' })),
  ];
}
