import { anItem } from '@/testing/records';
import { expect, test } from './support/fixtures';

test('Reminders sync says when access is refused, and fills its list once it is granted', async ({ app, page }) => {
  await app.start({ path: 'reminders', device: { proUnlocked: true }, records: { item: [anItem()] } });
  const sync = page.getByRole('switch', { name: 'Sync with Reminders' });
  await sync.waitFor();
  await page.evaluate(() => (window.standIns.reminders.granted = false));
  await sync.click();
  await expect(page.getByText('not allowed to use Reminders')).toBeVisible();
  await app.expectAccessible();

  await page.evaluate(() => (window.standIns.reminders.granted = true));
  await sync.click();
  await expect(sync).toBeChecked();
  await expect
    .poll(() => page.evaluate(() => window.standIns.reminders.stored))
    .toMatchObject([{ title: 'Promises', entries: [{ title: 'Send the file' }] }]);
});
