import { phraseBefore, startsAt } from '../grammar/phrases';
import { covers, tokensOf } from '../grammar/tokens';
import { calendar, clock, links } from '../vocabulary';
import { isBaNoun } from '../words/arabicVerbs';
import { is } from '../words/named';
import { clauseUpTo, hasLead, holds, looksBack, type Dated, type Sentence } from './dated';
import { completesPhrase, describesNext, describesPrevious, isLandmark } from './describing';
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

/** "Was due Sunday", المفروض من امس. */
function isOverdue(date: Dated): boolean {
  const isOwedSince = date.isPast && is.from(date.first.previous) && holds(clauseUpTo(date), clock.owing);
  return (looksBack(date) || isOwedSince) && !is.possessive(date.next);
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
