import { aPerson, expect, test } from './support/fixtures';

const SENTENCE = 'The promise, in a sentence';

test('acceptance check 1: the first item from Welcome lands in I owe, and survives a restart', async ({
  app,
  page,
}) => {
  await app.install();
  await app.field(SENTENCE).fill("I'll send Sam the file tomorrow");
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
  await app.button(app.t('capture.show')).click();
  await expect(page.getByRole('radio', { name: /^لي/ })).toBeChecked();
  await expect(app.button(/العقد، من أحمد، غدًا$/)).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
});

test('Welcome keeps its text through the reload that changes a phone’s language, and Skip asks first', async ({
  app,
  page,
}) => {
  await app.install();
  await app.button(/^Owed to me/).click();
  await expect(app.field('From')).toHaveValue('Lina');
  await app.field('Title').fill('My book');
  await page.getByRole('radio', { name: 'العربية' }).click();
  app.language = 'ar';
  await expect(app.field(app.t('capture.sentence'))).toBeVisible();
  await page.reload();
  await expect(app.field(app.t('capture.sentence'))).toHaveValue(/^Lina will return/);
  await expect(app.field(app.t('capture.title'))).toHaveValue('My book');

  await app.button(app.t('capture.skip')).click();
  await app.button(app.t('common.discard')).click();
  await expect(app.text(app.t('ledger.empty'))).toBeVisible();
});

test('an empty title is refused, an edited field is never overwritten, and a past date warns', async ({
  app,
  page,
}) => {
  await app.start({ path: 'capture' });
  await app.button('Save').click();
  await expect(app.text('A promise needs a title.')).toBeVisible();
  await app.field('Title').fill('My own words');
  await page.getByRole('checkbox', { name: 'Low' }).click();
  await app.field(SENTENCE).fill('Dana will send the deck yesterday, urgent');
  await expect(app.field('From')).toHaveValue('Dana');
  await expect(app.field('Title')).toHaveValue('My own words');
  await expect(page.getByRole('checkbox', { name: 'Low' })).toBeChecked();
  await expect(app.text('This date has already passed.')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Tomorrow' }).click();
  await expect(app.text('This date has already passed.')).toBeHidden();
});

test('a guessed ledger and a new person are marked, and a date and time can be picked', async ({ app, page }) => {
  await app.start({ path: 'capture', records: { person: [aPerson({ name: 'Samira' })] } });
  await app.field(SENTENCE).fill('Lentil soup recipe');
  await expect(app.text('The ledger is a guess')).toBeVisible();
  await app.field('To').fill('Sami');
  await expect(app.text('New person')).toBeVisible();
  await app.button('Samira').click();
  await expect(app.text('New person')).toBeHidden();

  await app.button('Due: No date').click();
  await app.button('Next month').click();
  await page.getByRole('radio', { name: 'Tuesday 9 February' }).click();
  await app.field('Time').fill('25:00');
  await app.button('Set date').click();
  await expect(app.text('Type a time such as 09:30.')).toBeVisible();
  await app.field('Time').fill('3pm');
  await app.button('Set date').click();
  await expect(app.button('Due: Tue 9 Feb · 15:00')).toBeVisible();
});

test('a failed save is shown and keeps the text, and a double tap saves once', async ({ app, page }) => {
  await app.start({ path: 'capture' });
  await app.field(SENTENCE).fill("I'll call Sam tomorrow");
  await app.refuseWrites(true);
  await app.button('Save').click();
  await expect(page.getByRole('alert')).toContainText(app.t('common.saveFailed'));
  await expect(app.field(SENTENCE)).toHaveValue("I'll call Sam tomorrow");

  await app.refuseWrites(false);
  await app.button('Save').dblclick();
  await expect(app.field(SENTENCE)).toBeHidden();
  await app.open('ledger');
  await expect(page.getByRole('radio', { name: 'I owe · 1' })).toBeVisible();
});
