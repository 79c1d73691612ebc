import { findVersions } from '@/data/records/versions';
import { queueForSync, type Queued } from '@/data/sync/outbox';
import type { RecordKind } from '@/domain/records/kinds';
import { KINDS_IN_ORDER } from '@/domain/records/kindTable';
import { compare, latestOfEachDevice, type Unseen } from '@/domain/sync/comparing';
import { fileNameOf, isOwnId, namesAskedFor, recordFilesAmong, resendRequestFor } from '@/domain/sync/fileNames';
import type { Run } from './run';

export interface Survey {
  unseen: Map<RecordKind, Unseen[]>;
  /** Requests to send a file again that are dealt with once the outbox is sent. */
  answered: string[];
}

/**
 * Sets files against what is here, and queues what the folder lacks. With `isWhole`, the names are the folder's whole
 * listing. Otherwise they are only those that other devices announced, and only their records are looked up.
 */
export async function survey({ core }: Run, names: readonly string[], isWhole: boolean): Promise<Survey> {
  const [listed, askedFor] = [new Set(names), namesAskedFor(names)];
  const files = isWhole ? recordFilesAmong(listed) : latestOfEachDevice(recordFilesAmong(listed));
  const asked = recordFilesAmong(askedFor);
  const answered = isWhole ? [...askedFor].filter((name) => !listed.has(name)) : [];
  const unseen: Survey['unseen'] = new Map();

  for (const kind of KINDS_IN_ORDER) {
    const ofKind = files.filter((file) => file.kind === kind);
    const keys = [...ofKind, ...asked.filter((file) => file.kind === kind)].map(({ key }) => key);
    if (!isWhole && !keys.length) continue;
    const ids = !isWhole && keys.every(isOwnId) ? keys : undefined;
    const local = [...(await core.read((db) => findVersions(db, kind, ids))).values()];
    const comparison = compare(kind, local, ofKind);
    unseen.set(kind, comparison.unseen);

    const wanted = askedFor.size ? local.filter((own) => askedFor.has(fileNameOf(kind, own))) : [];
    for (const own of wanted) answered.push(fileNameOf(kind, own));
    const unsent = [...wanted, ...(isWhole ? comparison.unlisted : [])];
    const entries = unsent.map(({ id }): Queued => ({ kind, id, replaces: null }));
    if (entries.length) await core.write('sync', ({ db }) => queueForSync(db, entries));
  }
  return { unseen, answered: answered.map(resendRequestFor) };
}
