import type { Instant } from '../time/days';
import type { Webhook } from '../integrations/webhooks';
import type { Nudge } from '../nudges/records';
import type { RecordKind } from '../records/kinds';
import type { Filed } from './recordSchemas';

/** Of backups and of sync files. Every earlier one is read too. */
export const FORMAT_VERSION = 2;

export const WAITING_SOURCES = ['share', 'assistant', 'bot'] as const;

/** All that an import takes from a file, checked and with its defaults filled in. */
export interface Backup {
  exportedAt: Instant | null;
  records: { [K in RecordKind]: Filed<K>[] };
  firedNudges: Nudge[];
  webhooks: Pick<Webhook, 'url' | 'events'>[];
  pendingCaptures: { id: string; text: string; source: (typeof WAITING_SOURCES)[number]; at: Instant }[];
}

export type ImportMode = 'merge' | 'replace';
