import { serve } from '../scripts/serve.mjs';
import { AppPage } from './pages/AppPage';
import { expect, test } from './support/fixtures';

test('the release build captures a promise and keeps it across a reload', { tag: '@release' }, async ({ page }) => {
  const server = await serve('dist');
  const app = new AppPage(page, server.url);
  const promise = app.button(/file, To Sam, Tomorrow$/);
  try {
    await app.install();
    await app.field(app.t('capture.sentence')).fill("I'll send Sam the file tomorrow");
    await app.button('Save').click();
    await expect(promise).toBeVisible();
    await page.reload();
    await expect(promise).toBeVisible();
  } finally {
    server.close();
  }
});
