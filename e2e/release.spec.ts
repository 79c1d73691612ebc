import { expect, test } from './support/fixtures';

test.use({ build: 'dist' });

test('the release build captures a promise and keeps it across a reload', { tag: '@release' }, async ({ app }) => {
  const promise = app.button(/file, To Sam, Tomorrow$/);
  await app.install();
  await app.field(app.t('capture.sentence')).fill("I'll send Sam the file tomorrow");
  await app.button('Save').click();
  await expect(promise).toBeVisible();
  await app.page.reload();
  await expect(promise).toBeVisible();
});
