import { anItem, aPerson, expect, test } from './support/fixtures';
import { AppPage } from './pages/AppPage';
import { BackupPage } from './pages/BackupPage';

const openTitles = ({ page }: AppPage) =>
  page.evaluate(() =>
    window.standIns.core.state
      .getState()
      .open.map(({ title }) => title)
      .sort(),
  );

test('acceptance check 11: a backup brings five items and their people back to a fresh install', async ({
  app,
  browser,
}) => {
  const person = ['Sam', 'أحمد'].map((name) => aPerson({ name }));
  const item = [1, 2, 3, 4, 5].map((n) => anItem({ title: `Promise ${n}`, personId: person[n % 2].id }));
  await app.start({ path: 'backup', records: { item, person } });
  const download = app.page.waitForEvent('download');
  await app.button('Export a backup').click();
  const file = await (await download).path();

  const fresh = new AppPage(await (await browser.newContext()).newPage(), app.origin);
  await fresh.start({ path: 'backup' });
  await new BackupPage(fresh).choose(file);
  await fresh.button('Merge').click();
  await expect(fresh.text('Backup imported')).toBeVisible();
  await fresh.open('backup');
  const restored = await fresh.page.evaluate(() => {
    const { open, people } = window.standIns.core.state.getState();
    return open.map(({ title, personId }) => `${title} ${people.get(personId).name}`).sort();
  });
  expect(restored).toEqual(item.map(({ title }, index) => `${title} ${person[(index + 1) % 2].name}`));
});

test('a bad file changes nothing and says why, and Replace can be taken back', async ({ app }) => {
  await app.start({ path: 'backup', records: { item: [anItem({ title: 'Mine' })] } });
  const item = { id: 'a', title: 'Theirs', direction: 'i_owe', createdAt: '2027-01-01T09:00Z' };
  await new BackupPage(app).chooseJson({ version: 1, items: [item, { ...item, id: 'b', dueAt: '2027-02-30' }] });
  await expect(app.text(/Nothing was imported.*items\[1\]\.dueAt/)).toBeVisible();
  await app.expectAccessible();

  await new BackupPage(app).chooseJson({ version: 1, items: [item], settings: { uiLanguage: 'en' } });
  await app.button('Replace').click();
  await app.button('Replace everything').click();
  await app.button(/^Bring back the safety copy/).click();
  await expect(app.text('What Replace removed is back')).toBeVisible();
  expect(await openTitles(app)).toEqual(['Mine', 'Theirs']);
});

test('Merge offers to bring back a promise that was deleted since', async ({ app }) => {
  const item = anItem({ title: 'Mine' });
  await app.start({ path: 'backup', records: { item: [item] } });
  const download = app.page.waitForEvent('download');
  await app.button('Export a backup').click();
  const file = await (await download).path();
  await app.page.evaluate((id) => window.standIns.core.write('app', (writer) => writer.remove('item', [id])), item.id);

  await new BackupPage(app).choose(file);
  await app.page.getByRole('switch', { name: /^Also bring back/ }).click();
  await app.button('Merge').click();
  await expect(app.text('Backup imported')).toBeVisible();
  expect(await openTitles(app)).toEqual(['Mine']);
});
