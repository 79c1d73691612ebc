import { FollowUpPage } from './pages/FollowUpPage';
import { anItem, aPerson, expect, test } from './support/fixtures';

const owed = (title, fields = {}) =>
  anItem({ title, personId: 'ahmed', direction: 'owed_to_me', dueAt: '2027-01-04', ...fields });
const person = [aPerson({ id: 'ahmed', name: 'Ahmed Saleh', phone: '+966501234567' })];

test('a chase, its answer and the delivery take two taps each, and hold after a restart', async ({ app, page }) => {
  await app.start({ path: 'person/ahmed', records: { person, item: [owed('Signed contract')] } });
  await app.button('Follow up: Signed contract').click();
  await app.button('Send with WhatsApp').click();
  await expect(app.text('Noted as a follow-up')).toBeVisible();

  await app.open('person/ahmed');
  await expect(app.button(/^Signed contract, .*Chased today/)).toBeVisible();
  await app.button('Record the answer: Signed contract').click();
  await app.expectAccessible();
  await app.button('Tomorrow').click();
  await expect(app.button(/^Signed contract, From Ahmed Saleh, Tomorrow/)).toBeVisible();
  await app.button('Done: Signed contract').click();
  await expect(page.getByRole('group', { name: 'On time: 100%' })).toBeVisible();

  await app.open('person/ahmed');
  await expect(page.getByRole('group', { name: 'Kept the first date: 0 of 1' })).toBeVisible();
  await app.button(/^Signed contract, /).click();
  for (const step of ['Captured', 'Chased · Friendly · WhatsApp', 'From Mon 4 Jan to Thu 7 Jan'])
    await expect(app.text(step)).toBeVisible();
  await app.button('Say thanks').click();
  await expect(new FollowUpPage(app).draft()).toHaveValue(/^Hi Ahmed! Thanks so much for the signed contract/);
});

test('one message chases several promises, and the next starts in the same manner', async ({ app, page }) => {
  const item = [owed('Signed contract', { id: 'contract' }), owed('Send the photos'), owed('Invoice')];
  await app.start({ path: 'person/ahmed', records: { person, item } });
  const composer = new FollowUpPage(app);
  await page.getByRole('button', { name: 'Follow up', exact: true }).click();
  await page.getByRole('checkbox', { name: /^Invoice/ }).click();
  await composer.choose('Firm');
  await composer.chat('sms');
  await expect(app.text('Noted as a follow-up')).toBeVisible();
  const [link] = await composer.handedOver();
  expect(
    decodeURIComponent(link)
      .match(/• [^(]+/g)
      .sort(),
  ).toEqual(['• Send the photos ', '• The signed contract ']);

  await app.open('item/contract');
  await app.field('Or in words').fill('20 march');
  await app.button('Move to Sat 20 Mar').click();
  await page.getByRole('button', { name: 'Follow up', exact: true }).click();
  await expect(composer.draft()).toHaveValue(/^Hello Ahmed\. .*first due on Monday 4 January/);
  await expect(app.button('Send with Text message')).toBeVisible();
});

test('an edit outlasts sending another tone, and a restart', async ({ app, page }) => {
  await app.start({
    path: 'follow-up/contract',
    records: { person, item: [owed('Signed contract', { id: 'contract' })] },
  });
  const composer = new FollowUpPage(app);
  await composer.draft().fill('My own words');
  await composer.choose('Firm');
  await app.button('Share').click();
  await expect(app.button(/^Back to your edit: Friendly/)).toBeVisible();
  await expect(app.text('Noted as a follow-up')).toBeVisible();
  await page.reload();
  await expect(composer.draft()).toHaveValue('My own words');
});

test('a search shows what the other ledger and History hold', async ({ app }) => {
  const item = [
    owed('Signed contract'),
    owed('Old contract', { status: 'done', completedAt: Date.parse('2026-06-01') }),
  ];
  await app.start({ path: 'ledger', records: { person, item } });
  await app.button('Search').click();
  await app.field('Search promises').fill('contract');
  await expect(app.button('Done: Signed contract')).toBeVisible();
  await expect(app.button('Reopen: Old contract')).toBeVisible();
  await expect(app.text('No promise matches')).toBeHidden();
  await app.field('Search promises').fill('zebra');
  await expect(app.text('No promise matches')).toBeVisible();
});
