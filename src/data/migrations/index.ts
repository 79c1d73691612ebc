import { StorageError } from '@/platform/sqlite/errors';
import type { SqlConnection } from '@/platform/sqlite/types';
import { inTransaction } from '../database/transactions';
import { INTEGRATION_TABLES } from './v1/integrations';
import { LEDGER_TABLES } from './v1/ledger';
import { NOTE_TABLES } from './v1/notes';
import { NUDGE_TABLES } from './v1/nudges';
import { SYNC_TABLES } from './v1/sync';
import { LEDGER_ADDITIONS } from './v2/ledger';
import { NUDGE_ADDITIONS } from './v2/nudges';
import { MENDED_DATES } from './v2/dates';
import { SYNC_ADDITIONS } from './v2/sync';
import { SERIES_INDEX } from './v2/series';
import { HISTORY_SUMMARIES } from './v2/summaries';

/** Entry N takes a database from version N to N + 1. Add entries; never edit a released one. */
export const MIGRATIONS: readonly string[] = [
  LEDGER_TABLES + NUDGE_TABLES + NOTE_TABLES + SYNC_TABLES + INTEGRATION_TABLES,
  LEDGER_ADDITIONS + SYNC_ADDITIONS + MENDED_DATES + SERIES_INDEX + NUDGE_ADDITIONS + HISTORY_SUMMARIES,
];

/** 0 for a new or empty file. */
export const versionOf = async (connection: SqlConnection): Promise<number> =>
  Number((await connection.query('PRAGMA user_version', []))[0]?.[0]);

/** Each step is saved whole, with its version, or not at all. A database from a later release is left untouched. */
export async function migrate(connection: SqlConnection, migrations = MIGRATIONS): Promise<void> {
  const version = await versionOf(connection);
  if (version > migrations.length) throw new StorageError('newer');
  for (const [step, script] of migrations.slice(version).entries()) {
    await inTransaction(connection, () => connection.exec(`${script}; PRAGMA user_version = ${version + step + 1}`));
  }
}
