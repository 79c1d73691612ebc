import { typicalDay } from './pages/TodayPage';
import { anItem, expect, test } from './support/fixtures';

test('acceptance check 3: a late item is in Late, and Done removes it and raises the closed count', async ({
  app,
  page,
}) => {
  await app.start({ path: 'ledger?direction=owed_to_me', records: typicalDay('en') });
  const late = page.getByRole('heading', { name: 'Late · 1' });
  await expect(late).toBeVisible();
  await expect(app.button(/^Signed contract, .* late/)).toBeVisible();
  await app.button('Done: Signed contract').click();
  await expect(late).toBeHidden();
  await expect(app.button('Done: Signed contract')).toBeHidden();
  await app.tab('People');
  await app.button(/^Ahmed, I owe/).click();
  await expect(page.getByRole('group', { name: 'Closed: 2' })).toBeVisible();
});

test('a promise is found, finished with a swipe and reopened from History', async ({ app, page }) => {
  const item = ['Ladder', 'Recipe'].map((title) => anItem({ title, direction: 'i_owe' }));
  await app.start({ path: 'ledger', records: { item } });
  await app.button('Search').click();
  await app.field('Search promises').fill('lad');
  await expect(app.button('Done: Recipe')).toBeHidden();
  const { x, y } = (await app.button(/^Ladder/).boundingBox())!;
  await page.mouse.move(x + 10, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 190, y + 20, { steps: 12 });
  await page.mouse.up();
  await expect(app.button('Done: Ladder')).toBeHidden();
  await app.button('History').click();
  await app.field('Search history').fill('lad');
  await app.button('Reopen: Ladder').click();
  await app.button('Back').click();
  await expect(app.button('Done: Ladder')).toBeVisible();
});

test('a long ledger scrolls to its last promise', async ({ app, page }) => {
  const item = Array.from({ length: 80 }, (_, index) => anItem({ title: `Task ${index}`, createdAt: index }));
  await app.start({ path: 'ledger', records: { item } });
  await app.button('Done: Task 0').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(app.button('Done: Task 79')).toBeVisible({ timeout: 300 });
  }).toPass({ timeout: 20_000 });
});
