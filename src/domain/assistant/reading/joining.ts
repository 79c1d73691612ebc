import { isSame } from '../../common/values';
import type { Day } from '../../time/days';
import type { Question } from '../question';
import { readClause } from './clause';
import { beforeToday } from './days';
import { ledgersOf } from './ledger';
import { ASKING, hasAny, plays, withoutCourtesies, type Part, type PartRole } from './parts';

const NARROWING: PartRole[] = ['person', 'period', 'word', 'late', 'high', 'low', 'undated', 'repeating', 'slipped'];
const SENTENCE_ENDS = ['?', '.'];

const narrows = (part: Part): boolean => plays(part, ...NARROWING);

/** Whether a second question starts here. "And" may only join two names, two days or two conditions. */
function startsClause(part: Part, at: number, parts: Part[]): boolean {
  const [earlier, later] = [parts.slice(0, at), parts.slice(at + 1)];
  if (plays(part, 'what', 'who') && SENTENCE_ENDS.includes(part.first.previous.key)) return hasAny(earlier, ...ASKING);
  if (!at || !plays(part, 'and', 'or')) return false;
  if (plays(later[0], ...ASKING) || ledgersOf(parts).length > 1) return true;
  const [last, next] = [earlier.filter(narrows).pop(), later.find(narrows)];
  if (!last || !next) return part.role === 'or';
  if (last.role === next.role) return false;
  // "Late and due today" means either.
  return part.role === 'or' || (!hasAny(later, 'not') && [last, next].every((each) => plays(each, 'late', 'period')));
}

/** Lateness as days, so that it can be joined to other days. */
const withLateAsDays = (question: Question, today: Day): Question =>
  !question.days.length && isSame(question.traits, [{ trait: 'late', wanted: true }])
    ? { ...question, traits: [], days: [beforeToday(today)] }
    : question;

/** In "What do I owe Sam, and what does he owe me?" the one name holds for both. */
function sharing(own: Question, other: Question, goesOn: boolean): Question {
  const sharesPeople = !own.personIds.length && (goesOn || isSame(own.days, other.days));
  return {
    ...own,
    personIds: sharesPeople ? other.personIds : own.personIds,
    direction: own.direction ?? (goesOn ? other.direction : null),
    isAboutOne: false,
  };
}

/** Two clauses have one answer if they differ only in their ledger, their days or their people. */
function joined(a: Question, b: Question): Question | null {
  const differOnlyIn = (key: keyof Question): boolean => isSame({ ...a, [key]: null }, { ...b, [key]: null });
  if (differOnlyIn('direction')) return { ...a, direction: a.direction === b.direction ? a.direction : null };
  if (differOnlyIn('days') && a.days.length && b.days.length) return { ...a, days: [...a.days, ...b.days] };
  return differOnlyIn('personIds') ? { ...a, personIds: [...a.personIds, ...b.personIds] } : null;
}

export function readClauses(parts: Part[], today: Day): Question | null {
  const at = parts.findIndex(startsClause);
  if (at < 0) return readClause(parts, today);
  const rest = withoutCourtesies(parts.slice(at + Number(plays(parts[at], 'or'))));
  const [first, second] = [readClause(parts.slice(0, at), today), readClauses(rest, today)];
  if (!first || !second) return null;
  const [a, b] = [withLateAsDays(first, today), withLateAsDays(second, today)];
  const goesOn = !plays(rest[0], ...ASKING) || hasAny(rest, 'him');
  return joined(sharing(a, b, goesOn), sharing(b, a, goesOn));
}
