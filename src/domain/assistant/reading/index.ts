import type { Situation } from '../../capture/types';
import { isSame } from '../../common/values';
import type { Day } from '../../time/days';
import type { Question } from '../question';
import { asks, withoutCourtesies, type Asks } from './asking';
import { readClause } from './clause';
import { beforeToday } from './days';
import { ledgersOf } from './ledger';
import { hasAny, partsOf, plays, type Part, type PartRole } from './parts';
import { tokensAsMeant } from './spelling';
import { withVerbs } from './verbs';

export interface Reading {
  asks: Asks;
  /** Null when a word that could change the answer is not understood. */
  question: Question | null;
}

const LONGEST_QUESTION = 200;
const ASKING: PartRole[] = ['what', 'who', 'when', 'any'];
const NARROWING: PartRole[] = ['person', 'period', 'word', 'late', 'high', 'low', 'undated', 'repeating', 'slipped'];

/** Where "and" or "or" starts a second question, rather than joining two names or two days. */
function secondClauseAt(parts: Part[]): number {
  return parts.findIndex((part, at) => {
    const [before, after] = [parts.slice(0, at), parts.slice(at + 1)];
    if (plays(part, 'what', 'who') && ['?', '.'].includes(part.first.previous.key)) return hasAny(before, ...ASKING);
    if (!plays(part, 'and', 'or') || !at) return false;
    if (plays(after[0], ...ASKING)) return hasAny(before, ...ASKING, ...NARROWING) || ledgersOf(before).length > 0;
    const [last, next] = [
      before.filter((each) => plays(each, ...NARROWING)).pop(),
      after.find((each) => plays(each, ...NARROWING)),
    ];
    if (last && next && last.role === next.role)
      return last.role === 'word' && !hasAny(after.slice(0, 1), 'word') ? true : ledgersOf(parts).length > 1;
    const joinsLateToDays = [last, next].every((each) => plays(each, 'late', 'period'));
    return joinsLateToDays || ledgersOf(parts).length > 1 || (part.role === 'or' && !!last && !!next);
  });
}

/** Lateness as days, so that it can be joined to other days. */
const withLateAsDays = (question: Question, today: Day): Question =>
  !question.days.length && isSame(question.traits, [{ trait: 'late', wanted: true }])
    ? { ...question, traits: [], days: [beforeToday(today)] }
    : question;

/** Two clauses have one answer if they differ only in their days, their people or their ledger. */
function joined(one: Question, other: Question, sharesSubject: boolean): Question | null {
  const inherits = sharesSubject || isSame(one.days, other.days);
  const personIds =
    inherits && !(one.personIds.length && other.personIds.length) ? [...one.personIds, ...other.personIds] : null;
  const direction =
    sharesSubject && !(one.direction && other.direction) ? { direction: one.direction ?? other.direction } : {};
  const [a, b] = [one, other].map((each): Question => ({
    ...each,
    ...direction,
    personIds: personIds ?? each.personIds,
    isYesOrNo: false,
  })) as [Question, Question];
  const differOnlyIn = (key: keyof Question): boolean => isSame({ ...a, [key]: null }, { ...b, [key]: null });
  if (differOnlyIn('direction')) return { ...a, direction: a.direction === b.direction ? a.direction : null };
  if (differOnlyIn('days') && a.days.length && b.days.length) return { ...a, days: [...a.days, ...b.days] };
  if (differOnlyIn('personIds') && a.personIds.length && b.personIds.length)
    return { ...a, personIds: [...a.personIds, ...b.personIds] };
  return null;
}

function questionOf(parts: Part[], today: Day): Question | null {
  const at = secondClauseAt(parts);
  if (at < 0) return readClause(parts, today);
  const rest = withoutCourtesies(parts.slice(at + Number(plays(parts[at], 'or'))));
  const [one, other] = [readClause(parts.slice(0, at), today), questionOf(rest, today)];
  return (
    one &&
    other &&
    joined(withLateAsDays(one, today), withLateAsDays(other, today), !plays(rest[0], ...ASKING) || hasAny(rest, 'him'))
  );
}

/** Reads a text as a question about the ledgers. */
export function readQuestion(text: string, situation: Situation): Reading {
  // A list, a chat or an e-mail may hold questions, but they were not put to the assistant.
  if (text.length > LONGEST_QUESTION || text.trim().includes('\n')) return { asks: 'no', question: null };
  const parts = withVerbs(partsOf(tokensAsMeant(text, situation.people), situation));
  const asked = asks(parts, text);
  const lacksName = hasAny(parts, 'him') && !hasAny(parts, 'person', 'word');
  const meant = withoutCourtesies(parts);
  // "Isn't anything late?" denies nothing.
  const question =
    asked === 'no' || lacksName
      ? null
      : questionOf(plays(meant[0], 'not') && asked === 'surely' ? meant.slice(1) : meant, situation.today);
  return { asks: asked, question };
}
