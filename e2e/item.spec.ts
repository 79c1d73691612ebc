import { doneAt } from './pages/TodayPage';
import { anItem, aPerson, expect, test } from './support/fixtures';

test('Item Detail saves a note, and a double tap on Save does not finish the promise', async ({ app }) => {
  await app.start({ path: 'item/a', records: { item: [anItem({ id: 'a' })] } });
  await app.field('Note').fill('Second draft');
  await app.button('Back').click();
  await app.button('Keep editing').click();
  await app.button('Save').dblclick({ delay: 60 });
  await expect(app.button('Done')).toBeEnabled();
  await app.open('item/a');
  await expect(app.field('Note')).toHaveValue('Second draft');
  await expect(app.button('Done')).toBeVisible();
});

test('Postpone takes only a later date and is recorded, and Cancel can be undone', async ({ app, page }) => {
  await app.start({ path: 'item/a', records: { item: [anItem({ id: 'a', dueAt: '2027-01-07' })] } });
  await app.button('Postpone').click();
  const confirm = page.getByRole('dialog').getByRole('button', { name: 'Postpone' });
  await page.getByRole('radio', { name: 'Tuesday 5 January' }).click();
  await confirm.click();
  await expect(app.text('Choose a later day or time.')).toBeVisible();
  await page.getByRole('radio', { name: 'Sunday 10 January' }).click();
  await confirm.click();
  await expect(app.text('From Thu 7 Jan to Sun 10 Jan')).toBeVisible();

  await app.button('Cancel promise').click();
  await expect(app.text('Promise cancelled')).toBeVisible();
  await app.button('Undo').click();
  await app.tab('Ledger');
  await expect(app.button('Done: Send the file')).toBeVisible();
});

test('correcting the completion date mends the person’s record, but not to a day ahead', async ({ app, page }) => {
  const item = [anItem({ id: 'a', personId: 'sam', dueAt: '2027-01-04', ...doneAt('2027-01-06T09:00') })];
  await app.start({ path: 'item/a', records: { item, person: [aPerson({ id: 'sam' })] } });
  await app.button(/^Completed/).click();
  await page.getByRole('radio', { name: 'Thursday 7 January' }).click();
  await app.button('Save').click();
  await expect(app.text('It cannot have been completed in the future.')).toBeVisible();
  await page.getByRole('radio', { name: 'Monday 4 January' }).click();
  await app.button('Save').click();
  await expect(app.button('Completed, Mon 4 Jan')).toBeVisible();
  await app.open('people');
  await expect(app.button(/^Sam, .*100%/)).toBeVisible();
});
