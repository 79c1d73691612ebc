import { eq } from 'drizzle-orm';
import type { Db } from './open';
import { localValues } from '../tables/ledger';

export interface LocalValue<T> {
  read(db: Db): Promise<T>;
  write(db: Db, value: T): Promise<void>;
}

/** A small JSON value that stays on this device and can be saved in the same transaction as records. */
export const localValue = <T>(key: string, initial: T): LocalValue<T> => ({
  async read(db) {
    const [row] = await db.select().from(localValues).where(eq(localValues.key, key));
    return row ? (row.value as T) : initial;
  },
  async write(db, value) {
    if (value === null) await db.delete(localValues).where(eq(localValues.key, key));
    else
      await db
        .insert(localValues)
        .values({ key, value })
        .onConflictDoUpdate({ target: localValues.key, set: { value } });
  },
});
