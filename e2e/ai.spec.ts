import { chatCompletion, KEY_REJECTED } from '../src/testing/outsideServices';
import { ProPage } from './pages/ProPage';
import { anItem, expect } from './support/fixtures';
import { test } from './support/network';

const item = anItem({ id: 'contract', title: 'Send the contract', direction: 'owed_to_me' });

test.beforeEach(async ({ app, server }) => {
  server.answer = ({ headers }) =>
    headers.authorization === 'Bearer sk-good' ? chatCompletion('Kindly send it.') : KEY_REJECTED;
  await app.start({ path: 'ai', device: { proUnlocked: true }, records: { item: [item] } });
});

test('acceptance check 12: a bad key shows "Key rejected", and the local draft remains', async ({
  app,
  page,
  server,
}) => {
  const pro = new ProPage(app);
  await pro.saveAiKey('sk-bad');
  await app.expectAccessible();
  await app.open('follow-up/contract');
  const draft = await page.getByRole('textbox').inputValue();
  await app.button('Rewrite with AI').click();
  await expect(page.getByRole('dialog')).toContainText(draft);
  expect(server.received).toEqual([]);

  await pro.agreeToSend();
  await expect(app.text('Key rejected')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveValue(draft);
  expect(JSON.parse(server.received[0].body).messages[1].content).toBe(draft);

  await app.button('Cloud AI settings').click();
  await pro.saveAiKey('sk-good');
  await app.button('Back').click();
  await expect(app.button('Rewrite with AI')).toBeVisible();
  await expect(app.text('Key rejected')).toBeHidden();
});

test('Undo takes a rewrite out of its own tone, and never writes over an edit', async ({ app, page }) => {
  const pro = new ProPage(app);
  const [message, tone] = [page.getByRole('textbox'), (name: string) => page.getByRole('radio', { name }).click()];
  await pro.saveAiKey('sk-good');
  await app.open('follow-up/contract');
  const draft = await message.inputValue();
  await app.button('Rewrite with AI').click();
  await pro.agreeToSend();
  await expect(message).toHaveValue('Kindly send it.');
  await tone('Firm');
  await message.fill('Send it now.');
  await app.button('Undo').click();
  await expect(message).toHaveValue('Send it now.');
  await tone('Friendly');
  await expect(message).toHaveValue(draft);

  await app.button('Rewrite with AI').click();
  await expect(message).toHaveValue('Kindly send it.');
  await message.fill('Kindly send it today.');
  await app.button('Undo').click();
  await expect(app.text(app.t('ai.draftChanged'))).toBeVisible();
  await expect(message).toHaveValue('Kindly send it today.');
});

test('a rewrite gives up after 30 seconds, can be undone, and asks again after a restart', async ({
  app,
  page,
  server,
}) => {
  const pro = new ProPage(app);
  const { answer } = server;
  await pro.saveAiKey('sk-good');
  await app.open('follow-up/contract');
  const draft = await page.getByRole('textbox').inputValue();
  server.answer = () => 'hang';
  await app.button('Rewrite with AI').click();
  await pro.agreeToSend();
  await expect.poll(() => server.received.length).toBe(1);
  await page.clock.fastForward(30_000);
  await expect(app.text('AI unavailable')).toBeVisible();

  server.answer = answer;
  await app.button('Rewrite with AI').click();
  await expect(page.getByRole('textbox')).toHaveValue('Kindly send it.');
  await app.button('Undo').click();
  await expect(page.getByRole('textbox')).toHaveValue(draft);

  await app.open('follow-up/contract');
  await app.button('Rewrite with AI').click();
  await expect(app.text('Send this text?')).toBeVisible();
});

test('the assistant passes a question on only after showing what goes with it', async ({ app, page }) => {
  const pro = new ProPage(app);
  await pro.saveAiKey('sk-good');
  await app.open('assistant');
  await pro.say('Which should I chase first?');
  await app.button('Ask AI').click();
  await expect(page.getByRole('dialog')).toContainText('no person | Send the contract');
  await pro.agreeToSend();
  await expect(app.text('Kindly send it.')).toBeVisible();
});
