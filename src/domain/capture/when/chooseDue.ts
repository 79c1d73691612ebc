import { phraseBefore, startsAt } from '../grammar/phrases';
import { best } from '../grammar/terms';
import type { Span } from '../grammar/tokens';
import { clock, links } from '../vocabulary';
import { is } from '../words/named';
import { isPause } from '../words/wordClasses';
import { clauseUpTo, holds, looksBack, type Sentence } from './dated';
import { roleOf, ROLES, type Role } from './dateRoles';
import type { WhenPhrase } from './phrases';
import type { When } from './reading';
import { resolveWhen, type DueMoment } from './resolve';
import { timeOfPart } from './times';

interface ChosenDue {
  when: When;
  moment: DueMoment;
  /** The words that gave it. */
  phrases: Span[];
  /** The words that leave the title. */
  dropped: Span[];
  /** Dates that tell when the promise was made, or when it will not be kept. */
  asides: Span[];
}

interface Roled {
  phrase: WhenPhrase;
  role: Role;
}

const withLead = ({ phrase, role }: Roled): Span => ({
  first: ((role === 'ruledOut' || role === 'corrected') && phraseBefore(clock[role], phrase.first)) || phrase.first,
  next: phrase.next,
});

const touches = ({ next }: Span, { first }: Span): boolean =>
  next === first || (next.next === first && (isPause(next) || startsAt(links.conjunction, next)));

/** "Monday, no wait, Tuesday" and "Friday, not Thursday" are each one phrase. */
function withReplaced(chosen: Roled, replaced: Roled[]): Span {
  const span = withLead(chosen);
  const others = replaced.map(withLead);
  return {
    first: others.find((other) => touches(other, span))?.first ?? span.first,
    next: others.find((other) => touches(span, other))?.next ?? span.next,
  };
}

/** "A 2pm meeting" needs its time no more, but "the 7:30 flight" is named by it. */
const isEventsOwnTime = ({ first, next, value }: WhenPhrase): boolean =>
  !value.date && !is.possessive(next) && !is.the(first.previous);

/** The last of "tonight or tomorrow" or "Wednesday and Thursday" would be left hanging without the first. */
const isAlternative = ({ first, next }: Span): boolean => is.andOr(first.previous) && (isPause(next) || is.to(next));

const isOnALaterDay = ({ date, clock: time }: When, { situation }: Sentence): boolean =>
  date !== undefined && date.day > situation.today && time !== undefined && time.hour < 12;

/** Picks the due date among a sentence's dates and times, and joins a day and a time that stand apart. */
export function chooseDue(phrases: WhenPhrase[], sentence: Sentence): ChosenDue {
  const roled = phrases.map((phrase) => ({ phrase, role: roleOf(phrase, sentence) }));
  // In "I leave at 3 today, so I'll do it in the morning" the aside has its own time, and gives no day to the other.
  const hasOwnTime = roled.some(({ phrase, role }) => !phrase.value.date && ROLES[role] >= ROLES.due);
  const dated = best(roled, ({ phrase: { value }, role }) =>
    value.date && !(role === 'aside' && value.clock && hasOwnTime) ? ROLES[role] : 0,
  );
  const isTimed = Boolean(dated?.phrase.value.clock);
  const timed = best(roled, ({ phrase, role }) => {
    const isElsewhere = dated !== undefined && role === 'aside' && ROLES[dated.role] > ROLES.aside;
    return phrase.value.date || isTimed || isElsewhere ? 0 : ROLES[role];
  });
  // "By 5 for tomorrow's class" is today, but "tomorrow's class at 5" is not.
  const outranksDay =
    timed &&
    dated?.role === 'landmark' &&
    (timed.role === 'deadline' || timed.phrase.first.start < dated.phrase.first.start);
  const chosen = [outranksDay ? undefined : dated, timed].flatMap((item) => item ?? []);
  const said = { ...chosen[1]?.phrase.value, ...chosen[0]?.phrase.value };
  const wakes = isOnALaterDay(said, sentence) && chosen.some(({ phrase }) => holds(clauseUpTo(phrase), clock.waking));
  const when = wakes ? { partOfDay: timeOfPart('morning', sentence.situation), ...said } : said;
  const replaced = roled.filter(
    ({ phrase, role }) =>
      role === 'ruledOut' || isAlternative(phrase) || (dated?.role === 'corrected' && ROLES[role] >= ROLES.past),
  );
  const dropped = chosen
    .filter(({ phrase, role }) => role !== 'landmark' || isEventsOwnTime(phrase))
    .map((item) => withReplaced(item, replaced));
  const asides = roled
    .filter(({ role }) => role === 'made' || (role === 'ruledOut' && sentence.main?.value.goesOn))
    .map(withLead);
  const moment = resolveWhen(
    when,
    chosen.some(({ phrase }) => looksBack(phrase)),
    sentence.situation,
  );
  return { when, moment, phrases: chosen.map((item) => withReplaced(item, replaced)), dropped, asides };
}
