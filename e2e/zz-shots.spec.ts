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
