import { INTEGRATION_TABLES } from './v1/integrations';
import { LEDGER_TABLES } from './v1/ledger';
import { NOTE_TABLES } from './v1/notes';
import { NUDGE_TABLES } from './v1/nudges';
import { SYNC_TABLES } from './v1/sync';

/** Entry N takes a database from version N to N + 1. Add entries; never edit a released one. */
export const MIGRATIONS: readonly string[] = [
  LEDGER_TABLES + NUDGE_TABLES + NOTE_TABLES + SYNC_TABLES + INTEGRATION_TABLES,
];
