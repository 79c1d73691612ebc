import { typicalDay } from './pages/TodayPage';
import { anItem, aPerson, expect, test } from './support/fixtures';

test('acceptance check 3: a late item is in Late, and Done removes it and raises the closed count', async ({
  app,
  page,
}) => {
  const records = typicalDay('en');
  records.item[0].dueAt = '2027-01-05';
  await app.start({ path: 'ledger?direction=owed_to_me', records });
  const late = page.getByRole('heading', { name: 'Late · 1' });
  await expect(late).toBeVisible();
  await expect(app.button(/^Signed contract, .*1 day late/)).toBeVisible();
  await app.button('Done: Signed contract').click();
  await expect(late).toBeHidden();
  await expect(app.button('Done: Signed contract')).toBeHidden();
  await app.tab('People');
  await app.button(/^Ahmed, /).click();
  await expect(page.getByRole('group', { name: 'Closed: 2' })).toBeVisible();
});

for (const [language, forward] of [
  ['en', 1],
  ['ar', -1],
] as const) {
  test(`a swipe along the line finishes, one against it snoozes, and a long press gives the menu (${language})`, async ({
    app,
    page,
  }) => {
    const item = [anItem({ title: 'Ladder', dueAt: '2027-01-03' })];
    await app.start({ language, path: 'ledger', records: { item } });
    const row = app.button(/^Ladder/);
    const late = app.button(new RegExp(`^Ladder.*${app.t('item.late', { count: 3 })}$`));
    const snoozed = app.button(
      new RegExp(`^Ladder.*${app.t('calendar.tomorrow')}.*${app.t('item.moved', { count: 1 })}$`),
    );
    async function swipe(distance: number) {
      await row.hover();
      const { x, y, width, height } = await row.boundingBox();
      await page.mouse.down();
      await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 12 });
      await page.mouse.up();
    }
    async function undo() {
      await app.button(app.t('common.undo')).click();
      await expect(late).toBeVisible();
    }

    await swipe(-150 * forward);
    await expect(snoozed).toBeVisible();
    await undo();
    await row.click({ delay: 700 });
    await app.button(app.t('item.snooze')).click();
    await expect(snoozed).toBeVisible();
    await undo();
    await swipe(150 * forward);
    await expect(app.text(app.t('item.finishedNotice', { count: 1 }))).toBeVisible();
    await expect(row).toBeHidden();
  });
}

test('a swipe never acts on the promise that takes the place of one finished meanwhile', async ({ app, page }) => {
  const item = Array.from({ length: 40 }, (_, index) =>
    anItem({ id: `${index}`, title: `Task ${index}`, createdAt: index }),
  );
  await app.start({ path: 'ledger', records: { item } });
  await app.button(/^Task 0/).hover();
  const { x, y, width } = await app.button(/^Task 0/).boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + 150, y, { steps: 12 });
  await page.evaluate(() => window.standIns.core.write('sync', (writer) => writer.remove('item', ['0'])));
  await expect(page.getByRole('radio', { name: 'I owe · 39' })).toBeVisible();
  await page.mouse.up();
  await app.button('More: Task 1').click();
  await app.button('Snooze 1 day').click();
  await expect(app.text('Snoozed for a day')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'I owe · 39' })).toBeVisible();
});

test('the Ledger keeps its side across tabs, and shows what changed while it was covered', async ({ app, page }) => {
  await app.start({ path: 'ledger', records: typicalDay('en') });
  await page.getByRole('radio', { name: 'Owed to me · 3' }).click();
  await app.tab('Today');
  await app.button('Done: Signed contract').click();
  await app.tab('Ledger');
  await expect(page.getByRole('radio', { name: 'Owed to me · 2' })).toBeChecked();
});

test('a double tap finishes one promise, not also the one that takes its place', async ({ app, page }) => {
  const item = ['Ladder', 'Recipe'].map((title, createdAt) => anItem({ title, createdAt }));
  await app.start({ path: 'ledger', records: { item } });
  await app.button('Done: Ladder').click();
  await expect(app.button('Done: Ladder')).toBeHidden();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await app.button('Undo').click();
  await expect(page.getByRole('radio', { name: 'I owe · 2' })).toBeVisible();
});

test('search covers title, person and note, whatever the case or Arabic spelling', async ({ app }) => {
  const item = [
    anItem({ title: 'Return the Ladder' }),
    anItem({ title: 'مراجعة الميزانيّة' }),
    anItem({ title: 'Contract', personId: 'p' }),
    anItem({ title: 'Recipe', note: 'The one with lentils' }),
  ];
  await app.start({ path: 'ledger', records: { item, person: [aPerson({ id: 'p', name: 'أحمد' })] } });
  await app.button('Search').click();
  for (const [index, query] of ['LADDER', 'الميزانيه', 'احمد', 'Lentil'].entries()) {
    await app.field('Search promises').fill(query);
    await expect(app.button(/^Done: /)).toHaveAccessibleName(`Done: ${item[index].title}`);
  }
});

test('a finished promise is found in History and reopened', async ({ app }) => {
  const item = [anItem({ title: 'Ladder' }), anItem({ title: 'Recipe', status: 'cancelled' })];
  await app.start({ path: 'ledger', records: { item } });
  await app.button('Done: Ladder').click();
  await app.button('History').click();
  await expect(app.button('Recipe, I owe, Cancelled')).toBeVisible();
  await app.field('Search history').fill('lad');
  await expect(app.button('Reopen: Recipe')).toBeHidden();
  await app.button('Reopen: Ladder').click();
  await app.button('Back').click();
  await expect(app.button('Done: Ladder')).toBeVisible();
});

for (const [language, title, direction] of [
  ['en', 'إرسال ملف PDF إلى Sam', 'rtl'],
  ['ar', 'Send report (v2)', 'ltr'],
] as const) {
  test(`a title in the other language reads in its own direction (${language})`, async ({ app }) => {
    await app.start({ language, records: { item: [anItem({ title, dueAt: '2027-01-06' })] } });
    const shownTitle = app.page.getByRole('button').getByText(title, { exact: true }).filter({ visible: true });
    await expect(shownTitle).toHaveCSS('direction', direction);
    await app.tab('Ledger');
    await expect(shownTitle).toHaveCSS('direction', direction);
    await shownTitle.click();
    await expect(app.field(app.t('capture.title'))).toHaveCSS('direction', direction);
  });
}

test('a long ledger scrolls to its last promise', async ({ app, page }) => {
  const item = Array.from({ length: 80 }, (_, index) => anItem({ title: `Task ${index}`, createdAt: index }));
  await app.start({ path: 'ledger', records: { item } });
  await app.button('Done: Task 0').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(app.button('Done: Task 79')).toBeVisible({ timeout: 300 });
  }).toPass({ timeout: 20_000 });
});

test('Show after a save closes a search that would hide the new promise', async ({ app }) => {
  await app.start({ path: 'ledger?direction=i_owe', records: typicalDay('en') });
  await app.button('Search').click();
  await app.field('Search promises').fill('ladder');
  await app.button('New promise').click();
  await app.field(app.t('capture.sentence')).fill('I will water the plants today');
  await app.button('Save').click();
  await app.button('Show').click();
  await expect(app.button('Done: Water the plants')).toBeVisible();
});
