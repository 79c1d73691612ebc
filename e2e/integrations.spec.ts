import { Webhook } from 'standardwebhooks';
import { BOT_TOKEN, createTelegram } from '../src/testing/outsideServices';
import { ProPage } from './pages/ProPage';
import { anItem, expect } from './support/fixtures';
import { test } from './support/network';

test('a signed webhook call survives a restart, fails after three retries, and is sent again', async ({
  app,
  page,
  server,
}) => {
  const pro = new ProPage(app);
  server.answer = () => ({ status: 500 });
  await app.start({
    path: 'webhooks',
    device: { proUnlocked: true },
    records: { item: [anItem({ title: 'Report' })] },
  });
  await pro.addWebhook('http://hooks.test/in');
  await expect(page.getByRole('alert')).toContainText('https://');
  await app.field('Address').fill('https://hooks.test/in');
  await app.button('Save').click();
  const secret = await app.text(/^whsec_/).innerText();
  await app.expectAccessible();

  await app.open('assistant');
  await pro.say('What do I owe?');
  await app.button('Done: Report').click();
  await expect.poll(() => server.received.length).toBe(1);
  await app.open('webhooks');
  await expect(app.text('Waiting to be sent: 1')).toBeVisible();
  await expect(async () => {
    await page.clock.fastForward('31:00');
    await expect(app.text('Failed after three retries: 1')).toBeVisible({ timeout: 1500 });
  }).toPass();

  server.answer = () => ({});
  await app.button('Send again').click();
  await expect(app.text('HTTP 200')).toBeVisible();
  const { headers, body } = server.received.at(-1);
  const signedAt = new Date(Number(headers['webhook-timestamp']) * 1000);
  expect(headers['webhook-signature']).toBe(new Webhook(secret).sign(headers['webhook-id'], signedAt, body));
  expect(JSON.parse(body)).toMatchObject({ type: 'item.done', data: { title: 'Report' } });

  await pro.setStoreAccount({ owned: false });
  await expect(app.text(app.t('integrations.webhooks.paused'))).toBeVisible();
  await expect(app.text('HTTP 200')).toBeHidden();
  await app.button('Add a webhook').click();
  await expect(pro.offer()).toBeVisible();
});

test('offline, a call waits, and goes when the connection is back', async ({ app, page, server }) => {
  await app.start({ path: 'webhooks', device: { proUnlocked: true } });
  await new ProPage(app).addWebhook('https://hooks.test/in');
  await app.button('Close').click();
  await page.context().setOffline(true);
  const tried = page.waitForEvent('requestfailed');
  await page.evaluate((item) => window.standIns.core.write('app', (writer) => writer.add('item', [item])), anItem());
  await tried;
  await expect(app.text('Waiting to be sent: 1')).toBeVisible();
  await expect(app.text('Nothing sent yet')).toBeVisible();
  await page.context().setOffline(false);
  await expect(app.text('HTTP 200')).toBeVisible();
  expect(server.received).toHaveLength(1);
});

test('the bot pairs by its code, and its message waits in the app to be confirmed', async ({ app, server }) => {
  const [pro, telegram] = [new ProPage(app), createTelegram()];
  server.answer = telegram.answer;
  await app.start({ path: 'bot', device: { proUnlocked: true } });
  await pro.connectBot(BOT_TOKEN);
  telegram.write(await pro.pairingCode());
  await expect(app.text('Paired with Dana')).toBeVisible();
  await app.expectAccessible();

  telegram.write('Sam will send the deck on Sunday');
  await app.open('today');
  await expect.poll(() => telegram.replies.at(-1)?.text).toContain('confirm it.');
  await expect(app.text('Sam will send the deck on Sunday')).toBeVisible();

  await app.open('bot');
  await pro.setStoreAccount({ owned: false });
  await expect(app.text(app.t('integrations.bot.paused'))).toBeVisible();
  await expect(app.text('Paired with Dana')).toBeHidden();
});
