import type { Locator } from '@playwright/test';
import { LONGEST_TITLE, type AppPage, type Start } from './pages/AppPage';
import { doneAt } from './pages/TodayPage';
import { anItem, aPerson, expect, test } from './support/fixtures';

interface Visit extends Start {
  /** Does what leads to the view, and gives its main actions. */
  reach(app: AppPage, title: string): Locator[] | Promise<Locator[]>;
}

const named = (app: AppPage, ...keys: Parameters<AppPage['t']>[0][]) => keys.map((key) => app.button(app.t(key)));

async function typeSentence(app: AppPage, sentence: string) {
  await app.field(app.t('capture.sentence')).fill(sentence);
  return named(app, 'common.save');
}

const VISITS: Record<string, Visit> = {
  Welcome: {
    device: { welcomed: false },
    reach: async (app, title) => [...(await typeSentence(app, title)), ...named(app, 'capture.skip')],
  },
  Today: {
    reach: (app, title) => [app.actionOn('item.done', title).first(), ...named(app, 'item.add')],
  },
  'a row’s menu': {
    async reach(app, title) {
      await app.actionOn('today.more', title).first().click();
      return named(app, 'item.snooze', 'item.followUp', 'common.close');
    },
  },
  'a ring’s list': { path: 'ring/dueToday', reach: (app, title) => [app.actionOn('item.done', title)] },
  'Catch up': {
    path: 'catch-up',
    async reach(app, title) {
      await app.page.getByRole('checkbox', { name: title.trim() }).click();
      return named(app, 'item.done', 'today.catchUp.move', 'today.catchUp.cancel');
    },
  },
  Ledger: {
    path: 'ledger',
    reach: (app, title) => [app.actionOn('item.done', title).first(), app.actionOn('today.more', title).first()],
  },
  History: { path: 'history', reach: (app, title) => [app.actionOn('item.reopen', title)] },
  Capture: { path: 'capture', reach: typeSentence },
  'Item Detail': {
    path: 'item/late',
    reach: (app) => named(app, 'item.done', 'item.detail.postpone', 'item.followUp', 'item.detail.cancel'),
  },
  'the date sheet': {
    path: 'item/late',
    async reach(app) {
      await app.page.getByRole('button', { name: `${app.t('capture.due')}:` }).click();
      return [...named(app, 'calendar.nextMonth', 'capture.setDate'), app.field(app.t('calendar.time'))];
    },
  },
  Settings: {
    path: 'settings',
    reach: ({ page }) => [page.getByRole('checkbox').last(), page.getByRole('radio', { name: 'English' })],
  },
};

for (const language of ['en', 'ar'] as const) {
  const title = LONGEST_TITLE[language];
  const shared = { title, personId: 'p', urgency: 'high', postponeCount: 3 } as const;
  const records = {
    person: [aPerson({ id: 'p', name: { en: 'Abdulrahman Al Harbi', ar: 'عبدالرحمن الحربي' }[language] })],
    item: [
      anItem({ ...shared, id: 'late', dueAt: '2027-01-03' }),
      anItem({ ...shared, dueAt: '2027-01-06T12:00:00.000Z', direction: 'owed_to_me' }),
      anItem({ ...shared, ...doneAt('2027-01-05T09:00') }),
    ],
  };

  for (const [name, { reach, ...start }] of Object.entries(VISITS)) {
    test(`${name} fits 320 points at twice the text size, with the longest title (${language})`, async ({ app }) => {
      await app.startCramped({ language, records, ...start });
      await app.expectFits(...(await reach(app, title)));
    });
  }
}

test('when the keyboard takes half the screen, the field being typed in and Save stay in sight', async ({
  app,
  page,
}) => {
  const openKeyboardOn = async (field: Locator) => {
    await page.setViewportSize({ width: 375, height: 667 });
    await field.click();
    await page.setViewportSize({ width: 375, height: 367 });
    await expect(field).toBeInViewport({ ratio: 1 });
  };
  await app.start({ path: 'capture' });
  await openKeyboardOn(app.field('To'));
  await expect(app.button('Save')).toBeInViewport({ ratio: 1 });

  await app.button('Due: No date').click();
  await openKeyboardOn(app.field('Time'));
  await expect(app.button('Set date')).toBeInViewport({ ratio: 1 });
});
