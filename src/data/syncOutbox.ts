import type { Edit } from '@/domain/recordKinds';
import { upsertRows } from './bulk';
import type { Db } from './database';
import { syncOutbox } from './tables/sync';

export const queueForSync = (db: Db, edits: readonly Edit[]): Promise<void> => upsertRows(db, syncOutbox, edits);
