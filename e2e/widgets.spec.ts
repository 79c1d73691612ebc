import { typicalDay } from './pages/TodayPage';
import { expect, test } from './support/fixtures';

test('a widget in the preview finishes a promise, offers Undo in its place, and can hide titles', async ({
  app,
  page,
}) => {
  await app.start({ path: 'widgets', records: typicalDay('en') });
  const isOpen = () => page.evaluate(() => window.standIns.core.state.getState().open.some(({ id }) => id === 'i2'));
  await app.button(/^Done: .?Site photos/).click();
  await expect.poll(isOpen).toBe(false);
  await app.button(/^Undo: .?Site photos/).click();
  await expect.poll(isOpen).toBe(true);
  await expect(app.button(/^Start with .*Send the board deck/)).toBeVisible();
  await app.expectAccessible();

  await page.getByRole('switch').click();
  await expect(app.button('Done: A promise')).toHaveCount(4);
  await expect(app.button(/Site photos|Omar|board deck/)).toHaveCount(0);
});
