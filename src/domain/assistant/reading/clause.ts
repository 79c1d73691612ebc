import type { Day } from '../../time/days';
import type { Question } from '../question';
import { asksYesOrNo } from './asking';
import { hasSoundDays, impliedDays, rangesOf } from './days';
import { filtersOf } from './filters';
import { ledgersOf } from './ledger';
import { hasAny, plays, type Part, type PartRole } from './parts';
import { topicOf } from './topic';

// prettier-ignore
const SAY_NOTHING: PartRole[] = [
  'what', 'who', 'when', 'request', 'command', 'whether', 'is', 'was', 'does', 'did', 'will', 'me', 'myself', 'anyone',
  'the', 'filler', 'and', 'or', 'to', 'for', 'from', 'onThem', 'forThem',
];
const PICKS = ['next', 'oldest', 'latest'] as const;

/** "How is it?" and "When is it due?" lean on something that was said before. */
function namesNothing(parts: Part[]): boolean {
  const idle: PartRole[] = hasAny(parts, 'when') ? [...SAY_NOTHING, 'due', 'fallsDue', 'has', 'must'] : SAY_NOTHING;
  return parts.every((part) => plays(part, ...idle));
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
  if (!filters || !topic || otherDirection || otherAction || namesNothing(parts) || hasAny(parts, 'why')) return null;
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
      isYesOrNo: asksYesOrNo(parts),
      only: PICKS.find((pick) => hasAny(parts, pick)) ?? null,
    },
    parts,
    periods.length > 0,
  );
  const dated = {
    ...undated,
    days: rangesOf(periods, parts, undated, today),
    exceptDays: rangesOf(exceptPeriods, parts, undated, today),
  };
  const question = dated.topic === 'open' ? { ...dated, days: impliedDays(parts, dated, today) } : dated;
  return hasSoundDays(parts, question, today) && canPick(question) && (!isUndone || topic === 'open') ? question : null;
}
