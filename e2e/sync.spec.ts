import { createFakeWebDav } from '../src/testing/fakeWebDav';
import { AppPage } from './pages/AppPage';
import { SyncPage } from './pages/SyncPage';
import { anItem, expect, test } from './support/fixtures';

test('a promise reaches a second device, and trouble pauses sync', async ({ app, browser }) => {
  const server = createFakeWebDav();
  await new SyncPage(app).serve(server);
  await app.start({ path: 'sync', records: { item: [anItem({ title: 'Return the ladder' })] } });
  await new SyncPage(app).turnOn('wrong');
  await expect(app.text('The user name or password was refused.')).toBeVisible();
  await app.expectAccessible();
  await new SyncPage(app).turnOn();
  await expect(app.text(/^Today · /)).toBeVisible();

  const tablet = new AppPage(await (await browser.newContext()).newPage(), app.origin);
  await new SyncPage(tablet).serve(server);
  await tablet.start({ path: 'sync' });
  await new SyncPage(tablet).turnOn();
  await expect(tablet.text(/^Today · /)).toBeVisible();
  const arrived = await tablet.page.evaluate(() => window.standIns.core.state.getState().open);
  expect(arrived).toMatchObject([{ title: 'Return the ladder' }]);

  server.requestsLeft = 0;
  await app.open('sync');
  await expect(app.text(/^Sync paused/)).toBeVisible();
  server.requestsLeft = Infinity;
  await app.button('Try again').click();
  await expect(app.text(/^Sync paused/)).toBeHidden();
});

test('a refused password shows on Today, and is changed without retyping the rest', async ({ app }) => {
  const server = createFakeWebDav();
  await new SyncPage(app).serve(server);
  await app.start({ path: 'sync' });
  await new SyncPage(app).turnOn();
  await expect(app.text(/^Today · /)).toBeVisible();

  server.password = 'changed';
  await app.open('today');
  await app.button('Open Sync').click();
  await app.page.getByLabel('New password').fill('changed');
  await app.expectAccessible();
  await app.button('Save the password').click();
  await expect(app.button('Sync now')).toBeVisible();
});
