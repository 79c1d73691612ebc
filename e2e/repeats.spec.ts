import type { Repeat } from '../src/domain/repeats/types';
import { anItem, expect, test } from './support/fixtures';

const THURSDAYS: Repeat = { pattern: { unit: 'week', every: 1, weekdays: [4] }, until: null, count: 6 };
const report = anItem({
  id: 'a',
  title: 'Report',
  dueAt: '2027-01-07',
  turn: { seriesId: 'a', repeat: THURSDAYS, time: null, day: '2027-01-07', number: 1 },
});

test('a sentence makes a series, and finishing a turn says when the next is due', async ({ app }) => {
  await app.start({ path: 'capture' });
  await app.field(app.t('capture.sentence')).fill('Water the plants every other day');
  await expect(app.button('Repeat: Every 2 days. Then Fri 8 Jan, Sun 10 Jan and Tue 12 Jan')).toBeVisible();
  await app.button('Save').click();
  await app.button('Done: Water the plants').click();
  await expect(app.text('Marked done. Next: Fri 8 Jan')).toBeVisible();
  await app.button('Undo').click();
  await app.tab('Ledger');
  await expect(app.button(/^Water the plants/)).toHaveCount(1);
  await expect(app.button('Water the plants, I owe, Every 2 days')).toBeVisible();
});

test('an edit that outlives a restart is for one turn only, and Skip brings the usual one', async ({ app }) => {
  await app.start({ path: 'item/a', records: { item: [report] } });
  await app.field('Title').fill('Annual report');
  await expect.poll(() => app.page.evaluate(() => JSON.stringify(localStorage))).toContain('Annual report');
  await app.open('item/a');
  await app.button('Save').click();
  await app.button('Only this one').click();
  await app.button('Skip').click();
  await expect(app.text('Skipped. Next: Thu 14 Jan')).toBeVisible();
  await app.tab('Ledger');
  await expect(app.button(/^Report, .*2 of 6/)).toBeVisible();
});

test('the Repeat sheet fits the smallest phone, and dates an undated promise', async ({ app, page }) => {
  await app.startCramped({ path: 'item/b', records: { item: [anItem({ id: 'b' })] } });
  await app.button('Repeat: Never').click();
  await page.getByRole('checkbox', { name: 'Monthly' }).click();
  await page.getByRole('checkbox', { name: 'the last day' }).click();
  await page.getByRole('checkbox', { name: 'After a count' }).click();
  await app.expectFits(app.button('Set repeat'));
  await app.button('Set repeat').click();
  await app.button('Save').click();
  await expect(app.button('Due: Sun 31 Jan')).toBeVisible();
  await expect(app.button(/^Repeat: Every month on the last day, 6 times. Then Sun 28 Feb/)).toBeVisible();
});

test('a Hijri date is previewed in both calendars', async ({ app }) => {
  await app.start({ path: 'capture', language: 'ar' });
  await app.field(app.t('capture.sentence')).fill('تجديد الإقامة ١٥/٩/١٤٤٨');
  await expect(app.button(/22 فبراير.*15 رمضان 1448/)).toBeVisible();
});
