import { typicalDay } from './pages/TodayPage';
import { anItem, aPerson, expect, test } from './support/fixtures';

test('People shows balances and records, and a person can be found and edited', async ({ app, page }) => {
  await app.start({ path: 'people', records: typicalDay('en') });
  await expect(app.button('Omar, I owe 1, Owes me 1, No record yet')).toContainText('—');
  await app.expectAccessible();
  await app.field('Search people').fill('ahm');
  await expect(app.text('Omar')).toHaveCount(0);
  await app.button('Ahmed, I owe 0, Owes me 1, Late 1, On time 100%').click();

  await expect(page.getByRole('group', { name: 'Still late: 1' })).toBeVisible();
  await expect(app.button('Reopen: Budget figures')).toBeVisible();
  await app.button('Done: Signed contract').click();
  await expect(page.getByRole('group', { name: 'Closed: 2' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'On time: 50%' })).toBeVisible();
  await app.expectAccessible();

  await app.button('Edit').click();
  await app.field('Email').fill('nonsense');
  await app.button('Save').click();
  await expect(app.text('Enter one address')).toBeVisible();
  await page.evaluate(() => (window.standIns.contacts.answer = { phone: '+966 50 1', email: 'a@example.com' }));
  await app.button('Fill in from Contacts').click();
  await app.button('Save').click();
  await expect(app.button(/\+966 50 1/)).toBeVisible();
  await expect(app.button('a@example.com')).toBeVisible();
});

test('people can be merged, and a deletion undone', async ({ app, page }) => {
  await app.start({ path: 'person/p0', records: typicalDay('en') });
  const confirm = (name: string) => page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  await app.button('Merge').click();
  await app.button(/^Omar, I owe/).click();
  await confirm('Merge');
  await expect(page.getByRole('heading', { name: 'Omar', exact: true })).toBeVisible();
  await expect(app.button(/^Signed contract, From Omar/)).toBeVisible();

  await app.button('Delete').click();
  await confirm('Delete');
  await expect(page.getByRole('heading', { name: 'Good morning' })).toBeVisible();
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
