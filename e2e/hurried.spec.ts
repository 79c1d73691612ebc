import type { Locator } from '@playwright/test';
import { AlertsPage } from './pages/AlertsPage';
import type { AppPage } from './pages/AppPage';
import { anItem, aPerson, expect, test } from './support/fixtures';

const RECORDS = {
  person: [aPerson({ id: 'sam' })],
  item: [
    anItem({ id: 'a', title: 'Send the file', personId: 'sam', dueAt: '2027-01-07' }),
    anItem({ id: 'b', title: 'Book the room', dueAt: '2027-01-07' }),
  ],
};

const FORMS = [
  { path: 'capture', field: (app: AppPage) => app.page.getByRole('textbox').first() },
  { path: 'item/a', field: (app: AppPage) => app.field('Note') },
  { path: 'follow-up/a', field: (app: AppPage) => app.page.getByRole('textbox').first() },
  { path: 'person/sam/edit', field: (app: AppPage) => app.field('Name') },
];

const storedItems = (app: AppPage) => app.page.evaluate(() => window.standIns.core.state.getState().open);

async function tapAlertFor(app: AppPage, id: string) {
  const alerts = new AlertsPage(app);
  const find = async () =>
    (await alerts.pending()).find(({ data }) => data.kind === 'single' && data.itemIds[0] === id);
  await expect.poll(find).toBeTruthy();
  await alerts.press((await find())!, 'open');
}

/** Two touches on one spot, as a thumb makes them. */
async function tapTwice(app: AppPage, control: Locator) {
  await control.click({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  // The clock stands still, so that a busy machine cannot stretch the gap.
  await app.page.clock.pauseAt(await app.page.evaluate(() => Date.now() + 1000));
  await app.page.touchscreen.tap(x + width / 2, y + height / 2);
  await app.page.clock.runFor(175);
  await app.page.evaluate(() => window.standIns.core.read(async () => undefined));
  await app.page.touchscreen.tap(x + width / 2 + 6, y + height / 2 - 5);
  await app.page.clock.resume();
}

for (const { path, field } of FORMS) {
  test(`what is typed in ${path} outlasts an alert and a restart, until it is discarded`, async ({ app }) => {
    await app.start({ path, records: RECORDS });
    const before = await field(app).inputValue();
    await field(app).fill('Half a thought');
    await tapAlertFor(app, 'b');
    await expect(app.text('Book the room').first()).toBeVisible();
    await app.button('Back').click();
    await expect(field(app)).toHaveValue('Half a thought');

    await app.open('today');
    await app.button('Continue').click();
    await expect(field(app)).toHaveValue('Half a thought');
    await app.button(/^(Back|Close)$/).click();
    await app.button('Discard').click();
    await expect(app.page.getByRole('tab', { name: 'Today' })).toBeVisible();
    await app.open(path);
    await expect(field(app)).toHaveValue(before);
  });
}

test('an alert that opens Today waits for what is being typed', async ({ app }) => {
  await app.start({ path: 'ledger', records: RECORDS });
  const alerts = new AlertsPage(app);
  await app.button(/^Send the file/).click();
  await app.field('Note').fill('Half a thought');
  await alerts.press(await alerts.firstPending('brief'), 'open');
  await expect(app.text(app.t('common.finishFirst'))).toBeVisible();
  await app.button('Save').click();
  await expect(app.page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
  expect(await storedItems(app)).toContainEqual(expect.objectContaining({ id: 'a', note: 'Half a thought' }));
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a double tap on Postpone does not go on to finish the promise', async ({ app, page }) => {
    await app.start({ path: 'item/a', records: RECORDS });
    await app.button('Postpone').click();
    await tapTwice(app, page.getByRole('dialog').getByRole('button', { name: 'Postpone' }));
    await app.open('today');
    expect(await storedItems(app)).toContainEqual(expect.objectContaining({ id: 'a', dueAt: '2027-01-08' }));
  });

  test('a sheet is dragged away by its top', async ({ app, page }) => {
    await app.start({ path: 'item/a', records: RECORDS });
    await app.button('Postpone').click();
    await page.getByRole('dialog').getByRole('heading').first().hover();
    await page.mouse.down();
    await page.mouse.move(150, 700, { steps: 8 });
    await page.mouse.up();
    await expect(page.getByRole('dialog')).toBeHidden();
  });
});
