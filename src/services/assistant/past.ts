import type { Db } from '@/data/database/open';
import { findClosed } from '@/data/ledger/closed';
import { closedAt, findHistory } from '@/data/ledger/history';
import { findChangesSince, findClosedSince, findDueAround } from '@/data/ledger/pastDays';
import { findRecords } from '@/data/records/storage';
import { isDueOnItsDays, isOnItsDays } from '@/domain/assistant/choosing';
import { hullOf, type Question } from '@/domain/assistant/question';
import { byId } from '@/domain/common/collections';
import { lastDayOfWeek } from '@/domain/history/review';
import { inLedgerOrder } from '@/domain/ledger/sections';
import type { Item } from '@/domain/records/types';
import { addDays, dayOf, daysBetween, type Day } from '@/domain/time/days';
import { startOfWeek } from '@/domain/time/workingTime';
import type { CoreState } from '../core/types';
import { findDays, findWeekReview } from '../history/pastDays';

export type Ledgers = Pick<CoreState, 'open' | 'people' | 'settings' | 'locale' | 'today'>;

type Days = Record<'first' | 'last', Day>;

/** A null was deleted since. */
type Entries = (Item | null)[];

/** What happened on a question's days, before its other filters. */
interface Happened {
  items: Entries;
  isCut: boolean;
}

// So that no answer takes longer as history grows.
const MOST_CLOSED = 500;
const MOST_DAYS_BACK = 100;

/** Closed promises whose titles may hold the question's thing, the latest first. */
export function findClosedThings(db: Db, { thing }: Question): Promise<Item[]> {
  return findHistory(db, { terms: thing.map(({ stem }) => ({ text: stem, personIds: [] })), limit: MOST_CLOSED });
}

async function findClosings(db: Db, question: Question): Promise<Happened> {
  const { topic, direction, personIds, strangers, days, thing } = question;
  const people = strangers.length ? [] : personIds;
  const closed = thing.length
    ? await findClosedThings(db, question)
    : await findClosed(db, { ...hullOf(days), direction, personIds: people, limit: MOST_CLOSED });
  const items = closed.filter((item) => item.status === topic && isOnItsDays(dayOf(closedAt(item)), question));
  return { items, isCut: closed.length === MOST_CLOSED };
}

/** A whole week is as the Weekly Review has it. */
async function findSlipped(db: Db, state: Ledgers, question: Question, { first, last }: Days): Promise<Entries> {
  const isWeek = first === startOfWeek(first, state.settings) && last === lastDayOfWeek(first);
  if (isWeek && question.days.length === 1 && !question.exceptDays.length)
    return (await findWeekReview(db, state, first)).slipped.map(({ item }) => item);
  const count = Math.min(daysBetween(first, last) + 1, daysBetween(first, state.today));
  const days = count > 0 ? await findDays(db, first, count) : [];
  const missed = days.flatMap(({ day, missed }) => (isOnItsDays(day, question) ? missed : []));
  return Array.from(byId(missed).values(), ({ item }) => item);
}

async function findBetween(db: Db, state: Ledgers, question: Question, { first, last }: Days): Promise<Entries> {
  switch (question.topic) {
    case 'slipped':
      return findSlipped(db, state, question, { first, last });
    case 'postponed': {
      const moves = (await findChangesSince(db, first)).filter(
        ({ postponed, at }) => postponed && isOnItsDays(dayOf(at), question),
      );
      return inLedgerOrder(await findRecords(db, 'item', [...new Set(moves.map(({ itemId }) => itemId))]));
    }
    case 'added':
      return [...state.open, ...(await findClosedSince(db, first))].filter(({ createdAt }) =>
        isOnItsDays(dayOf(createdAt), question),
      );
    default:
      return inLedgerOrder(await findDueAround(db, first, last)).filter(
        (item) => item.status !== 'cancelled' && isDueOnItsDays(item, question),
      );
  }
}

/** Null when the days reach too far back to be read at once. */
export async function findHappened(db: Db, state: Ledgers, question: Question): Promise<Happened | null> {
  if (question.topic === 'done' || question.topic === 'cancelled') return findClosings(db, question);
  const { first, last } = hullOf(question.days);
  if (!first || first < addDays(state.today, -MOST_DAYS_BACK)) return null;
  return { items: await findBetween(db, state, question, { first, last: last ?? state.today }), isCut: false };
}
