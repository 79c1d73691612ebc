import type { FoundCue } from '../cues/cue';
import { phraseBefore, startsAt, type Phrases } from '../grammar/phrases';
import { covers, tokensOf, type Span, type Token } from '../grammar/tokens';
import type { Situation } from '../types';
import { calendar, clock, links } from '../vocabulary';
import { isBaNoun } from '../words/arabicVerbs';
import { isBaseVerb, isPastVerb } from '../words/englishVerbs';
import { is, looks } from '../words/named';
import { isContent, isEverydayWord, isPause } from '../words/wordClasses';
import type { WhenPhrase } from './phrases';

/** What a date or time does in its sentence, and how strongly that makes it the due date. */
export const ROLES = {
  /** "Monday, no wait, *Tuesday*" */
  corrected: 6,
  /** "*by Monday*" */
  deadline: 5,
  due: 4,
  /** "pay *2/3* Friday": a date in figures that no word leads into */
  bare: 3.5,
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
export type Role = keyof typeof ROLES;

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

/** "Should have sent", but not "should have it ready". */
const isMissedDuty = (word: Token): boolean => is.should(word) && is.have(word.next) && isPastVerb(word.next.next);

export const looksBack = (phrase: WhenPhrase): boolean =>
  holds(clauseUpTo(phrase), clock.overdue) || tokensOf(clauseUpTo(phrase)).some(isMissedDuty);

/** A phrase, with what every test of its role needs to know. */
interface Dated extends WhenPhrase, Sentence {
  isPast: boolean;
  isDeadline: boolean;
}

const hasLead = ({ first }: Span): boolean =>
  clock.lead(first).some((lead) => lead.next !== first) && !startsAt(calendar.dayWord, first);

/** "Was due Sunday", المفروض من امس. */
function isOverdue(date: Dated): boolean {
  const isOwedSince = date.isPast && is.from(date.first.previous) && holds(clauseUpTo(date), clock.owing);
  return (looksBack(date) || isOwedSince) && !is.possessive(date.next);
}

/** "Tomorrow's standup", "the Monday meeting". */
function describesNext({ first, next }: Dated): boolean {
  const isForADay = is.for(first) && startsAt(calendar.weekdays, next.previous) && !isBaseVerb(next);
  const isDefinite = isForADay || is.the(first) || is.the(first.next) || startsAt(links.determiner, first.previous);
  const isNoun = isEverydayWord(next.key) || is.occasion(next) || (is.the(first.previous) && isContent(next));
  return is.possessive(next) || (isDefinite && next.kind === 'latin' && isNoun);
}

/** "Notes from Sunday", "the photos we took yesterday", محضر اجتماع الأحد. */
function describesPrevious(date: Dated): boolean {
  const { previous } = date.first;
  const followsEvent = startsAt(clock.events, previous);
  // Inside a promise, a day gone by is often part of what is promised.
  const isHistory = date.isPast && date.main && !date.cues.some((cue) => cue.value.spoken && covers(cue, previous));
  if (isHistory && (isPastVerb(previous) || followsEvent || startsAt(clock.records, previous))) return true;
  // "The one I sent on Monday"
  const isRecalled = isPastVerb(previous) && is.pastSubject(previous.previous) && isContent(previous.previous.previous);
  if (isRecalled && !date.isDeadline && date.value.date?.earlier && !date.cues.some((cue) => covers(cue, previous)))
    return true;
  const isOfARecord = followsEvent && startsAt(clock.records, previous.previous);
  const followsLeadIn = date.main?.value.isRequest && covers(date.main, previous);
  return !hasLead(date) && !followsLeadIn && !date.value.clock && (isOfARecord || startsAt(clock.describes, previous));
}

/** The occasion is what the promise is for ("before Monday's class"), or is itself the promise ("my Monday class"). */
function isLandmark({ first, next, value, main, isPast, isDeadline }: Dated): boolean {
  const lead = startsAt(links.determiner, first.previous) ? first.previous : first;
  const isBeforeIt = phraseBefore(clock.deadline, lead) !== undefined;
  const isHead = main ? main.value.isRequest && main.next.start >= lead.start : isPause(lead.previous);
  const noun = is.possessive(next) ? next.next : next;
  const isOccasion = is.occasion(noun) || is.occasion(noun.next);
  return (
    !isPast && (isDeadline || isBeforeIt || is.occasionLead(first) || Boolean((isHead || value.clock) && isOccasion))
  );
}

/** Whether the phrase tells when the promise was made: surely, perhaps, or not. */
function madeRole({ first, next, value: { date }, isPast, isDeadline, cues, situation }: Dated): Role | undefined {
  const spoken = cues.find((cue) => cue.value.spoken);
  const canBePast = isPast || !date || date.earlier !== undefined || date.day === situation.today;
  if (!spoken || !canBePast || isDeadline || is.for(first)) return undefined;
  const precedes = first.start < spoken.first.start;
  const adjoins = first.start < spoken.next.start;
  if (!precedes && (adjoins || isPast) && (startsAt(links.complement, next) || isBaNoun(next.key))) return 'made';
  const hasAction = cues.some((cue) => cue.value.verb ?? is.to(cue.next.previous));
  if (isPast) return adjoins || !hasAction ? 'made' : undefined;
  return adjoins && spoken.next.kind !== 'edge' ? 'aside' : undefined;
}

/** "Last week" tells of the past, but "last Monday" may be when it was due. */
function pastRole(date: Dated): Role {
  const isPeriod =
    !holds(date, calendar.weekdays) && (holds(date, calendar.weeks) || holds(date, calendar.relativeMonths));
  return isPeriod && !date.isDeadline ? 'topic' : 'past';
}

/** The words before it would be left hanging: "move it to Friday", "spend the weekend", خبز لعشاء الليلة. */
function completesPhrase(date: Dated): boolean {
  const { previous } = date.first;
  const startsTitle = date.main?.next.start === previous.start;
  const isForEvent = looks.withLam(previous) && startsAt(clock.events, previous) && !startsTitle && !date.value.clock;
  return is.to(previous) || (!hasLead(date) && (isForEvent || is.spending(previous)));
}

/** "Ask Sam about Friday" has no due date, but "how about Friday" has. */
const isSubjectMatter = ({ first: { previous }, value, main, isDeadline }: Dated): boolean =>
  main !== undefined &&
  !covers(main, previous) &&
  startsAt(links.about, previous) &&
  !is.matter(previous) &&
  !isDeadline &&
  !value.clock;

/** The role that its clause gives it, if that clause is not the promise's own. */
function clauseRole(date: Dated): Role | undefined {
  const { first, main, cues } = date;
  const owner = cues.filter((cue) => cue.first.start < first.start).pop();
  const clause = { first: clauseUpTo(date, main?.first).first, next: first };
  const isBeforeMain = main !== undefined && first.start < main.first.start;
  if (isBeforeMain && holds(clause, links.negator)) return 'ruledOut';
  if (holds(clause, links.subordinator) || (isBeforeMain && clause.first !== first)) return 'aside';
  const isTheOtherSides =
    owner && main && owner.first.start > main.first.start && owner.value.direction !== main.value.direction;
  return isTheOtherSides || owner?.value.isRefusal ? 'aside' : undefined;
}

function dueRole(date: Dated): Role {
  const { first, value, isDeadline } = date;
  if (startsAt(clock.events, first) || (!isDeadline && startsAt(clock.events, first.previous))) return 'event';
  if (isDeadline) return 'deadline';
  const isInFigures = tokensOf(date).some(({ kind }) => kind === 'number');
  return isInFigures && !hasLead(date) && !value.clock && !holds(date, clock.within) ? 'bare' : 'due';
}

export function roleOf(phrase: WhenPhrase, sentence: Sentence): Role {
  const { today } = sentence.situation;
  const isPast = (phrase.value.date?.day ?? today) < today;
  const date = { ...phrase, ...sentence, isPast, isDeadline: holds(phrase, clock.deadline) };
  if (phraseBefore(clock.ruledOut, date.first)) return 'ruledOut';
  if (isOverdue(date)) return 'past';
  if (describesNext(date) || describesPrevious(date)) return isLandmark(date) ? 'landmark' : 'topic';
  const made = madeRole(date);
  if (made) return made;
  if (isPast) return pastRole(date);
  if (phraseBefore(clock.corrected, date.first)) return 'corrected';
  if (completesPhrase(date)) return 'landmark';
  return isSubjectMatter(date) ? 'topic' : (clauseRole(date) ?? dueRole(date));
}
