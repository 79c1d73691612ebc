import type { Db } from '@/data/database/open';
import { chooseOpen, fits, narrowed } from '@/domain/assistant/choosing';
import { hullOf, type Answer, type Question } from '@/domain/assistant/question';
import { byId } from '@/domain/common/collections';
import { isLate } from '@/domain/ledger/sections';
import type { Item } from '@/domain/records/types';
import { findClosedThings, findHappened, type Ledgers } from './past';

/** A series has a closed turn for every month, and only the last few say how it stands. */
const MOST_CLOSED_BESIDE = 3;

function answerOf(question: Question, found: Item[], { open, today }: Ledgers): Answer {
  const items = narrowed(found, question, today);
  const stored = byId(items.some(({ turn }) => turn) ? open : []);
  const comingTurns = items.flatMap(({ id, turn, status }) => {
    const openTurn =
      turn && status === 'open' && !stored.has(id) && open.find((item) => item.turn?.seriesId === turn.seriesId);
    return openTurn ? [[id, openTurn.id] as const] : [];
  });
  const hidesLate = question.topic === 'open' && hullOf(question.days).first === today;
  const lateBefore = hidesLate ? open.filter((item) => isLate(item, today) && fits(item, question, today)).length : 0;
  return { question, items, comingTurns: Object.fromEntries(comingTurns), deleted: 0, isCut: false, lateBefore };
}

async function answerAsAsked(db: Db, state: Ledgers, question: Question): Promise<Answer | null> {
  const { open, today, settings } = state;
  if (question.topic === 'open') return answerOf(question, chooseOpen(open, question, today, settings), state);
  const happened = await findHappened(db, state, question);
  if (!happened) return null;
  const kept = happened.items.flatMap((item) => item ?? []);
  const fitting = kept.filter((item) => fits(item, question, today));
  // Nothing is known of a deleted promise, so it counts only where every promise would.
  const { direction, personIds, strangers, thing, traits } = question;
  const takesAll = !direction && !personIds.length && !strangers.length && !thing.length && !traits.length;
  const deleted = takesAll ? happened.items.length - kept.length : 0;
  return { ...answerOf(question, fitting, state), deleted, isCut: happened.isCut && question.only === null };
}

/** The named thing as it stands, in the ledger that was asked about or else in the other. Null if no title has it. */
async function findStanding(db: Db, state: Ledgers, asked: Question): Promise<Answer | null> {
  const closed = await findClosedThings(db, asked);
  for (const direction of [asked.direction, null]) {
    const question: Question = { ...asked, topic: 'standing', direction, days: [], exceptDays: [], traits: [] };
    const fitting = (items: readonly Item[]): Item[] => items.filter((item) => fits(item, question, state.today));
    const answer = answerOf(question, [...fitting(state.open), ...fitting(closed).slice(0, MOST_CLOSED_BESIDE)], state);
    if (answer.items.length) return answer;
  }
  return null;
}

/** Null when the question cannot be answered truly. A word that no title holds may not be a thing at all. */
export async function findAnswer(db: Db, state: Ledgers, question: Question): Promise<Answer | null> {
  const { thing, exceptThing, topic, days, traits, isAboutOne } = question;
  const leftOut = { ...question, thing: exceptThing, exceptThing: [], personIds: [], strangers: [], only: null };
  if (exceptThing.length && !(await findStanding(db, state, leftOut))) return null;
  const answer = topic === 'standing' ? null : await answerAsAsked(db, state, question);
  if (!thing.length || answer?.items.length) return answer;
  const standing = await findStanding(db, state, question);
  const asksForList = !isAboutOne && days.length + traits.length > 0;
  return standing && asksForList && standing.question.direction === question.direction ? answer : standing;
}
