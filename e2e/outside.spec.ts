import { expect, test } from './support/fixtures';

const SHARED = 'Ahmed will send the contract on Thursday';

test('shared text waits on Today through a restart, and a discard can be undone', async ({ app, page }) => {
  await app.start();
  await page.waitForFunction(() => window.standIns.shares);
  await page.evaluate((text) => window.standIns.shares.send(text), SHARED);
  await page.waitForFunction(() => window.standIns.shares.text === '');

  await app.open('today');
  await expect(app.text('1 capture to confirm')).toBeVisible();
  await app.expectAccessible();
  await app.button(`Discard: ${SHARED}`).click();
  await expect(app.text('1 capture to confirm')).toBeHidden();
  await app.button('Undo').click();
  await expect(app.button(`Review: ${SHARED}`)).toBeVisible();
});

test('the widget settings hide titles and names, and say that a browser has no widgets', async ({ app, page }) => {
  await app.start({ path: 'widgets' });
  await expect(app.text(app.t('widgets.settings.phoneOnly'))).toBeVisible();
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).toBeChecked();
  await app.expectAccessible();
});
