import { z } from 'zod';
import { isObject } from '../common/values';
import { ITEM_EVENTS } from '../integrations/webhooks';
import { importedNudges } from '../nudges/imported';
import { NUDGE_KINDS } from '../nudges/records';
import { KINDS, KINDS_IN_ORDER } from '../records/kindTable';
import { LIMITS } from '../records/limits';
import { httpsAddress } from '../web/https';
import { jsonIn } from '../web/json';
import { FORMAT_VERSION, WAITING_SOURCES, type Backup } from './backup';
import { checked, checkedList } from './checking';
import { BackupError } from './faults';
import { due, id, instant, problem, requiredText, withDefault } from './fieldSchemas';
import { readFiled } from './filing';
import { misplacedFolders } from './folderTree';
import { pdfBase64, type Filed } from './recordSchemas';
import { chosenSettings, settingsIn } from './settingsInFile';
import { withDatesMended } from './strayDates';

type BackupFile = Record<string, unknown>;

const FIRED_STATES = ['fired', 'acted'] as const;

const firedNudge = z.object({
  id,
  itemId: id,
  fireAt: instant,
  kind: z.enum(NUDGE_KINDS),
  state: z.enum(FIRED_STATES),
  dueAt: withDefault(due, null),
  inGap: withDefault(z.boolean(), false),
  silent: withDefault(z.boolean(), undefined),
});

const webhook = z.object({
  id,
  url: z.string().refine((url) => httpsAddress(url), problem('notHttps')),
  events: z
    .array(z.enum(ITEM_EVENTS))
    .nullish()
    .transform((events) => events ?? []),
});

const pendingCapture = z.object({
  id,
  text: requiredText(LIMITS.capturedTextLength),
  source: z.enum(WAITING_SOURCES),
  at: instant,
});

const embeddedPdf = z.object({ id, pdfBase64: pdfBase64.nullish() });

const RECORD_LISTS = KINDS_IN_ORDER.flatMap((kind) => KINDS[kind].backupKey ?? []);
const OTHER_KEYS = [
  'version',
  'exportedAt',
  'settings',
  'chosenSettings',
  'pendingCaptures',
  'nudges',
  'webhooks',
  'botLinks',
  'deviceSettings',
];

/** Any list may be missing, but a file with none of them and keys of its own is another program's. */
const isForeign = (file: BackupFile): boolean =>
  !RECORD_LISTS.some((key) => key in file) && Object.keys(file).some((key) => !OTHER_KEYS.includes(key));

function openFile(text: string): { file: BackupFile; version: number } {
  // Trimming also drops a byte-order mark.
  const file = jsonIn(text.trim());
  if (file === undefined) throw new BackupError({ problem: 'notJson' });
  if (!isObject(file) || file.version === undefined) throw new BackupError({ problem: 'notBackup' });
  const version = checked(z.number().min(1), file.version, 'version');
  if (version > FORMAT_VERSION) throw new BackupError({ problem: 'newer' });
  if (isForeign(file)) throw new BackupError({ problem: 'notBackup' });
  return { file, version };
}

function refuseMisplaced(folders: Filed<'folder'>[]): void {
  const [misplaced] = misplacedFolders(folders);
  if (!misplaced) return;
  const path = `folders[${folders.indexOf(misplaced)}].parentId`;
  throw new BackupError({ problem: 'folderDepth', path, id: misplaced.id });
}

function withEmbeddedPdfs(file: BackupFile, notes: Filed<'note'>[]): Pick<Backup['records'], 'note' | 'pdf'> {
  const embedded = checkedList(file, 'notes', (value, path) => checked(embeddedPdf, value, path));
  const pdfs = new Map<string, Filed<'pdf'>>();
  const note = notes.map((each, index) => {
    const base64 = embedded[index]?.pdfBase64;
    if (!base64) return each;
    const pdfPath = each.pdfPath ?? each.id;
    // A PDF never changes, so any copy of it that is stored is as good.
    pdfs.set(pdfPath, { id: pdfPath, base64, updatedAt: 0 });
    return { ...each, pdfPath };
  });
  return { note, pdf: [...pdfs.values()] };
}

function readFiredNudge(nudge: unknown, path: string): z.infer<typeof firedNudge> | null {
  const hasFired = isObject(nudge) && FIRED_STATES.some((state) => state === nudge.state);
  return hasFired ? checked(firedNudge, withDatesMended(nudge), path) : null;
}

/** Checks the whole file, and throws a `BackupError` at its first fault. */
export function parseBackup(text: string): Backup {
  const { file, version } = openFile(text);
  const exportedAt = checked(withDefault(instant, null), file.exportedAt, 'exportedAt');
  const lists = KINDS_IN_ORDER.map((kind) => {
    const key = KINDS[kind].backupKey;
    return [kind, key ? checkedList(file, key, (value, path) => readFiled(kind, value, path, version)) : []];
  });
  const records = Object.fromEntries(lists) as Backup['records'];
  refuseMisplaced(records.folder);
  const settings = settingsIn(file);
  const webhooks = checkedList(file, 'webhooks', (value, path) => checked(webhook, value, path));
  return {
    exportedAt,
    records: {
      ...records,
      ...withEmbeddedPdfs(file, records.note),
      setting: chosenSettings(file, settings, exportedAt),
    },
    firedNudges: importedNudges(checkedList(file, 'nudges', readFiredNudge), {
      items: records.item,
      postponements: records.postponement,
      week: settings,
    }),
    webhooks: webhooks.map(({ url, events }) => ({ url, events })),
    pendingCaptures: checkedList(file, 'pendingCaptures', (value, path) => checked(pendingCapture, value, path)),
  };
}
