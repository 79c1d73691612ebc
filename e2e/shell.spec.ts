import { expect, test } from './support/fixtures';

test('the tabs are mirrored in Arabic', async ({ app, page }) => {
  await app.start({ language: 'ar', path: 'ledger' });
  const [first, last] = await Promise.all([0, 4].map((index) => page.getByRole('tab').nth(index).boundingBox()));
  expect(first.x).toBeGreaterThan(last.x);
  await app.tab('Settings');
  await expect(page).toHaveURL(/\?\/settings$/);
  await app.expectAccessible();
});

test('a reload on a plain static server comes back to the same screen', async ({ app, page }) => {
  await app.start({ path: 'people' });
  await page.reload();
  await expect(page.getByRole('heading', { level: 1, name: 'People' })).toBeVisible();
});
