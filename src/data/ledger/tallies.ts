import { and, count, eq, gt, gte, isNotNull, lt, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { addedTallies, type LedgerTallies, type RecordTally, type Tally } from '@/domain/people/personRecord';
import type { Direction } from '@/domain/records/types';
import type { Instant } from '@/domain/time/days';
import type { Db } from '../database/open';
import { items, pastStates, postponements } from '../tables/ledger';
import { summaryTallies } from '../tables/summaries';
import { closing } from './history';

/** Fewer items than this are counted in no time. */
const WORTH_SUMMARISING = 200;
const DAY_SECONDS = 86_400;

/** The device's offsets in winter and in summer. */
const ZONE = sql<string>`(time('2026-01-01', 'localtime') || time('2026-07-01', 'localtime'))`;

/** The domain's `wasOnTime`. Local time is slow to work out, so it is asked only where the zone could matter. */
function doneBy(due: SQLWrapper, completedAt: SQLWrapper): SQL {
  const secondsPast = sql`(${completedAt} / 1000 - unixepoch(${due}))`;
  const dueDay = sql`iif(length(${due}) > length('YYYY-MM-DD'), date(${due}, 'localtime'), ${due})`;
  return sql`CASE
    WHEN ${secondsPast} < 0 THEN 1
    WHEN ${secondsPast} < ${2 * DAY_SECONDS} THEN date(${completedAt} / 1000, 'unixepoch', 'localtime') <= ${dueDay}
  END`;
}

type Done = Record<'direction' | 'dueAt' | 'completedAt', SQLWrapper>;

const onlyIn = (ledger: Direction, done: Done): SQL => sql`FILTER (WHERE ${done.direction} = ${ledger})`;

const countsIn = (ledger: Direction, done: Done): Record<keyof Tally, SQL<number>> => ({
  closed: sql`count(*) ${onlyIn(ledger, done)}`,
  dated: sql`count(${done.dueAt}) ${onlyIn(ledger, done)}`,
  onTime: sql`total(${doneBy(done.dueAt, done.completedAt)}) ${onlyIn(ledger, done)}`,
});

// The plus keeps SQLite on the person's index.
const isDone = sql`+${items.status} = 'done'`;

/** The earliest date that the item ever had. */
const firstDue = sql`(SELECT min(due) FROM (
  SELECT items.due_at AS due
  UNION ALL SELECT from_due_at FROM ${postponements} WHERE item_id = items.id
  UNION ALL SELECT past.due_at FROM ${pastStates} AS past WHERE item_id = items.id
))`;

async function countDone(db: Db, personId: string, when: SQL | undefined): Promise<LedgerTallies> {
  const { direction, dueAt, completedAt } = items;
  // The limit keeps this apart from the outer query, which would look for the first date again at each mention.
  const done = db
    .select({ direction, dueAt, completedAt, firstDue: firstDue.as('first_due') })
    .from(items)
    .where(and(eq(items.personId, personId), isDone, when))
    .limit(Number.MAX_SAFE_INTEGER)
    .as('done');
  const counts = (ledger: Direction): Record<keyof RecordTally, SQL<number>> => ({
    ...countsIn(ledger, done),
    everDated: sql`count(${done.firstDue}) ${onlyIn(ledger, done)}`,
    keptFirst: sql`total(${doneBy(done.firstDue, done.completedAt)}) ${onlyIn(ledger, done)}`,
  });
  const [tallies] = await db.select({ i_owe: counts('i_owe'), owed_to_me: counts('owed_to_me') }).from(done);
  return tallies as LedgerTallies;
}

/** Counts a person's done items: those since their summary, if they have one. */
export async function tallyPerson(db: Db, personId: string, until?: Instant): Promise<LedgerTallies> {
  const [summary] = await db
    .select()
    .from(summaryTallies)
    .where(and(eq(summaryTallies.personId, personId), eq(summaryTallies.zone, ZONE)));
  const when = and(summary && gte(closing, summary.until), until === undefined ? undefined : lt(closing, until));
  const since = await countDone(db, personId, when);
  return summary ? addedTallies(summary.tallies, since) : since;
}

/** For all people at once. One who has nothing done is left out. */
export async function tallyEveryone(db: Db): Promise<Map<string | null, Tally[]>> {
  const rows = await db
    .select({ id: items.personId, i_owe: countsIn('i_owe', items), owed_to_me: countsIn('owed_to_me', items) })
    .from(items)
    .where(isDone)
    .groupBy(items.personId);
  return new Map(rows.map(({ id, i_owe, owed_to_me }) => [id, [i_owe, owed_to_me]]));
}

export async function summariseTally(db: Db, personId: string, now: Instant): Promise<void> {
  const isCurrent = and(eq(summaryTallies.personId, personId), eq(summaryTallies.zone, ZONE));
  // A clock that was set back must not make a summary claim less than it counts.
  const [ahead] = await db
    .select()
    .from(summaryTallies)
    .where(and(isCurrent, gt(summaryTallies.until, now)));
  if (ahead) return;
  const summary = { until: now, zone: ZONE, tallies: await tallyPerson(db, personId, now) };
  await db
    .insert(summaryTallies)
    .values({ personId, ...summary })
    .onConflictDoUpdate({ target: summaryTallies.personId, set: summary });
}

/** It reads a whole index, so it is for when history has grown by much. */
export async function findLongRecords(db: Db): Promise<string[]> {
  const rows = await db
    .select({ id: items.personId })
    .from(items)
    .where(isNotNull(items.personId))
    .groupBy(items.personId)
    .having(gte(count(), WORTH_SUMMARISING));
  return rows.flatMap(({ id }) => id ?? []);
}

export async function findOutdatedTallies(db: Db): Promise<string[]> {
  const rows = await db
    .select({ id: summaryTallies.personId })
    .from(summaryTallies)
    .where(ne(summaryTallies.zone, ZONE));
  return rows.map(({ id }) => id);
}
