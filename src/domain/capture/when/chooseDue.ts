import type { FoundCue } from '../cues/cue';
import { phraseBefore, startsAt, type Phrases } from '../grammar/phrases';
import { best } from '../grammar/terms';
import { tokensOf, type Span, type Token } from '../grammar/tokens';
import type { Setting } from '../types';
import { calendar, clock, links } from '../vocabulary';
import { isBaNoun } from '../words/arabicVerbs';
import { isPastVerb } from '../words/englishVerbs';
import { isEverydayWord, isPause } from '../words/wordClasses';
import type { WhenPhrase } from './phrases';
import { resolveWhen, type DueMoment } from './resolve';

/** What a date or time does in its sentence, and how strongly that makes it the due date. */
const ROLES = {
  corrected: 6,
  deadline: 5,
  due: 4,
  past: 3,
  event: 2,
  aside: 1.5,
  landmark: 1,
  made: 0,
  ruledOut: 0,
  topic: 0,
};
type Role = keyof typeof ROLES;

interface Sentence {
  cues: FoundCue[];
  main: FoundCue | undefined;
  setting: Setting;
}

const holds = (span: Span, list: Phrases<unknown>): boolean => tokensOf(span).some((token) => startsAt(list, token));

/** The words before a phrase and within it, back to the start of its clause or to `limit`. */
function clauseUpTo({ first, next }: Span, limit?: Token): Span {
  let start = first;
  while (!isPause(start.previous) && start.start !== limit?.start && !startsAt(links.conjunction, start))
    start = start.previous;
  return { first: start, next };
}

const looksBack = (phrase: WhenPhrase): boolean => holds(clauseUpTo(phrase), clock.overdue);

/** "Tomorrow's standup", "the Monday meeting", "notes from Sunday", "the photos we took yesterday". */
function describesSomething({ first, next, value }: WhenPhrase, isHistory: boolean): boolean {
  const { previous } = first;
  const isBare = !clock.lead(first).some((lead) => lead.next !== first) || startsAt(calendar.dayWord, first);
  const beforeNoun =
    next.kind === 'latin' && isEverydayWord(next.key) && (first.key === 'the' || first.next.key === 'the');
  const ofARecord = startsAt(clock.records, previous.previous) && startsAt(clock.events, previous);
  const ofThePast =
    isHistory && (isPastVerb(previous) || startsAt(clock.events, previous) || startsAt(clock.records, previous));
  return (
    next.key === "'s" ||
    beforeNoun ||
    ofThePast ||
    (isBare && !value.clock && (ofARecord || startsAt(clock.describes, previous)))
  );
}

/** Whether the phrase tells when the promise was made: surely, perhaps, or not. */
function madeRole({ first, next, value }: WhenPhrase, isPast: boolean, { cues, setting }: Sentence): Role | undefined {
  const spoken = cues.find((cue) => cue.value.spoken);
  const canBePast = isPast || value.date?.earlier !== undefined || (value.date?.day ?? setting.today) === setting.today;
  if (!spoken || !canBePast) return undefined;
  const precedes = first.start < spoken.first.start;
  const adjoins = first.start < spoken.next.start;
  if (!precedes && (adjoins || isPast) && (startsAt(links.complement, next) || isBaNoun(next.key))) return 'made';
  if (isPast)
    return adjoins || !cues.some((cue) => cue.value.verb ?? cue.next.previous.key === 'to') ? 'made' : undefined;
  return adjoins && spoken.next.kind !== 'edge' ? 'aside' : undefined;
}

function roleOf(phrase: WhenPhrase, sentence: Sentence): Role {
  const { first, next, value } = phrase;
  const { main, setting } = sentence;
  const isPast = (value.date?.day ?? setting.today) < setting.today;
  const isDeadline = holds(phrase, clock.deadline);
  if (phraseBefore(clock.ruledOut, first)) return 'ruledOut';
  if (
    (looksBack(phrase) || (isPast && first.previous.key === 'من' && holds(clauseUpTo(phrase), clock.owing))) &&
    next.key !== "'s"
  )
    return 'past';
  // Inside a promise, a day gone by is often part of what is promised.
  const isHistory = isPast && main !== undefined;
  if (describesSomething(phrase, isHistory))
    return !isPast && (isDeadline || /^(for|at)$/.test(first.key)) ? 'landmark' : 'topic';
  const made = isDeadline ? undefined : madeRole(phrase, isPast, sentence);
  if (made) return made;
  const isPeriod =
    !holds(phrase, calendar.weekdays) && (holds(phrase, calendar.weeks) || holds(phrase, calendar.relativeMonths));
  if (isPast) return isPeriod && !isDeadline ? 'topic' : 'past';
  if (phraseBefore(clock.corrected, first)) return 'corrected';
  const clause = { first: clauseUpTo(phrase, main?.first).first, next: first };
  const isBeforeMain = main !== undefined && first.start < main.first.start;
  if (isBeforeMain && holds(clause, links.negator)) return 'ruledOut';
  if (holds(clause, links.subordinator) || (isBeforeMain && clause.first !== first)) return 'aside';
  if (startsAt(clock.events, first) || (!isDeadline && startsAt(clock.events, first.previous))) return 'event';
  const owner = sentence.cues.filter((cue) => cue.first.start < first.start).pop();
  if (owner && main && owner.first.start > main.first.start && owner.value.direction !== main.value.direction)
    return 'aside';
  return isDeadline ? 'deadline' : 'due';
}

export interface ChosenDue extends DueMoment {
  /** The words that leave the title. */
  spans: Span[];
}

/** Picks the due date among a sentence's dates and times, and joins a day and a time that stand apart. */
export function chooseDue(phrases: WhenPhrase[], sentence: Sentence): ChosenDue {
  const roled = phrases.map((phrase) => ({ phrase, role: roleOf(phrase, sentence) }));
  const dated = best(roled, ({ phrase, role }) => (phrase.value.date ? ROLES[role] : 0));
  const isTimed = Boolean(dated?.phrase.value.clock);
  const timed = best(roled, ({ phrase, role }) => {
    const isElsewhere = dated !== undefined && ROLES[role] <= ROLES.aside && ROLES[dated.role] > ROLES.aside;
    return phrase.value.date || isTimed || isElsewhere ? 0 : ROLES[role];
  });
  const outranksDay = timed && dated && dated.role === 'landmark';
  const chosen = [outranksDay ? undefined : dated, timed].flatMap((item) => item ?? []);
  const when = { ...chosen[1]?.phrase.value, ...chosen[0]?.phrase.value };
  const spans = roled.flatMap((item) => {
    const { phrase, role } = item;
    if (role === 'ruledOut' || role === 'corrected') {
      return { first: phraseBefore(clock[role], phrase.first) ?? phrase.first, next: phrase.next };
    }
    const isReplaced = dated?.role === 'corrected' && ROLES[role] >= ROLES.past;
    return role === 'made' || isReplaced || (chosen.includes(item) && role !== 'landmark') ? phrase : [];
  });
  return {
    ...resolveWhen(
      when,
      chosen.some(({ phrase }) => looksBack(phrase)),
      sentence.setting,
    ),
    spans,
  };
}
