import { anItem, expect, test } from './support/fixtures';

test('acceptance check 1: the first item from Welcome lands in I owe, and survives a restart', async ({
  app,
  page,
}) => {
  await app.install();
  await app.field('The promise, in a sentence').fill("I'll send Sam the file tomorrow");
  await app.expectAccessible();
  await app.button('Save').click();
  await expect(page.getByRole('radio', { name: /^I owe/ })).toBeChecked();
  await expect(app.text(/^This week/)).toBeVisible();
  await app.open('ledger');
  await expect(app.button(/file, To Sam, Tomorrow$/)).toBeVisible();
});

test('acceptance check 2: an Arabic sentence lands in Owed to me on Thursday', async ({ app, page }) => {
  await app.start({ language: 'ar', path: 'capture' });
  await app.field(app.t('capture.sentence')).fill('سيرسل لي أحمد العقد يوم الخميس');
  await expect(app.button(/الخميس 7 يناير/)).toBeVisible();
  await app.button(app.t('common.save')).click();
  await app.tab('Ledger');
  await page.getByRole('radio', { name: /^لي/ }).click();
  await expect(app.button(/العقد، من أحمد، غدًا$/)).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
});

test('an empty title is refused, and an edited field is never overwritten', async ({ app }) => {
  await app.start({ path: 'capture' });
  await app.button('Save').click();
  await expect(app.text('A promise needs a title.')).toBeVisible();
  await app.field('Title').fill('My own words');
  await app.field('The promise, in a sentence').fill('Dana will send the deck yesterday');
  await expect(app.field('From')).toHaveValue('Dana');
  await expect(app.field('Title')).toHaveValue('My own words');
});

test('Item Detail saves a note and records a postponement', async ({ app }) => {
  await app.start({ path: 'item/a', records: { item: [anItem({ id: 'a', dueAt: '2027-01-07' })] } });
  await app.field('Note').fill('Second draft');
  await app.button('Save').click();
  await app.button('Postpone').click();
  await app.page.getByRole('dialog').getByRole('button', { name: 'Done' }).click();
  await expect(app.text('From Tomorrow, Thu 7 Jan to Fri 8 Jan')).toBeVisible();
  await app.open('item/a');
  await expect(app.field('Note')).toHaveValue('Second draft');
});
