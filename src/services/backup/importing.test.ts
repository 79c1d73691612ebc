import { findUnversioned } from '@/data/sync/backup';
import { closedAt } from '@/data/ledger/history';
import { at, moveTo, ZONES } from '@/testing/clock';
import { startDevice } from '@/testing/device';
import { everything, exportedText, stored } from '@/testing/syncing';
import { cancelItems } from '../items/changes';
import { editItem } from '../items/editing';
import { changeSettings } from '../settings';
import { importBackup, readBackup } from './importing';
import { listSafetyCopies } from './replacing';

const ITEM = { id: 'a', title: 'Send the file', direction: 'i_owe', createdAt: '2027-01-01T09:00:00Z' };
const fileOf = (fields) => JSON.stringify({ version: 1, ...fields });
const itemFrom = (fields) => readBackup(fileOf({ items: [{ ...ITEM, ...fields }] })).records.item[0];
const nested = (depth) => Array.from({ length: depth }, (_, n) => ({ id: `f${n}`, name: 'F', parentId: `f${n - 1}` }));

test('an item needs only four fields, and an unknown person becomes none', async () => {
  const { core } = await startDevice();
  await importBackup(core, readBackup(fileOf({ items: [{ ...ITEM, personId: 'nobody' }] })), 'merge');
  expect(await stored(core, 'item')).toMatchObject([
    { personId: null, dueAt: null, status: 'open', urgency: 'normal', note: '', updatedAt: Date.parse(ITEM.createdAt) },
  ]);
  expect(itemFrom({ status: 'done', completedAt: '2027-01-02T10:00' }).updatedAt).toBe(at('2027-01-02T10:00'));
});

test.each([
  ['2027-01-07', true, '2027-01-07'],
  ['2027-01-07T15:00', undefined, '2027-01-07T12:00:00.000Z'],
  ['2027-01-07 15:00:00.123456-0500', true, '2027-01-07T20:00:00.123Z'],
  ['2027-01-06T21:00:00.000Z', false, '2027-01-07'],
])('the due date %s with hasTime %s is %s in Riyadh', (dueAt, hasTime, expected) =>
  expect(itemFrom({ dueAt, hasTime }).dueAt).toBe(expected),
);

test.each(ZONES)('a midnight that stands for a date is that date in %s', (zone) => {
  moveTo(zone);
  for (const offset of ['Z', '+03:00', '']) {
    expect(itemFrom({ dueAt: `2027-01-07T00:00:00${offset}`, hasTime: false }).dueAt).toBe('2027-01-07');
  }
  moveTo(ZONES[0]);
});

test('a byte-order mark and Windows line ends change nothing', () => {
  const text = JSON.stringify({ version: 1, items: [ITEM] }, null, 2);
  expect(readBackup(`\ufeff${text.replaceAll('\n', '\r\n')}`)).toEqual(readBackup(text));
});

test.each([
  [{ items: [ITEM, { ...ITEM, id: 'b', dueAt: '2027-02-30' }] }, 'items[1].dueAt (id "b") is not a real date'],
  [{ items: [{ ...ITEM, createdAt: '2027-02-30T09:00:00.000Z' }] }, 'createdAt (id "a") is not a real date'],
  [{ items: [ITEM, ITEM] }, 'items[1].id (id "a") is a duplicate'],
  [{ items: [{ ...ITEM, title: undefined }] }, 'items[0].title (id "a") is missing'],
  [{ items: [{ ...ITEM, title: 'x'.repeat(201) }] }, 'items[0].title (id "a") is too long'],
  [{ items: [{ ...ITEM, direction: 'up' }] }, 'items[0].direction (id "a") has a value that is not allowed'],
  [{ settings: { workingDays: [] } }, 'settings.workingDays is missing or empty'],
  [{ settings: { workStart: '18:00' } }, 'settings.workEnd is not later'],
  [{ folders: [{ id: 'f', name: 'F', parentId: 'f' }] }, 'folders[0].parentId (id "f") puts a folder inside itself'],
  [{ folders: nested(21) }, 'more than 20 deep'],
  [{ webhooks: [{ id: 'w', url: 'http://example.com' }] }, 'not an https address'],
  [{ notes: [{ id: 'n', pdfBase64: 'JVBER' }] }, 'notes[0].pdfBase64 (id "n") has a value that is not allowed'],
  [{ version: 3 }, 'newer version'],
  [{ version: undefined }, 'not a backup'],
  [{ bookmarks: [], settings: {} }, 'not a backup'],
  [{ items: [{ ...ITEM, dueAt: '2027-13-45' }] }, 'dueAt (id "a") is not a real date'],
  [{ version: 2, items: [{ ...ITEM, dueAt: '2027-25-01' }] }, 'dueAt (id "a") is not a real date'],
  [{ items: [{ ...ITEM, createdAt: '9999-12-31T23:59:59Z' }] }, 'createdAt (id "a") is not a real date'],
  [{ items: [{ ...ITEM, note: 'x'.repeat(300_000) }] }, 'items[0].note (id "a") is too long'],
  [{ items: [{ ...ITEM, tags: Array(5000).fill(1) }] }, 'items[0].tags (id "a") is too long'],
  [{ settings: { workingDays: Array(50_000).fill(9) } }, 'settings.workingDays is too long'],
])('refuses a bad file and says where: %#', (fields, message) =>
  expect(() => readBackup(fileOf(fields))).toThrow(message),
);

test('import grants no Pro, takes only fired nudges, and brings webhooks in switched off under new ids', async () => {
  const device = await startDevice();
  const nudge = { itemId: 'a', fireAt: '2027-01-06T09:00', kind: 'pre_due' };
  const text = fileOf({
    items: [{ ...ITEM, dueAt: '2027-01-07' }],
    nudges: ['fired', 'scheduled'].map((state) => ({ ...nudge, id: state, state })),
    webhooks: [{ id: 'w', url: 'https://example.com/hook', events: ['item.done'], secret: 's', enabled: true }],
    settings: { proUnlocked: true, syncEnabled: true, aiBaseUrl: 'https://example.com', workEnd: '16:00' },
  });
  for (const mode of ['replace', 'merge']) await importBackup(device.core, readBackup(text), mode);
  expect(device.state()).toMatchObject({
    device: { proUnlocked: false, syncEnabled: false },
    settings: { workEnd: '16:00' },
  });
  expect(await device.core.read(findUnversioned)).toMatchObject({
    nudges: [{ id: 'fired', dueAt: '2027-01-07' }],
    webhooks: [{ id: expect.stringContaining('phone'), enabled: false }],
  });
});

test('an export in Arabic digits holds Western ones, and reads the same in English', async () => {
  const [arabic, english] = [await startDevice(), await startDevice({ name: 'tablet' })];
  await changeSettings(arabic.core, { uiLanguage: 'ar', arabicDigits: true, workStart: '09:30' });
  await arabic.capture({ title: 'إرسال الملف', dueAt: '2027-01-09' });
  const text = await exportedText(arabic.core);
  expect(text).not.toMatch(/[٠-٩]/);
  await changeSettings(english.core, { uiLanguage: 'en' });
  await importBackup(english.core, readBackup(text), 'merge');
  expect(english.state()).toMatchObject({
    open: [{ dueAt: '2027-01-09' }],
    settings: { workStart: '09:30', uiLanguage: 'en' },
  });
});

test('a kill during an import leaves nothing half applied', async () => {
  const device = await startDevice();
  await device.capture({ title: 'Mine' });
  const before = await everything(device.core);
  const kill = () => {
    throw new Error('killed');
  };
  await expect(
    importBackup(device.core, readBackup(fileOf({ items: [ITEM] })), 'replace', { onProgress: kill }),
  ).rejects.toThrow('killed');
  await device.restart();
  expect([await everything(device.core), await listSafetyCopies(device.core)]).toEqual([before, []]);
});

test('a cancelled item keeps its closing time through an edit and a Replace', async () => {
  const device = await startDevice();
  const [id, cancelledAt] = [await device.capture(), device.clock.now];
  await device.core.write('app', (writer) => cancelItems(writer, [id]));
  await device.openAt('2027-02-01T10:00');
  await editItem(device.core, id, { note: 'No longer needed' });
  await importBackup(device.core, readBackup(await exportedText(device.core)), 'replace');
  expect((await stored(device.core, 'item')).map(closedAt)).toEqual([cancelledAt]);
  expect(itemFrom({ status: 'cancelled' })).toMatchObject({
    completedAt: null,
    cancelledAt: Date.parse(ITEM.createdAt),
  });
});

test('settings may be a list of one', () => {
  const settings = { workEnd: '16:00' };
  expect(readBackup(fileOf({ settings: [settings] }))).toEqual(readBackup(fileOf({ settings })));
});

test('an export that its PDFs would take over the limit is refused before they are read', async () => {
  const { core, platform } = await startDevice();
  const note = { kind: 'pdf', pdfPath: 'shared' };
  const notes = Array.from({ length: 201 }, (_, n) => ({ ...note, id: `n${n}` }));
  const withFile = { ...note, id: 'first', pdfBase64: 'A'.repeat(2 ** 20) };
  await importBackup(core, readBackup(fileOf({ notes: [withFile, ...notes] })), 'merge');
  const query = jest.spyOn(await platform.openSqlite(), 'query');
  await expect(exportedText(core)).rejects.toMatchObject({ fault: { problem: 'tooLarge' } });
  expect(query).toHaveBeenCalledTimes(1);
});
