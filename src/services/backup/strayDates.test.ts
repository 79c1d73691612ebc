import { migrate, MIGRATIONS } from '@/data/migrations';
import { openMemorySqlite } from '@/platform/sqlite/memory';
import { startHousehold } from '@/testing/syncing';
import { readBackup } from './importing';

const createdAt = '2026-12-20T09:00:00.000Z';

describe.each([
  ['2026-25-12', '2026-12-25'],
  ['2026-25-01', '2027-01-25'],
  ['2027-25-01', '2027-01-25'],
  ['2027-70-30', null],
  ['2027-31-02', null],
  ['2027-01-07T10:75:00.000Z', '2027-01-07T11:15:00.000Z'],
  ['2027-01-07T23:60:00.000Z', '2027-01-08T00:00:00.000Z'],
  ['9999-12-31T23:59:59Z', '9998-12-31'],
  ['2027-01-07', '2027-01-07'],
])('version 1’s due date %s is %s', (dueAt, mended) => {
  const record = { id: 'a', title: 'Pay', direction: 'i_owe', createdAt, dueAt };
  const moved = mended ?? createdAt.slice(0, 10);

  test('in a backup', () => {
    const postponements = [{ id: 'p', itemId: 'a', at: createdAt, fromDueAt: dueAt, toDueAt: dueAt }];
    expect(readBackup(JSON.stringify({ version: 1, items: [record], postponements })).records).toMatchObject({
      item: [{ dueAt: mended }],
      postponement: [{ fromDueAt: mended, toDueAt: moved }],
    });
  });

  test('in the sync folder', async () => {
    const text = JSON.stringify({ version: 1, updatedBy: 'old', deleted: false, record });
    const files = new Map([[`item.a.${Date.parse(createdAt)}.old.json`, text]]);
    const [phone] = (await startHousehold(['phone'], files)).devices;
    await phone.sync();
    expect(phone.state().open).toMatchObject([{ dueAt: mended }]);
  });

  test('in a database', async () => {
    const [connection, made] = [await openMemorySqlite(), Date.parse(createdAt)];
    await migrate(connection, MIGRATIONS.slice(0, 1));
    await connection.exec(`
      INSERT INTO items VALUES ('a', 0, '', 'Pay', NULL, 'i_owe', '${dueAt}', 'low', 'open', ${made}, NULL, NULL, 1, 'typed', 'en', '', '');
      INSERT INTO postponements VALUES ('p', 0, '', 'a', '${dueAt}', '${dueAt}', ${made})`);
    await migrate(connection);
    const dates = await connection.query('SELECT due_at, from_due_at, to_due_at FROM items, postponements', []);
    expect(dates).toEqual([[mended, mended, moved]]);
  });
});
