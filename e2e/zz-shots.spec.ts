import { anItem, aPerson, test } from './support/fixtures';
const T = {
  en: [
    'Ahmed will send the revised floor plans Thursday 3pm EST, urgent',
    'Marketing sync\nAttendees: Lucy, Faisal, me\nLucy will draft the press release by Sunday\nTom to confirm the venue tomorrow\nI need to book the flights today, urgent\nAhmed sent the contract\ngood discussion overall',
    "[05/01/2027, 19:02] Karen Lee: I'll send the budget tomorrow\n[05/01/2027, 19:05] Idris: thanks!",
    'Ahmed now says Sunday for the signed contract',
    'call Tom tomorrow',
  ],
  ar: [
    'أحمد سيرسل المخططات المعدلة يوم الخميس الساعة ٣ عاجل',
    'اجتماع التسويق\nالحضور: خالد، منى\nخالد سيرسل الميزانية يوم الأحد\nسأحجز القاعة غداً\nالنقاش كان ممتازاً',
    '[٥/١ ٧:٠٢ م] دانة: برسل لك العقد الخميس\n[٥/١ ٧:٠٥ م] يزيد: شكرا',
    'أحمد أرسل العقد',
    'اتصل على Tom بكرة',
  ],
};
for (const [language, theme, cramped] of [
  ['en', 'light', false],
  ['ar', 'dark', false],
  ['en', 'dark', true],
] as const)
  test(`shots ${language} ${theme}`, async ({ app, page }) => {
    const start = {
      language,
      path: 'capture',
      device: { theme },
      records: {
        person: [
          aPerson({ id: 'a', name: 'Ahmed' }),
          aPerson({ id: 't1', name: 'Tom Reed' }),
          aPerson({ id: 't2', name: 'Tom Baker' }),
        ],
        item: [
          anItem({
            title: language === 'en' ? 'Signed contract' : 'إرسال العقد',
            direction: 'owed_to_me',
            personId: 'a',
            dueAt: '2027-01-05',
          }),
        ],
      },
    };
    await (cramped ? app.startCramped(start) : app.start(start));
    let n = 0;
    const shot = async () => {
      await page.waitForTimeout(400);
      await page.screenshot({ path: `/tmp/capture-s/s-${language}${theme}-${n++}.png` });
    };
    for (const [i, text] of T[language].entries()) {
      await app.field(app.t('capture.sentence')).fill(text);
      if (cramped) {
        await page.mouse.move(4, 300);
        await page.mouse.wheel(0, i === 0 ? -2000 : i === 1 ? 520 : 0);
      }
      await shot();
      if (i === 1) {
        await page.locator('[aria-expanded]').nth(1).click();
        await page.mouse.wheel(0, 300);
        await shot();
      }
    }
  });
test('five hundred', async ({ app, page }) => {
  test.setTimeout(120000);
  await app.start({ path: 'capture' });
  await page.waitForTimeout(1000);
  const cdp = await page.context().newCDPSession(page);
  await cdp.send('Performance.enable', { timeDomain: 'threadTicks' });
  const cpu = async () =>
    (await cdp.send('Performance.getMetrics')).metrics.find((m) => m.name === 'TaskDuration').value * 1000;
  const time = async (name, f) => {
    const a = await cpu();
    await f();
    await page.waitForTimeout(450);
    console.log(name, Math.round((await cpu()) - a), 'ms cpu');
  };
  const field = app.field('The promise, in a sentence');
  await time('idle', async () => {});
  await time('paste', () =>
    field.fill(
      Array.from({ length: 500 }, (_, i) => `- send ${['Sam', 'Lina', 'Omar'][i % 3]} report B${i} on friday`).join(
        '\n',
      ),
    ),
  );
  await time('key', () => page.keyboard.type('x'));
  await time('key', () => page.keyboard.type('y'));
  const box = await page.locator('[role=checkbox]').nth(1).boundingBox();
  await time('tick', () => page.mouse.click(box.x + 20, box.y + 20));
  await time('tick', () => page.mouse.click(box.x + 20, box.y + 20));
  await time('open', () => page.mouse.click(box.x + 120, box.y + 20));
  await time('save', async () => {
    await page.locator('[aria-label="Save"]').click();
    await app.text('500 promises saved').waitFor();
  });
  await page.screenshot({ path: '/tmp/capture-s/w1.png' });
});
test('welcome', async ({ app, page }) => {
  await app.install({ time: '2027-01-07T00:30' });
  await app.field('The promise, in a sentence').fill('Call Dana tomorrow at 9am');
  await page.waitForTimeout(400);
  await page.screenshot({ path: '/tmp/capture-s/w2.png' });
  await page.mouse.move(4, 400);
  await page.mouse.wheel(0, 900);
  await page.waitForTimeout(400);
  await page.screenshot({ path: '/tmp/capture-s/w3.png' });
  await app.field('The promise, in a sentence').fill("Sam will send the deck Tuesday and I'll review it by Thursday");
  await page.waitForTimeout(400);
  await page.screenshot({ path: '/tmp/capture-s/w4.png' });
  await app.button('Save').click();
  await page.waitForTimeout(1200);
  await page.screenshot({ path: '/tmp/capture-s/w5.png' });
});
