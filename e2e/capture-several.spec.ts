import { anItem, aPerson, expect, test } from './support/fixtures';

const SENTENCE = 'The promise, in a sentence';

const TEXTS = {
  en: {
    notes:
      'Marketing sync\nAttendees: Lucy, Faisal, me\nLucy will draft the press release by Sunday\nI need to book the venue tomorrow\ngood discussion overall',
    chat: "[05/01/2027, 19:02] Karen Lee: I'll send the budget on Thursday\n[05/01/2027, 19:05] Idris: thanks, and I'll sign the lease on Monday",
    me: 'Idris',
    titles: { i_owe: ['Book the venue', 'Sign the lease'], owed_to_me: ['Draft the press release', 'Send the budget'] },
  },
  ar: {
    notes: 'اجتماع التسويق\nالحضور: خالد، منى\nخالد سيرسل الميزانية يوم الأحد\nسأحجز القاعة غداً\nالنقاش كان ممتازاً',
    chat: '[٥/١ ٧:٠٢ م] دانة: برسل لك العقد الخميس\n[٥/١ ٧:٠٥ م] يزيد: تمام وأنا براجع العرض الاثنين',
    me: 'يزيد',
    titles: { i_owe: ['حجز القاعة', 'مراجعة العرض'], owed_to_me: ['إرسال الميزانية', 'إرسال العقد'] },
  },
};

for (const language of ['en', 'ar'] as const) {
  test(`pasted minutes and a chat land in their ledgers, with nudges, after a restart (${language})`, async ({
    app,
  }) => {
    const { notes, chat, me, titles } = TEXTS[language];
    await app.start({ language, path: 'capture' });
    const sentence = app.field(app.t('capture.sentence'));
    await sentence.fill(notes);
    await expect(app.text(app.t('capture.rows.count', { count: 2 }))).toBeVisible();
    await app.expectAccessible();
    await app.button(app.t('capture.addAnother')).click();
    await expect(sentence).toHaveValue('');

    await sentence.fill(chat);
    await app.button(app.t('capture.you.am', { name: me })).click();
    await expect(app.button(app.t('capture.you.not'))).toBeVisible();
    await app.button(app.t('common.save')).click();
    await expect(sentence).toBeHidden();

    for (const [direction, listed] of Object.entries(titles)) {
      await app.open(`ledger?direction=${direction}`);
      for (const title of listed) await expect(app.text(title)).toBeVisible();
    }
    const nudged = () =>
      app.page.evaluate(() => window.standIns.core.read((db) => db.all('SELECT DISTINCT item_id FROM nudges')));
    await expect.poll(nudged).toHaveLength(4);
  });
}

test('rows are edited in place, ticked and joined, survive a restart, and one Undo takes them all back', async ({
  app,
  page,
}) => {
  await app.start({ path: 'capture' });
  await app
    .field(SENTENCE)
    .fill("Sam will send the deck Tuesday\nthe blue version\nI'll call the bank tomorrow\nparking was awful");
  await app.button('Join with the line above: the blue version').click();
  await page.getByRole('checkbox', { name: 'Include: parking was awful' }).click();
  await app.button(/^Edit: Call the bank/).click();
  await app.field('Title').fill('Ring the bank');
  await page.reload();
  await expect(app.text('3 promises')).toBeVisible();
  await expect(app.button(/^Edit: Send the deck the blue version/)).toBeVisible();
  await expect(app.button(/^Edit: Ring the bank/)).toBeVisible();

  await app.button('Save').click();
  await expect(app.text('3 promises saved')).toBeVisible();
  await app.button('Undo').click();
  await expect.poll(() => page.evaluate(() => window.standIns.core.state.getState().open.length)).toBe(0);
});

test('news moves the open promise that it names, and can be added as new', async ({ app }) => {
  const item = anItem({ title: 'Signed contract', direction: 'owed_to_me', personId: 'ahmed', dueAt: '2027-01-05' });
  await app.start({ path: 'capture', records: { person: [aPerson({ id: 'ahmed', name: 'Ahmed' })], item: [item] } });
  await app.field(SENTENCE).fill('Ahmed now says Sunday for the signed contract');
  await expect(app.button('Add as new')).toBeVisible();
  await app.button('Move “Signed contract” to Sunday').click();
  await expect(app.button('Undo')).toBeVisible();
  await app.open('ledger?direction=owed_to_me');
  await expect(app.button(/^Signed contract, From Ahmed, Sunday/)).toBeVisible();
});

test('a tap on a marked word puts it back in the title, and a new sentence drops an edited title', async ({
  app,
  page,
}) => {
  await app.start({ path: 'capture' });
  await app.field(SENTENCE).fill('Prepare Friday demo');
  await expect(app.field('Title')).toHaveValue('Prepare demo');
  // The tint lies under the field, which takes the tap.
  await page.locator('span', { hasText: /^Friday$/ }).click({ force: true });
  await expect(app.field('Title')).toHaveValue('Prepare Friday demo');
  await expect(app.button('Due: No date')).toBeVisible();

  await app.field('Title').fill('The big demo');
  await app.field(SENTENCE).fill('Prepare Friday demo for Sam');
  await expect(app.field('Title')).toHaveValue('The big demo');
  await app.field(SENTENCE).fill('Pay the rent');
  await expect(app.field('Title')).toHaveValue('Pay the rent');
});

test('a share that arrives during typing loses neither text, and a preview keeps its date past midnight', async ({
  app,
  page,
}) => {
  await app.start({ path: 'capture', time: '2027-01-06T23:50' });
  await app.field(SENTENCE).fill('Call Dana tomorrow');
  await page.evaluate(() => window.standIns.shares.send("I'll send you the lease on Sunday"));
  await expect(app.text('Who said this?')).toBeVisible();
  await app.field('From').fill('Omar');
  await app.button('Save').click();
  await expect(app.field(SENTENCE)).toHaveValue('Call Dana tomorrow');

  await page.clock.fastForward('20:00');
  await expect(app.button(/^Due: Today, Thu 7 Jan/)).toBeVisible();
  await expect(app.text(/^Dates count from when it was written: Yesterday/)).toBeVisible();
});
