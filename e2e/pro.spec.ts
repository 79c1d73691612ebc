import { aNotebook } from '../src/testing/notes';
import { ProPage } from './pages/ProPage';
import { anItem, aPerson, expect, test } from './support/fixtures';

test('acceptance check 10: after a reinstall, Restore Purchases unlocks the Pro screens', async ({ app }) => {
  const pro = new ProPage(app);
  await app.start();
  await pro.setStoreAccount({ owned: true, needsRestore: true });
  await app.open('assistant');
  await expect(pro.offer()).toBeVisible();
  await app.expectAccessible();

  await app.open('settings');
  await app.button('Restore Purchases').click();
  await expect(app.text('Your purchase is restored.')).toBeVisible();
  await app.open('assistant');
  await expect(app.field('A question or a promise')).toBeVisible();
});

test('a purchase can be tried again, and a pending one unlocks once it is approved', async ({ app }) => {
  const pro = new ProPage(app);
  await app.start({ path: 'ai' });
  await expect(app.text(/Family Sharing/)).toBeVisible();
  await pro.setStoreAccount({ reachable: false });
  await pro.offer().click();
  await expect(app.text(/could not be reached/)).toBeVisible();
  await pro.setStoreAccount({ reachable: true, nextPurchase: 'pending' });
  await app.button('Try again').click();
  await expect(app.text(/waiting for approval/)).toBeVisible();
  await pro.setStoreAccount({ owned: true });
  await expect(app.field('Model')).toBeVisible();
});

test('the lock keeps the AI settings from anyone but the owner', async ({ app, page }) => {
  await app.start({ path: 'ai', device: { proUnlocked: true, proLockEnabled: true } });
  await app.button('Open').click();
  await expect(app.field('Model')).toBeHidden();
  await page.evaluate(() => (window.standIns.lock.isOwner = true));
  await app.button('Open').click();
  await expect(app.field('Model')).toBeVisible();
});

test('the lock also stands before a link to a note, a new place to sync to, and a backup', async ({ app, page }) => {
  const refusal = app.text(app.t('pro.lock.refused'));
  const device = { proUnlocked: true, proLockEnabled: true };
  await app.start({ path: 'note/notebook', device, records: { note: [aNotebook()] } });
  await expect(app.button('Open')).toBeVisible();
  await expect(app.text('Site visit')).toBeHidden();

  await app.open('sync');
  await app.button(app.t('sync.turnOn')).click();
  await expect(refusal).toBeVisible();

  for (const action of ['backup.import', 'backup.export'] as const) {
    await app.open('backup');
    await app.button(app.t(action)).click();
    await expect(refusal).toBeVisible();
  }
  await page.evaluate(() => (window.standIns.lock.isOwner = true));
  const download = page.waitForEvent('download');
  await app.button(app.t('backup.export')).click();
  expect((await download).suggestedFilename()).toContain('backup');
});

test('with no key, the assistant answers, and adds a promise once it is confirmed', async ({ app, page }) => {
  const pro = new ProPage(app);
  const ahmed = aPerson({ name: 'أحمد' });
  const item = [anItem({ title: 'العقد', direction: 'owed_to_me', personId: ahmed.id }), anItem({ title: 'Report' })];
  await app.start({ path: 'assistant', device: { proUnlocked: true }, records: { item, person: [ahmed] } });
  await pro.say('ماذا لي عند أحمد؟');
  await expect(app.text('You are owed 1 promise.')).toBeVisible();
  await expect(app.text('Report')).toBeHidden();

  await pro.say("I'll send Sam the file tomorrow");
  await expect(app.text('To Sam')).toBeVisible();
  await app.expectAccessible();
  const sources = () => page.evaluate(() => window.standIns.core.state.getState().open.map(({ source }) => source));
  expect(await sources()).not.toContain('assistant');
  await app.button('Review and add').click();
  await app.button('Save').click();
  await expect(app.text(/^Saved$/)).toBeVisible();
  expect(await sources()).toContain('assistant');

  await pro.say('Is the passport ready?');
  await expect(app.text(/^I am not sure/)).toBeVisible();
  await app.button('Add as a promise').click();
  await expect.poll(sources).toHaveLength(4);
});
