import type { FoundCue } from '../cues/cue';
import { phraseBefore, startsAt, type Phrases } from '../grammar/phrases';
import { covers, tokensOf, type Span, type Token } from '../grammar/tokens';
import type { Situation } from '../types';
import { calendar, clock, links } from '../vocabulary';
import { isBaNoun } from '../words/arabicVerbs';
import { isPastVerb } from '../words/englishVerbs';
import { isContent, isEverydayWord, isPause } from '../words/wordClasses';
import type { WhenPhrase } from './phrases';

/** What a date or time does in its sentence, and how strongly that makes it the due date. */
export const ROLES = {
  /** "Monday, no wait, *Tuesday*" */
  corrected: 6,
  /** "*by Monday*" */
  deadline: 5,
  due: 4,
  /** "*was due Sunday*" */
  past: 3,
  /** "book a table *for Friday*" */
  event: 2,
  /** "if he doesn't reply *by Monday*" */
  aside: 1.5,
  /** "*before tomorrow*'s standup". It stays in the title. */
  landmark: 1,
  /** "promised *yesterday* to" */
  made: 0,
  /** "can't do *Monday*" */
  ruledOut: 0,
  /** "the notes from *Monday*" */
  topic: 0,
};
type Role = keyof typeof ROLES;

export interface Sentence {
  cues: FoundCue[];
  main: FoundCue | undefined;
  situation: Situation;
}

const holds = (span: Span, list: Phrases<unknown>): boolean => tokensOf(span).some((token) => startsAt(list, token));

/** The words before a phrase and within it, back to the start of its clause or to `limit`. */
function clauseUpTo({ first, next }: Span, limit?: Token): Span {
  let start = first;
  while (!isPause(start.previous) && start.start !== limit?.start && !startsAt(links.conjunction, start))
    start = start.previous;
  return { first: start, next };
}

export const looksBack = (phrase: WhenPhrase): boolean => holds(clauseUpTo(phrase), clock.overdue);

/** "Tomorrow's standup", "the Monday meeting", "notes from Sunday", "the photos we took yesterday". */
function describesSomething({ first, next, value }: WhenPhrase, isHistory: boolean): boolean {
  const { previous } = first;
  const isBare = !clock.lead(first).some((lead) => lead.next !== first) || startsAt(calendar.dayWord, first);
  const isDefinite = first.key === 'the' || first.next.key === 'the' || startsAt(links.determiner, previous);
  const beforeNoun =
    isDefinite && next.kind === 'latin' && (isEverydayWord(next.key) || (previous.key === 'the' && isContent(next)));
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
function madeRole(
  { first, next, value }: WhenPhrase,
  isPast: boolean,
  { cues, situation }: Sentence,
): Role | undefined {
  const spoken = cues.find((cue) => cue.value.spoken);
  const canBePast =
    isPast || value.date?.earlier !== undefined || (value.date?.day ?? situation.today) === situation.today;
  if (!spoken || !canBePast) return undefined;
  const precedes = first.start < spoken.first.start;
  const adjoins = first.start < spoken.next.start;
  if (!precedes && (adjoins || isPast) && (startsAt(links.complement, next) || isBaNoun(next.key))) return 'made';
  if (isPast)
    return adjoins || !cues.some((cue) => cue.value.verb ?? cue.next.previous.key === 'to') ? 'made' : undefined;
  return adjoins && spoken.next.kind !== 'edge' ? 'aside' : undefined;
}

export function roleOf(phrase: WhenPhrase, sentence: Sentence): Role {
  const { first, next, value } = phrase;
  const { main, situation } = sentence;
  const isPast = (value.date?.day ?? situation.today) < situation.today;
  const isDeadline = holds(phrase, clock.deadline);
  if (phraseBefore(clock.ruledOut, first)) return 'ruledOut';
  if (
    (looksBack(phrase) || (isPast && first.previous.key === 'من' && holds(clauseUpTo(phrase), clock.owing))) &&
    next.key !== "'s"
  )
    return 'past';
  // Inside a promise, a day gone by is often part of what is promised.
  const followsSpeech = sentence.cues.some((cue) => cue.value.spoken && covers(cue, first.previous));
  const isHistory = isPast && main !== undefined && !followsSpeech;
  if (describesSomething(phrase, isHistory))
    return !isPast && (isDeadline || /^(for|at)$/.test(first.key)) ? 'landmark' : 'topic';
  const made = isDeadline || first.key === 'for' ? undefined : madeRole(phrase, isPast, sentence);
  if (made) return made;
  const isPeriod =
    !holds(phrase, calendar.weekdays) && (holds(phrase, calendar.weeks) || holds(phrase, calendar.relativeMonths));
  if (isPast) return isPeriod && !isDeadline ? 'topic' : 'past';
  if (phraseBefore(clock.corrected, first)) return 'corrected';
  if (first.previous.key === 'to') return 'landmark';
  // "Ask Sam about Friday" has no due date, but "how about Friday" has.
  if (main && startsAt(links.about, first.previous) && first.previous.key !== 'موضوع' && !isDeadline && !value.clock)
    return 'topic';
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
