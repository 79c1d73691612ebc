import { anItem, expect, test } from './support/fixtures';

test('days away are saved, what falls inside is moved, and the period can be removed', async ({ app, page }) => {
  const item = [anItem({ title: 'Report', dueAt: '2027-01-12' }), anItem({ title: 'Rent', dueAt: '2027-01-13' })];
  const pick = async (row: RegExp, day: string) => {
    await app.button(row).click();
    await page.getByRole('radio', { name: day }).click();
    await app.button(app.t('capture.setDate')).click();
  };
  await app.start({ path: 'settings', records: { item } });
  await app.button(/^Add time off/).click();
  await pick(/^First day/, 'Sunday 10 January');
  await pick(/^Last day/, 'Thursday 14 January');
  await app.expectAccessible();
  await app.button('Save').click();
  await page.getByRole('checkbox', { name: /^Rent/ }).click();
  await app.button('Put off to Sun 17 Jan').click();

  await app.button('Away, Sun 10 Jan to Thu 14 Jan').click();
  await app.button('Remove this period').click();
  await expect(app.text('Time off removed')).toBeVisible();
  await expect(app.button(/^Away/)).toHaveCount(0);
  await app.open('ledger');
  await expect(app.button(/^Report, .*17 Jan/)).toBeVisible();
  await expect(app.button(/^Rent, .*13 Jan/)).toBeVisible();
});

test('Ramadan is offered once, filled in, and its hours may end at midnight', async ({ app }) => {
  await app.start({ time: '2027-02-03T10:00', language: 'ar', records: { item: [anItem({ dueAt: '2027-02-03' })] } });
  await app.button(app.t('timeOff.accept.hours')).click();
  await app.button(/^نهاية العمل/).click();
  await app.field(app.t('calendar.time')).fill('00:00');
  await app.field(app.t('calendar.time')).press('Enter');
  await expect(app.button('نهاية العمل، 00:00')).toBeVisible();
  await app.button(app.t('common.save')).click();
  await expect(app.text(app.t('timeOff.saved'))).toBeVisible();
  await expect(app.button(app.t('timeOff.accept.hours'))).toHaveCount(0);
  await app.open('settings');
  await expect(app.button(/^الدوام من 10:00 إلى 00:00/)).toBeVisible();
});
