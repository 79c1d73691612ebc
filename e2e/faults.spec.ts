import { launchOptions } from '../scripts/chromium.mjs';
import { createFakeWebDav } from '../src/testing/fakeWebDav';
import { AppPage } from './pages/AppPage';
import { BackupPage } from './pages/BackupPage';
import { StoragePage } from './pages/StoragePage';
import { SyncPage } from './pages/SyncPage';
import { anItem, expect, test } from './support/fixtures';

const MINE = { item: [anItem({ title: 'Mine', dueAt: '2027-01-07' })] };
const WITH_HISTORY = {
  item: Array.from({ length: 600 }, (_, n) =>
    anItem({ title: `Promise ${n}.`, ...(n >= 5 && { status: 'done', completedAt: Date.parse('2025-01-01') + n }) }),
  ),
};
// More than SQLite holds in memory, so part of it is in the file by the time of the kill.
const LARGE_BACKUP = {
  version: 1,
  items: Array.from({ length: 400 }, (_, n) => ({
    id: `theirs-${n}`,
    title: 'Theirs',
    direction: 'i_owe',
    createdAt: '2027-01-01T09:00Z',
    note: 'long '.repeat(1000),
  })),
};

const sentence = (app: AppPage) => app.field(app.t('capture.sentence'));
const save = (app: AppPage) => app.button(app.t('common.save')).click();

test.describe('a kill', () => {
  test('during a save leaves neither the promise nor its new person', async ({ app }) => {
    await app.start({ path: 'capture', records: MINE });
    await sentence(app).fill("I'll call Marwan tomorrow");
    const again = await new StoragePage(app).killDuring('Marwan', () => save(app));
    await again.open('people');
    await new StoragePage(again).expectItems(1);
    await expect(again.text('Marwan')).toBeHidden();
  });

  for (const buttons of [['Merge'], ['Replace', 'Replace everything']]) {
    test(`during ${buttons[0]} leaves what was there`, async ({ app }) => {
      await app.start({ path: 'backup', records: MINE });
      await new BackupPage(app).chooseJson(LARGE_BACKUP);
      const again = await new StoragePage(app).killDuring('Theirs', async () => {
        for (const button of buttons) await app.button(button).click();
      });
      await again.open('ledger');
      await expect(again.button(/^Mine/)).toBeVisible();
      await new StoragePage(again).expectItems(1);
    });
  }

  test('during a sync is made good by the next one', async ({ app, browser }) => {
    const server = createFakeWebDav();
    const tablet = new AppPage(await (await browser.newContext()).newPage(), app.origin);
    await tablet.start({ path: 'sync', records: { item: [anItem({ title: 'Theirs' })] } });
    await app.start({ path: 'sync', records: MINE });
    for (const device of [tablet, app]) await new SyncPage(device).serve(server);
    await new SyncPage(tablet).turnOn();
    await expect(tablet.text(/^Today · /)).toBeVisible();

    const again = await new StoragePage(app).killDuring('Theirs', () => new SyncPage(app).turnOn());
    await new SyncPage(again).serve(server);
    await again.open('ledger');
    await expect(again.button(/^Theirs/)).toBeVisible();
    await expect.poll(() => [...server.files.values()].join()).toContain('Mine');
    await new StoragePage(again).expectItems(2);
  });

  test('during the first migration leaves an app that starts', async ({ app, page }) => {
    const again = await new StoragePage(app).killDuring('CREATE TABLE', () => page.goto(app.origin));
    await again.start({ records: MINE });
    await new StoragePage(again).expectItems(1);
  });
});

test.describe('a full disk', () => {
  test.use({
    // A private window keeps its files in memory, and runs out of room in another way.
    async context({ playwright }, provide) {
      const profile = await playwright.chromium.launchPersistentContext('', launchOptions);
      await provide(profile);
      await profile.close();
    },
  });

  test('says so and keeps the text, and the save works once there is room', async ({ app }) => {
    const storage = new StoragePage(app);
    await app.start({ path: 'capture', records: MINE, language: 'ar' });
    await storage.sql('PRAGMA wal_checkpoint(TRUNCATE)');
    await storage.setQuota(1);
    await app.open('capture');
    await sentence(app).fill('سأتصل بسامي غدًا');
    await save(app);
    await expect(app.page.getByRole('alert')).toContainText(app.t('recovery.full'));
    await storage.expectItems(1);

    await storage.setQuota();
    await save(app);
    await expect(sentence(app)).toBeHidden();
    await app.open('ledger');
    await storage.expectItems(2);
  });

  test('at the first start says so, and works once there is room', async ({ app }) => {
    const storage = new StoragePage(app);
    await storage.setQuota(10_000);
    await app.page.goto(app.origin);
    await expect(app.text('Storage is full')).toBeVisible();
    await storage.setQuota();
    await app.button('Restart').click();
    await app.ready();
  });
});

test.describe('a damaged database', () => {
  for (const [damage, language, outcome] of [
    ['a bad header', 'en', 'empty'],
    ['an emptied file', 'ar', 'empty'],
    ['a file cut short', 'ar', 'partial'],
  ] as const) {
    test(`with ${damage} is told in the user’s language, and can be repaired`, async ({ app }) => {
      await app.startCramped({ language, records: WITH_HISTORY });
      await new StoragePage(app).damage(damage);
      await expect(app.text(app.t('recovery.troubles.damaged.title'))).toBeVisible();
      await app.expectFits(app.button(app.t('recovery.repair')));
      await app.button(app.t('recovery.repair')).click();
      await expect(app.text(app.t(`recovery.outcomes.${outcome}.title`))).toBeVisible();
      await app.button(app.t('common.continue')).click();
      await app.ready();
      await app.open('ledger');
    });
  }

  test('that is met only in History offers a repair, which keeps all but one page', async ({ app }) => {
    await app.start({ records: WITH_HISTORY });
    await new StoragePage(app).damage({ pageHolding: 'Promise 590.' });
    await app.ready();
    await app.open('history');
    await expect(app.text(app.t('common.readFailed'))).toBeVisible();
    await app.button('Repair').click();
    await expect(app.text(/^Promises recovered: 5[5-9]\d\./)).toBeVisible();
    await app.button('Continue').click();
    await expect(app.button(/^Promise 5\d\d/).first()).toBeVisible();
  });

  for (const [language, typed] of [
    ['en', "I'll call Marwan tomorrow"],
    ['ar', 'سأتصل بسامي غدًا'],
  ] as const) {
    test(`that fails a save keeps the text, through the repair too (${language})`, async ({ app }) => {
      await app.startCramped({ language, records: MINE });
      await new StoragePage(app).damageIndex('items_by_person');
      await app.open('capture');
      await sentence(app).fill(typed);
      await save(app);
      await app.expectFits(app.button(app.t('recovery.repair')));
      await app.button(app.t('recovery.repair')).click();
      await expect(app.text(app.t('recovery.outcomes.whole.title'))).toBeVisible();
      await app.button(app.t('common.continue')).click();
      await expect(sentence(app)).toHaveValue(typed);
    });
  }
});

test('a second tab is told so, and works once the first is closed', async ({ app, page }) => {
  await app.start({ records: MINE });
  const second = new AppPage(await page.context().newPage(), app.origin);
  await second.page.goto(app.origin);
  await expect(second.text('Already open in another tab')).toBeVisible();
  await page.close();
  await second.button('Restart').click();
  await second.ready();
  await new StoragePage(second).expectItems(1);
});

test('a database from a later release asks for an update, and offers no repair', async ({ app, page }) => {
  await app.start({ records: MINE });
  await new StoragePage(app).sql('PRAGMA user_version = 99');
  await page.reload();
  await expect(app.text(app.t('recovery.troubles.newer.hint'))).toBeVisible();
  await expect(page.getByRole('button')).toHaveText('Restart');
});
