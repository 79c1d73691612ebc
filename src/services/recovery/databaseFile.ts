import { migrate, versionOf } from '@/data/migrations';
import { nullIfDamaged, READ_LENIENTLY, rescue, type Rescued } from '@/data/database/rescue';
import { StorageError, storageTroubleIn } from '@/platform/sqlite/errors';
import type { SqlConnection, SqliteFiles } from '@/platform/sqlite/types';
import type { TextStore } from '@/platform/storage/types';

/** A damaged database is never changed or deleted. A repair copies it into the file with the next number. */
export interface DatabaseFile {
  open(): Promise<SqlConnection>;
  /** Tells one listener each time that a statement meets damage. */
  onDamage(listener: () => void): void;
  /** The repair is made at the next start, when nothing else can be writing. */
  askForRepair(): Promise<void>;
  /** Null unless this start made a repair. */
  rescued(): Rescued | null;
}

/** The number of the file in use. It is kept outside the database, so that an emptied file cannot pass for a new one. */
const NUMBER_KEY = 'database-number';
/** The number of the file to repair. */
const REPAIR_KEY = 'database-repair';

const nameOf = (number: number): string => (number === 1 ? 'promises.db' : `promises-${number}.db`);

export function createDatabaseFile(files: SqliteFiles, preferences: TextStore): DatabaseFile {
  let number = 1;
  let rescued: Rescued | null = null;
  let tellOfDamage: (() => void) | undefined;

  async function openFirstTime(): Promise<SqlConnection> {
    while (files.wasRestored(nameOf(number + 1))) number += 1;
    let connection = await files.open(nameOf(number));
    // A repair that failed leaves an empty file.
    while (number > 1 && (await versionOf(connection)) === 0) connection = await files.open(nameOf((number -= 1)));
    await migrate(connection);
    await preferences.set(NUMBER_KEY, String(number));
    return connection;
  }

  async function openAgain(): Promise<SqlConnection> {
    const connection = await files.open(nameOf(number));
    if ((await versionOf(connection)) === 0) throw new StorageError('damaged');
    return connection;
  }

  async function repair(): Promise<SqlConnection> {
    const damaged = await files.open(nameOf(number), READ_LENIENTLY).catch(nullIfDamaged);
    let next = number + 1;
    let connection = await files.open(nameOf(next));
    // A try that was stopped just after it was saved has left a copy, which may be out of date by now.
    while ((await versionOf(connection)) > 0) connection = await files.open(nameOf((next += 1)));
    rescued = await rescue(damaged, connection);
    await preferences.set(NUMBER_KEY, String(next));
    number = next;
    return connection;
  }

  async function openCurrent(): Promise<SqlConnection> {
    const [current, toRepair] = await Promise.all([preferences.get(NUMBER_KEY), preferences.get(REPAIR_KEY)]);
    number = Number(current ?? toRepair ?? 1);
    if (toRepair !== String(number)) return current ? openAgain() : openFirstTime();
    // A repair that fails, for lack of room, must not shut the user out of a database that still mostly works.
    return repair().finally(() => preferences.remove(REPAIR_KEY));
  }

  function noteDamage(error: unknown): never {
    if (storageTroubleIn(error) === 'damaged') tellOfDamage?.();
    throw error;
  }

  return {
    onDamage: (listener) => void (tellOfDamage = listener),
    rescued: () => rescued,
    askForRepair: () => preferences.set(REPAIR_KEY, String(number)),
    async open() {
      const { exec, query } = await openCurrent();
      return {
        exec: (script) => exec(script).catch(noteDamage),
        query: (sql, params) => query(sql, params).catch(noteDamage),
      };
    },
  };
}
