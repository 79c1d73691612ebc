import { DEFAULT_SETTINGS, type Settings } from '@/domain/records/settings';
import type { Db } from '../database/open';
import { selectRecords } from '../records/storage';

export async function findSettings(db: Db): Promise<Settings> {
  const chosen = await selectRecords(db, 'setting');
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(chosen.map(({ id, value }) => [id, value])) };
}
