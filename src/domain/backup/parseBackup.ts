import { z } from 'zod';
import type { Instant } from '../time/days';
import { ITEM_EVENTS } from '../integrations/webhooks';
import { importedNudges } from '../nudges/imported';
import { NUDGE_KINDS } from '../nudges/records';
import { DEFAULT_SETTINGS, type Settings } from '../records/settings';
import { BACKUP_VERSION, type Backup } from './backup';
import { checked, checkedList, isObject } from './checking';
import { BackupError } from './faults';
import { due, id, instant, problem, withDefault } from './fieldSchemas';
import { misplacedFolders } from './folderTree';
import { pdfBase64, RECORD_SCHEMAS, SETTING_NAMES, settingValue, type Filed } from './recordSchemas';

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
  url: z.url({ protocol: /^https$/, error: problem('notHttps') }),
  events: z
    .array(z.enum(ITEM_EVENTS))
    .nullish()
    .transform((events) => events ?? []),
});

const embeddedPdf = z.object({ id, pdfBase64: pdfBase64.nullish() });

function openFile(text: string): BackupFile {
  let file: unknown;
  try {
    // Trimming also drops a byte-order mark.
    file = JSON.parse(text.trim());
  } catch {
    throw new BackupError({ problem: 'notJson' });
  }
  if (!isObject(file) || file.version === undefined) throw new BackupError({ problem: 'notBackup' });
  if (checked(z.number().min(BACKUP_VERSION), file.version, 'version') > BACKUP_VERSION) {
    throw new BackupError({ problem: 'newer' });
  }
  return file;
}

function settingsIn(file: BackupFile): Partial<Settings> {
  // Every other part of the file is a list, so a list of one is understood too.
  const [alone] = Array.isArray(file.settings) && file.settings.length < 2 ? file.settings : [file.settings];
  const given = checked(z.looseObject({}).nullish(), alone, 'settings') ?? {};
  const settings: Partial<Settings> = Object.fromEntries(
    SETTING_NAMES.filter((name) => given[name] !== undefined && given[name] !== null).map((name) => [
      name,
      checked(settingValue(name), given[name], `settings.${name}`),
    ]),
  );
  const { workStart, workEnd } = { ...DEFAULT_SETTINGS, ...settings };
  if (workStart >= workEnd) throw new BackupError({ problem: 'hours', path: 'settings.workEnd' });
  return settings;
}

function foldersIn(file: BackupFile): Filed<'folder'>[] {
  const folders = checkedList(file, 'folders', RECORD_SCHEMAS.folder);
  const [misplaced] = misplacedFolders(folders);
  if (!misplaced) return folders;
  const path = `folders[${folders.indexOf(misplaced)}].parentId`;
  throw new BackupError({ problem: 'folderDepth', path, id: misplaced.id });
}

function notesIn(file: BackupFile): Pick<Backup['records'], 'note' | 'pdf'> {
  const embedded = checkedList(file, 'notes', embeddedPdf);
  const pdfs = new Map<string, Filed<'pdf'>>();
  const note = checkedList(file, 'notes', RECORD_SCHEMAS.note).map((each, index) => {
    const base64 = embedded[index]?.pdfBase64;
    if (!base64) return each;
    const pdfPath = each.pdfPath ?? each.id;
    pdfs.set(pdfPath, { id: pdfPath, base64, updatedAt: each.updatedAt });
    return { ...each, pdfPath };
  });
  return { note, pdf: [...pdfs.values()] };
}

const hasFired = (nudge: unknown): boolean => isObject(nudge) && FIRED_STATES.some((state) => state === nudge.state);

const asRecords = (settings: Partial<Settings>, updatedAt: Instant): Filed<'setting'>[] =>
  Object.entries(settings).map(([name, value]) => ({ id: name as keyof Settings, value, updatedAt }));

/** Checks the whole file, and throws a `BackupError` at its first fault. */
export function parseBackup(text: string): Backup {
  const file = openFile(text);
  const exportedAt = checked(withDefault(instant, null), file.exportedAt, 'exportedAt');
  const items = checkedList(file, 'items', RECORD_SCHEMAS.item);
  const postponements = checkedList(file, 'postponements', RECORD_SCHEMAS.postponement);
  const settings = settingsIn(file);
  return {
    exportedAt,
    records: {
      item: items,
      person: checkedList(file, 'people', RECORD_SCHEMAS.person),
      postponement: postponements,
      followUp: checkedList(file, 'followUps', RECORD_SCHEMAS.followUp),
      pastState: checkedList(file, 'pastStates', RECORD_SCHEMAS.pastState),
      setting: asRecords(settings, exportedAt ?? 0),
      folder: foldersIn(file),
      ...notesIn(file),
    },
    firedNudges: importedNudges(checkedList(file, 'nudges', firedNudge, hasFired), {
      items,
      postponements,
      week: { ...DEFAULT_SETTINGS, ...settings },
    }),
    webhooks: checkedList(file, 'webhooks', webhook).map(({ url, events }) => ({ url, events })),
  };
}
