import { and, asc, desc, eq, gte, lt, not, or, sql, type SQL } from 'drizzle-orm';
import type { Item } from '@/domain/records/types';
import type { Instant } from '@/domain/time/days';
import { among } from '../database/bulk';
import type { Db } from '../database/open';
import { selectRecords } from '../records/storage';
import { items } from '../tables/ledger';
import { summaryWords } from '../tables/summaries';

/** A search reads at most about this many items that cannot match. */
const ITEMS_PER_SUMMARY = 2000;

// Both are spelt as in the indexes, and with a literal, so that SQLite picks them.
export const closing = sql<Instant>`coalesce(${items.completedAt}, ${items.cancelledAt}, ${items.updatedAt})`;
const isClosed = sql`${items.status} != 'open'`;

export const closedAt = (item: Item): Instant => item.completedAt ?? item.cancelledAt ?? item.updatedAt;

/** From `since` up to, but without, `until`. */
type Stretch = Record<'since' | 'until', Instant>;

const ALL_TIME: Stretch = { since: Number.MIN_SAFE_INTEGER, until: Number.MAX_SAFE_INTEGER };

const closedIn = ({ since, until }: Stretch): SQL | undefined => and(isClosed, gte(closing, since), lt(closing, until));

/** What is left of all time without the summarised stretches that pass `where`, the latest first. */
async function stretchesBeside(db: Db, where?: SQL): Promise<Stretch[]> {
  const { since, until } = summaryWords;
  const taken = await db.select({ since, until }).from(summaryWords).where(where).orderBy(desc(until));
  return [...taken, null]
    .map((next, at) => ({ since: next?.until ?? ALL_TIME.since, until: taken[at - 1]?.since ?? ALL_TIME.until }))
    .filter((stretch) => stretch.since < stretch.until);
}

/** A search term, with the people whose names hold it. */
interface Term {
  text: string;
  personIds: string[];
}

/** A term has no space in it, so it is in an item only if it is in one of its words. */
const mayHold = ({ text, personIds }: Term): SQL => sql`(instr(${summaryWords.words}, ${text}) OR EXISTS (
  SELECT 1 FROM ${items} WHERE ${among(items.personId, personIds)} AND +${items.status} != 'open'
  AND ${closing} >= ${summaryWords.since} AND ${closing} < ${summaryWords.until}
))`;

export interface HistoryQuery {
  terms: Term[];
  personId?: string;
  /** The last item of the page before. */
  after?: Item;
  limit: number;
}

/** Done and cancelled items, the latest closed first. */
export async function findHistory(db: Db, { terms, personId, after, limit }: HistoryQuery): Promise<Item[]> {
  const stretches = terms.length
    ? await stretchesBeside(db, or(...terms.map((term) => not(mayHold(term)))))
    : [ALL_TIME];
  const wanted = and(
    personId === undefined ? undefined : eq(items.personId, personId),
    after && sql`(${closing}, ${items.id}) < (${closedAt(after)}, ${after.id})`,
    ...terms.map((term) => or(sql`instr(${items.searchText}, ${term.text})`, among(items.personId, term.personIds))),
  );
  const end = after ? closedAt(after) + 1 : ALL_TIME.until;
  const found: Item[] = [];
  for (const { since, until } of stretches) {
    if (found.length === limit || since >= end) continue;
    const where = and(closedIn({ since, until: Math.min(until, end) }), wanted);
    found.push(
      ...(await selectRecords(db, 'item', {
        where,
        orderBy: [desc(closing), desc(items.id)],
        limit: limit - found.length,
      })),
    );
  }
  return found;
}

/** Summarises one more stretch of history. False when only the latest items are left. */
export async function summariseWords(db: Db, size = ITEMS_PER_SUMMARY): Promise<boolean> {
  const gap = (await stretchesBeside(db)).at(-1) ?? ALL_TIME;
  const [last] = await db
    .select({ at: closing })
    .from(items)
    .where(closedIn(gap))
    .orderBy(asc(closing))
    .limit(1)
    .offset(size - 1);
  const stretch = { since: gap.since, until: last ? last.at + 1 : gap.until };
  if (stretch.until === ALL_TIME.until) return false;
  const wordList = sql`'[' || replace(json_quote(${items.searchText}), ' ', '","') || ']'`;
  const words = sql`(SELECT coalesce(group_concat(DISTINCT word.value), '') FROM ${items}, json_each(${wordList}) AS word WHERE ${closedIn(stretch)})`;
  await db.insert(summaryWords).values({ ...stretch, words });
  return true;
}
