import { doneAt, typicalDay } from './pages/TodayPage';
import { anItem, expect, test } from './support/fixtures';

test('the Weekly Review sums up this week and the ones before', async ({ app, page }) => {
  const records = typicalDay('en');
  records.item.push(anItem({ dueAt: '2026-12-28', ...doneAt('2026-12-30T09:00') }));
  await app.start({ records, device: { proUnlocked: true } });
  await app.button('Weekly Review').click();
  const figure = (name: string) => page.getByRole('group', { name });
  for (const name of ['Closed: 2', 'On time: 100%', 'Slipped: 1']) await expect(figure(name)).toBeVisible();
  await expect(page.getByRole('img', { name: /Week of 27 Dec: 1 and Week of 3 Jan: 2$/ })).toBeVisible();
  await expect(app.button(/^Return the ladder.*moved twice/)).toBeVisible();
  await expect(app.button('Priya, 12 days')).toBeVisible();
  await app.expectAccessible();

  await app.button('The week before').click();
  await expect(figure('On time: 0%')).toBeVisible();
});
