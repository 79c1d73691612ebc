import { ringOfDay } from '@/domain/history/dayRecord';
import { editsOf } from '@/domain/records/kinds';
import { addDays, startOfDay, type Day } from '@/domain/time/days';
import type { Ring } from '@/domain/today/rings';
import { changesRecords } from '../core/news';
import type { Core, News } from '../core/types';
import { readDays } from './pastDays';

const PAST_DAYS = 6;

export async function readPastRings(core: Core, today: Day): Promise<(Ring & { day: Day })[]> {
  const records = await readDays(core, addDays(today, -PAST_DAYS), PAST_DAYS);
  return records.map((record) => ({ day: record.day, ...ringOfDay(record) }));
}

/** Only word of what happened earlier can: from another device, a tap that waited, or a corrected day of completion. */
export function rewritesThePast(news: News, today: Day): boolean {
  if (news.type !== 'records' || !changesRecords(news, 'item', 'postponement', 'pastState')) return false;
  if (news.origin !== 'app' && news.origin !== 'undo') return true;
  const midnight = startOfDay(today);
  return editsOf('item', news.edits).some(({ before, after }) =>
    [before, after].some((item) => (item?.completedAt ?? midnight) < midnight),
  );
}
