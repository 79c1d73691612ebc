import { expect, test } from './support/fixtures';

const SHARED = 'Ahmed will send the contract on Thursday';

test('shared text opens Capture, waits on Today until it is confirmed, and then leaves', async ({ app, page }) => {
  await app.start();
  await expect(async () => {
    await page.evaluate((text) => window.standIns.shares.send(text), SHARED);
    await expect(page.getByRole('textbox').first()).toHaveValue(SHARED, { timeout: 2000 });
  }).toPass();

  await app.open('today');
  await expect(app.text('1 capture to confirm')).toBeVisible();
  await app.expectAccessible();
  await app.button(`Discard: ${SHARED}`).click();
  await app.button('Undo').click();
  await app.button(`Review: ${SHARED}`).click();
  await app.button('Save').click();
  await expect(app.button('Save')).toBeHidden();
  await app.open('ledger?direction=owed_to_me');
  await expect(app.text('From Ahmed')).toBeVisible();
  await app.open('today');
  await expect(app.text('1 capture to confirm')).toBeHidden();
});

test('dictation asks before audio leaves the device, and then fills Capture in', async ({ app, page }) => {
  await app.start({ path: 'capture' });
  await app.button('Dictate').waitFor();
  await page.evaluate(() => Object.assign(window.standIns.speech, { where: 'server', permitted: false }));
  await app.button('Dictate').click();
  await app.button('Allow and dictate').click();
  await expect(app.text(app.t('incomingText.failure.denied'))).toBeVisible();

  await page.evaluate(() => Object.assign(window.standIns.speech, { permitted: true }));
  await app.button('Dictate').click();
  await app.button('Stop listening').waitFor();
  await page.evaluate(() =>
    ['I will', 'I will call Sam'].forEach((heard) => window.standIns.speech.listener.onText(heard)),
  );
  await app.button('Stop listening').click();
  await expect(page.getByRole('textbox').first()).toHaveValue('I will call Sam');
});
