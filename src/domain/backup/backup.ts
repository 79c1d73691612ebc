import type { Instant } from '../time/days';
import type { Webhook } from '../integrations/webhooks';
import type { Nudge } from '../nudges/records';
import type { RecordKind } from '../records/kinds';
import type { Filed } from './recordSchemas';

export const BACKUP_VERSION = 1;

/** All that an import takes from a file, checked and with its defaults filled in. */
export interface Backup {
  exportedAt: Instant | null;
  records: { [K in RecordKind]: Filed<K>[] };
  firedNudges: Nudge[];
  webhooks: Pick<Webhook, 'url' | 'events'>[];
}

export type ImportMode = 'merge' | 'replace';
