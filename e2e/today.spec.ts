import { addDays } from '../src/domain/time/days';
import { AlertsPage } from './pages/AlertsPage';
import { doneAt, inRiyadh, TodayPage, typicalDay } from './pages/TodayPage';
import { anItem, expect, test } from './support/fixtures';

/** Sixty late, thirty due today and sixty ahead. */
const crowdedDay = () => ({
  item: Array.from({ length: 150 }, (_, index) =>
    anItem({
      title: `Task ${index}`,
      direction: index % 2 ? 'i_owe' : 'owed_to_me',
      dueAt: addDays('2027-01-04', Math.floor(index / 30)),
    }),
  ),
});

for (const language of ['en', 'ar'] as const) {
  test.describe(language, () => {
    test('first launch invites, and an example opens ready to save', async ({ app }) => {
      await app.start({ language });
      await expect(app.text(app.t('today.invitation'))).toBeVisible();
      await expect(new TodayPage(app).ring('dueToday', 0, 0)).toBeHidden();
      await app.expectAccessible();
      await app.text(app.t('capture.example.i_owe')).click();
      await expect(app.field(app.t('capture.sentence'))).toHaveValue(app.t('capture.example.i_owe'));
    });

    test('a typical day has its rings, its brief and the longest wait', async ({ app }) => {
      await app.start({ language, records: typicalDay(language) });
      const today = new TodayPage(app);
      await today.expectRings([2, 4], [1, 2], [1, 3]);
      await expect(
        app.text(
          { en: /^Start with “Send the board deck” for Dana: it’s urgent/, ar: /^ابدأ بإنجاز «إرسال عرض المجلس»/ }[
            language
          ],
        ),
      ).toBeVisible();
      await expect(app.button({ en: /^Priya, 12 days/, ar: /^نورة، 12 يومًا/ }[language])).toBeVisible();
      await expect(today.section(app.t('calendar.tomorrow'), 1)).toBeVisible();
      await app.expectAccessible();
    });

    test('a finished day says so, and what comes next', async ({ app }) => {
      const item = [anItem({ dueAt: '2027-01-06', ...doneAt('2027-01-06T09:00') }), anItem({ dueAt: '2027-01-10' })];
      await app.start({ language, records: { item } });
      await new TodayPage(app).expectRings([1, 1], [1, 1], [0, 0]);
      const next = app.t('briefing.next', { count: 1, day: { en: 'Sunday', ar: 'الأحد' }[language] });
      for (const sentence of [app.t('briefing.clear.finished'), next]) await expect(app.button(sentence)).toBeVisible();
      await app.expectAccessible();
    });

    test('a day off shows what falls before work starts again', async ({ app }) => {
      await app.start({ language, time: '2027-01-08T18:00', records: { item: [anItem({ dueAt: '2027-01-09' })] } });
      await expect(app.text(app.t('today.greeting.evening'))).toBeVisible();
      await expect(app.text(app.t('briefing.clear.dayOff'))).toBeVisible();
      await expect(new TodayPage(app).section(app.t('today.daysOff'), 1)).toBeVisible();
      await app.expectAccessible();
    });

    test('a day of 150 items folds, and catches up with one Undo', async ({ app, page }) => {
      await app.start({ language, records: crowdedDay() });
      const today = new TodayPage(app);
      await today.expectRings([0, 30], [0, 45], [0, 45]);
      await expect(app.text(/^Task \d+$/)).toHaveCount(13);
      await app.expectAccessible();

      await page.getByRole('button', { name: app.t('today.catchUp.invitation', { total: 60 }) }).click();
      await page.getByRole('checkbox', { name: app.t('today.catchUp.selectAll') }).click();
      await app.expectAccessible();
      await app.button(app.t('today.catchUp.move')).click();
      await page
        .getByRole('dialog')
        .getByRole('button', { name: app.t('calendar.tomorrow') })
        .click();
      await app.button(app.t('today.catchUp.backToToday')).click();
      await expect(app.text(app.t('today.moved', { count: 60 })).first()).toBeVisible();
      await today.expectRings([0, 30], [0, 15], [0, 15]);
      await app.button(app.t('common.undo')).click();
      await today.expectRings([0, 30], [0, 45], [0, 45]);
    });
  });
}

test('finishing fills and closes a ring, while a snooze is only noted', async ({ app, page }) => {
  await app.start({ records: typicalDay('en') });
  const today = new TodayPage(app);
  await expect(today.movingRings).toHaveCount(3);
  await today.snooze('Site photos');
  await expect(app.button('1 moved to tomorrow')).toBeVisible();
  await expect(page.getByTestId('sparks')).toHaveCount(0);

  await today.finish('Send the board deck');
  await today.expectRings([3, 3], [2, 2], [1, 2]);
  await expect(page.getByTestId('sparks')).toBeAttached();
  await app.button('Undo').click();

  await today.ring('iOwe', 1, 2).click();
  await expect(today.section('Still open', 1)).toBeVisible();
  await expect(app.button('Reopen: Book the meeting room')).toBeVisible();
});

test('the brief names the next free gap, and turns over at midnight', async ({ app, page }) => {
  await app.start({ records: typicalDay('en') });
  const meeting = { start: inRiyadh('2027-01-06T09:00'), end: inRiyadh('2027-01-06T12:00') };
  await page.waitForFunction(() => window.standIns.calendar);
  await page.evaluate((event) => {
    Object.assign(window.standIns.calendar.system, { permission: 'granted', events: [event] });
    return window.standIns.core.wake('resume');
  }, meeting);
  await expect(app.text(/^Start with .* in your free gap at 12:00/)).toBeVisible();

  await page.clock.fastForward('14:01:00');
  await expect(app.text('Thursday 7 January')).toBeVisible();
  await new TodayPage(app).expectRings([0, 1], [0, 2], [0, 2]);
});

test('Today takes two columns on a tablet', async ({ app, page }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await app.start({ records: typicalDay('en') });
  const today = new TodayPage(app);
  const [ring, late] = [await today.ring('dueToday', 2, 4).boundingBox(), await today.section('Late', 1).boundingBox()];
  expect(late.x).toBeGreaterThan(ring.x + ring.width);
});

test('with reduced motion a ring jumps to its share, and no spark shows', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.start({ records: { item: [anItem({ dueAt: '2027-01-06' })] } });
  const today = new TodayPage(app);
  await expect(today.movingRings).toHaveCount(3);
  await today.finish('Send the file');
  await expect(today.movingRings.first()).toHaveAttribute('stroke-dashoffset', '0');
  await page.clock.runFor(600);
  await expect(page.getByTestId('sparks')).toHaveCSS('opacity', '0');
});

test('three promises are in view on a phone, under a banner and the evening’s offer', async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await app.start({ time: '2027-01-06T18:00', records: typicalDay('en') });
  await new AlertsPage(app).changeSystem({ scheduler: { permission: 'denied' } });
  await expect(app.button(app.t('nudges.banner.turnOn'))).toBeVisible();
  await expect(app.button('Done: Site photos')).toBeInViewport({ ratio: 0.95 });

  await app.button('Close the day: Tomorrow').click();
  await app.button('2 moved to tomorrow').click();
  await expect(app.button('Site photos, From Omar, Moved to Thu 7 Jan')).toBeVisible();
});

test('a past day stays as it ended, and opens on what was missed', async ({ app }) => {
  await app.start({ records: typicalDay('en') });
  const today = new TodayPage(app);
  await today.finish('Signed contract');
  await today.expectRings([2, 4], [1, 2], [2, 3]);
  await app.button('Monday: 0 of 1 kept').click();
  await expect(today.section('Missed', 1)).toBeVisible();
  await expect(app.button('Signed contract, From Ahmed, Done today')).toBeVisible();
});

test('after a week away it greets, chases together, and brings back what has no date', async ({ app, page }) => {
  const records = typicalDay('en');
  records.item.push(anItem({ direction: 'owed_to_me', personId: 'p0', dueAt: '2027-01-12' }));
  const lastVisit = { day: '2027-01-10', awaySince: null };
  await app.start({ time: '2027-01-10T09:00', records, device: { lastVisit } });
  await page.clock.setSystemTime(inRiyadh('2027-01-18T09:00'));
  await app.open('today');
  await expect(app.button(/^Welcome back\. Start with “Send the board deck”/)).toBeVisible();
  await expect(app.button('2 promises fell due while you were away.')).toBeVisible();
  await app.button('Keep waiting: Lentil soup recipe').click();
  await expect(app.button('Done: Lentil soup recipe')).toBeHidden();
  await app.button('Ahmed owes you 2 things by today: chase them together.').click();
  await expect(app.button(/^Copy/)).toBeVisible();
});

test.describe('on a journey', () => {
  // The zone is left unset, since only one owner can set it.
  test.use({ timezoneId: '' });

  test('Today follows a change of zone while it is open', async ({ app, page }) => {
    const browser = await page.context().newCDPSession(page);
    const flyTo = (timezoneId: string) => browser.send('Emulation.setTimezoneOverride', { timezoneId });
    await flyTo('Asia/Riyadh');
    const item = [
      anItem({ title: 'Dated', dueAt: '2027-01-06' }),
      anItem({ title: 'Timed', dueAt: '2027-01-07T12:00:00.000Z' }),
    ];
    await app.start({ time: '2027-01-07T01:00', records: { item } });
    await expect(app.button('Dated, I owe, 1 day late')).toBeVisible();
    await expect(app.button('Timed, I owe, 15:00')).toBeVisible();

    await flyTo('Europe/London');
    await page.waitForFunction(() => window.standIns.calendar);
    await page.clock.fastForward('01:00');
    await expect(app.text('Wednesday 6 January')).toBeVisible();
    await expect(app.button('Dated, I owe')).toBeVisible();
    await expect(app.button('Timed, I owe, Tomorrow · 12:00')).toBeVisible();
  });
});
