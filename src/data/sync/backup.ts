import { desc, eq, sql } from 'drizzle-orm';
import type { Instant } from '@/domain/time/days';
import type { Webhook } from '@/domain/integrations/webhooks';
import type { Nudge } from '@/domain/nudges/records';
import { upsertRows } from '../database/bulk';
import type { Db } from '../database/open';
import { webhooks } from '../tables/integrations';
import { notes, pdfFiles } from '../tables/notes';
import { nudges } from '../tables/nudges';
import { safetyCopy } from '../tables/sync';

// What a backup holds besides versioned records, and the copies that Replace keeps.

export const findUnversioned = async (db: Db): Promise<{ nudges: Nudge[]; webhooks: Webhook[] }> => ({
  nudges: await db.select().from(nudges),
  webhooks: await db.select().from(webhooks),
});

export async function storeUnversioned(db: Db, imported: { nudges: Nudge[]; webhooks: Webhook[] }): Promise<void> {
  await upsertRows(db, nudges, imported.nudges);
  await upsertRows(db, webhooks, imported.webhooks);
}

export async function forgetNudges(db: Db): Promise<void> {
  await db.delete(nudges);
}

const COPIES_KEPT = 3;
const copyId = sql<number>`rowid`;

export interface SafetyCopy {
  id: number;
  savedAt: Instant;
}

/** The latest first. */
export const findSafetyCopies = (db: Db): Promise<SafetyCopy[]> =>
  db.select({ id: copyId, savedAt: safetyCopy.savedAt }).from(safetyCopy).orderBy(desc(copyId));

export async function keepSafetyCopy(db: Db, savedAt: Instant, text: string): Promise<void> {
  await db.insert(safetyCopy).values({ savedAt, text });
  await db.delete(safetyCopy).where(sql`${copyId} <= (SELECT max(rowid) FROM ${safetyCopy}) - ${COPIES_KEPT}`);
}

export const findSafetyCopy = async (db: Db, id: number): Promise<string | null> =>
  (await db.select().from(safetyCopy).where(eq(copyId, id)))[0]?.text ?? null;

/** What the PDFs would take up in a backup, without reading them. */
export async function sizeOfEmbeddedPdfs(db: Db): Promise<number> {
  const size = sql<number>`total(octet_length(${pdfFiles.base64}))`;
  const [found] = await db.select({ size }).from(notes).innerJoin(pdfFiles, eq(notes.pdfPath, pdfFiles.id));
  return found?.size ?? 0;
}
