import type { Day } from '../../time/days';
import type { Question } from '../question';
import { says } from '../vocabulary/words';
import { asksYesOrNo } from './asking';
import { hasSoundDays, impliedDays, rangesOf } from './days';
import { filtersOf } from './filters';
import { ledgersOf } from './ledger';
import { DUE, hasAny, hasTwoUnjoined, plays, type Part, type PartRole } from './parts';
import { topicOf } from './topic';

// prettier-ignore
const SAY_NOTHING: PartRole[] = [
  'what', 'who', 'when', 'request', 'command', 'whether', 'is', 'was', 'does', 'did', 'will', 'me', 'myself', 'anyone',
  'the', 'filler', 'and', 'or', 'to', 'for', 'from', 'onThem', 'forThem',
];
const PICKS = ['next', 'oldest', 'latest'] as const;

/** "Why?", "When is it due?", "What day is it today?", "Who is Sam?", "Who has nothing open?": no list answers these. */
function asksSomethingElse(parts: Part[]): boolean {
  const hasOnly = (...roles: PartRole[]): boolean => parts.every((part) => plays(part, ...roles));
  if (hasAny(parts, 'other') || hasTwoUnjoined(parts, 'person') || hasOnly(...SAY_NOTHING)) return true;
  if (hasAny(parts, 'when') && hasOnly(...SAY_NOTHING, ...DUE, 'has', 'must', 'period')) return true;
  if (hasAny(parts, 'who') && hasOnly('who', 'is', 'the', 'filler', 'person', 'period')) return true;
  return hasAny(parts, 'who', 'when', 'what') && parts.some(({ first }) => says.nothing(first));
}

/** With no days, what "slipped" is what is late, and what was "postponed" is what is open and has been. */
function withTopicAsTrait(question: Question, parts: Part[], hasDays: boolean): Question {
  const { topic, traits } = question;
  if (topic === 'slipped') return { ...question, traits: traits.filter(({ trait }) => trait !== 'late') };
  const trait = topic === 'postponed' && !hasDays ? 'postponed' : hasAny(parts, 'slipped') && 'late';
  return trait ? { ...question, topic: 'open', traits: [...traits, { trait, wanted: true }] } : question;
}

const canPick = ({ only, topic }: Question): boolean =>
  !only || (only === 'latest' ? topic === 'done' || topic === 'standing' : topic === 'open');

/** Reads one clause of a question. Null when any of its words is unaccounted for, or two are at odds. */
export function readClause(parts: Part[], today: Day): Question | null {
  const filters = filtersOf(parts);
  const topic = filters && topicOf(parts, filters, today);
  const [direction = null, otherDirection] = hasAny(parts, 'both') ? [] : ledgersOf(parts);
  const [action = null, otherAction] = parts.flatMap((part) => part.action ?? []);
  if (!filters || !topic || otherDirection || otherAction || asksSomethingElse(parts)) return null;
  // "Was Sam on time?" asks for a verdict.
  if (topic === 'open' && hasAny(parts, 'was') && hasAny(parts, 'onTime')) return null;

  const { periods, exceptPeriods, isUndone, ...chosen } = filters;
  const undated = withTopicAsTrait(
    {
      ...chosen,
      ...(chosen.thing.length || !action ? { action } : { thing: [action], action: null }),
      topic,
      direction,
      days: [],
      exceptDays: [],
      isAboutOne: asksYesOrNo(parts) || hasAny(parts, 'when'),
      only: PICKS.find((pick) => hasAny(parts, pick)) ?? null,
    },
    parts,
    periods.length > 0,
  );
  const dated = {
    ...undated,
    days: rangesOf(periods, parts, undated),
    exceptDays: rangesOf(exceptPeriods, parts, undated),
  };
  const question = dated.topic === 'open' ? { ...dated, days: impliedDays(parts, dated, today) } : dated;
  return hasSoundDays(parts, question, today) && canPick(question) && (!isUndone || topic === 'open') ? question : null;
}
