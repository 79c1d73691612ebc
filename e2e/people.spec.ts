import { typicalDay } from './pages/TodayPage';
import { anItem, aPerson, expect, test } from './support/fixtures';

const choose = async (app, name: string) => {
  await app.button('Options').click();
  await inSheet(app, name);
};
const inSheet = (app, name: string) => app.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

test('People shows balances and records, and a person can be found and edited', async ({ app, page }) => {
  await app.start({ path: 'people', records: typicalDay('en') });
  await expect(app.button('Omar, I owe 1, Owes me 1')).not.toContainText('On time');
  await app.expectAccessible();
  await app.field('Search people').fill('ahm');
  await expect(app.text('Omar')).toHaveCount(0);
  await app.button('Ahmed, Owes me 1, Late 1, On time 100%').click();

  await expect(page.getByRole('group', { name: 'Still late: 1' })).toBeVisible();
  await expect(app.button('Reopen: Budget figures')).toBeVisible();
  await app.expectAccessible();

  await choose(app, 'Edit');
  await app.field('Email').fill('nonsense');
  await app.button('Save').click();
  await expect(app.text('Enter one address')).toBeVisible();
  await page.evaluate(() => (window.standIns.contacts.answer = { phone: '+966 50 1', email: 'a@example.com' }));
  await app.button('Fill in from Contacts').click();
  await app.button('Save').click();
  await expect(app.button(/\+966 50 1/)).toBeVisible();
  await expect(app.button('a@example.com')).toBeVisible();
});

test('renaming to a name that exists offers a merge, which keeps both names and phones', async ({ app, page }) => {
  const person = [aPerson({ id: 'sam', phone: '111' }), aPerson({ id: 'samuel', name: 'Samuel', phone: '222' })];
  await app.start({ path: 'person/sam', records: { person } });
  await choose(app, 'Edit');
  await app.field('Name').fill('samuel');
  await app.button('Save').click();
  await inSheet(app, 'Merge');
  await expect(page.getByRole('heading', { name: 'Samuel', exact: true })).toBeVisible();
  for (const kept of ['Also called Sam', /111/, /222/]) await expect(app.button(kept)).toBeVisible();
});

test('people can be merged, and a deletion undone', async ({ app, page }) => {
  await app.start({ path: 'person/p0', records: typicalDay('en') });
  await choose(app, 'Merge');
  await app.button(/^Omar, I owe/).click();
  await inSheet(app, 'Merge');
  await expect(page.getByRole('heading', { name: 'Omar', exact: true })).toBeVisible();
  await expect(app.button(/^Signed contract, From Omar/)).toBeVisible();

  await choose(app, 'Delete');
  await inSheet(app, 'Delete');
  await expect(app.button(/^Signed contract, Owed to me/)).toBeVisible();
  await app.button('Undo').click();
  await expect(app.button(/^Signed contract, From Omar/)).toBeVisible();
});

test('a long history is read as it is scrolled', async ({ app, page }) => {
  const item = Array.from({ length: 120 }, (_, index) =>
    anItem({ title: `Task ${index}`, personId: 'sam', status: 'done', completedAt: Date.parse('2026-06-01') + index }),
  );
  await app.start({ path: 'person/sam', records: { person: [aPerson({ id: 'sam' })], item } });
  await app.button('Reopen: Task 119').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(app.button('Reopen: Task 0')).toBeVisible({ timeout: 300 });
  }).toPass();
});
