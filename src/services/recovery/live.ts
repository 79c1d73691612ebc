import { sqliteFiles } from '@/platform/sqlite/adapter';
import { preferences } from '@/platform/storage/preferences';
import { createDatabaseFile, type DatabaseFile } from './databaseFile';

export const databaseFile: DatabaseFile = createDatabaseFile(sqliteFiles, preferences);
