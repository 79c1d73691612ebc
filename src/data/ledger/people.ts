import { eq, sql, type SQL } from 'drizzle-orm';
import { idsOf } from '@/domain/common/collections';
import type { Tally } from '@/domain/people/personRecord';
import type { Direction } from '@/domain/records/types';
import type { Db } from '../database/open';
import { items } from '../tables/ledger';

const { completedAt, dueAt } = items;

const DAY_SECONDS = 86_400;
const secondsPastDue = sql`(${completedAt} / 1000 - unixepoch(${dueAt}))`;
const localDueDay = sql`iif(length(${dueAt}) > length('YYYY-MM-DD'), date(${dueAt}, 'localtime'), ${dueAt})`;

/** The domain's `wasOnTime`. Local time is slow to work out, so it is asked only where the zone could matter. */
const onTime = sql`CASE
  WHEN ${secondsPastDue} < 0 THEN 1
  WHEN ${secondsPastDue} < ${2 * DAY_SECONDS} THEN date(${completedAt} / 1000, 'unixepoch', 'localtime') <= ${localDueDay}
END`;

function countsIn(ledger: Direction): Record<keyof Tally, SQL<number>> {
  const done = sql`FILTER (WHERE ${items.status} = 'done' AND ${items.direction} = ${ledger})`;
  return { closed: sql`count(*) ${done}`, dated: sql`count(${dueAt}) ${done}`, onTime: sql`total(${onTime}) ${done}` };
}

/** Counts a person's done items in one pass over their part of an index. */
export async function tallyPerson(db: Db, personId: string): Promise<Record<Direction, Tally>> {
  const [tallies] = await db
    .select({ i_owe: countsIn('i_owe'), owed_to_me: countsIn('owed_to_me') })
    .from(items)
    .where(eq(items.personId, personId));
  return tallies as Record<Direction, Tally>;
}

/** The same for all people at once. One who has no items is left out. */
export async function tallyEveryone(db: Db): Promise<Map<string | null, Tally[]>> {
  const rows = await db
    .select({ id: items.personId, i_owe: countsIn('i_owe'), owed_to_me: countsIn('owed_to_me') })
    .from(items)
    .groupBy(items.personId);
  return new Map(rows.map(({ id, i_owe, owed_to_me }) => [id, [i_owe, owed_to_me]]));
}

export async function findItemIdsOf(db: Db, personId: string): Promise<string[]> {
  const rows = await db.select({ id: items.id }).from(items).where(eq(items.personId, personId));
  return idsOf(rows);
}
