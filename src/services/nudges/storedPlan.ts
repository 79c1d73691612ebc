import { findBriefs, findNudges, removeNudges, replaceBriefs, storeNudges } from '@/data/nudges/plan';
import { differences } from '@/domain/nudges/plan';
import type { Nudge, StoredBrief } from '@/domain/nudges/records';
import type { Core } from '../core/types';

interface StoredPlan {
  nudges: Nudge[];
  briefs: StoredBrief[];
}

export interface PlanTables {
  read(): Promise<StoredPlan>;
  /** Writes only what differs from `before`, which `read` gave. */
  save(before: StoredPlan, planned: StoredPlan): Promise<void>;
  /** Something else has written to the tables. */
  distrust(): void;
}

/** Keeps a copy of the tables, which are slow to read after every change. */
export function planTables(core: Core): PlanTables {
  let known: StoredPlan | undefined;
  return {
    read: async () =>
      known ?? core.read(async (db) => ({ nudges: await findNudges(db), briefs: await findBriefs(db) })),

    async save(before, planned) {
      const { changed, droppedIds } = differences(before.nudges, planned.nudges);
      const briefsDiffer = JSON.stringify(before.briefs) !== JSON.stringify(planned.briefs);
      if (changed.length + droppedIds.length > 0 || briefsDiffer) {
        await core.write('app', async ({ db }) => {
          await removeNudges(db, droppedIds);
          await storeNudges(db, changed);
          if (briefsDiffer) await replaceBriefs(db, planned.briefs);
        });
      }
      known = planned;
    },

    distrust: () => (known = undefined),
  };
}
