import { AlertsPage } from './pages/AlertsPage';
import { anItem, aPerson, expect, test } from './support/fixtures';

const dana = aPerson({ name: 'Dana' });
const deck = anItem({ title: 'Send the deck', personId: dana.id, dueAt: '2027-01-07' });
const records = { person: [dana], item: [deck] };

test('the settings list upcoming alerts, hide their titles and switch them off', async ({ app }) => {
  const alerts = new AlertsPage(app);
  await app.start({ path: 'alerts', records });
  await expect(app.text('You promised this to Dana. Due tomorrow.')).toBeVisible();
  await app.expectAccessible();

  await alerts.toggle('hide');
  await expect(app.text(/Dana|deck/)).toHaveCount(0);
  await expect.poll(async () => (await alerts.firstPending('single')).title).toBe('A promise you made');

  await alerts.toggle('ring');
  await expect(app.text(app.t('nudges.notRinging'))).toBeVisible();
  await expect.poll(alerts.pending).toEqual([]);
});

test('a banner says that notifications are off, and turns them on', async ({ app }) => {
  const alerts = new AlertsPage(app);
  await app.start({ path: 'alerts', records, language: 'ar' });
  await alerts.changeSystem({ scheduler: { permission: 'unasked' } });
  await app.button(app.t('nudges.banner.turnOn')).click();
  await expect(app.text(app.t('nudges.banner.off'))).toBeHidden();
  await app.button(app.t('nudges.settings.test')).click();
  await expect(app.text(app.t('nudges.settings.testSent'))).toBeVisible();
});

test('allowing the calendar moves the nudge into a free gap', async ({ app }) => {
  await app.start({ path: 'alerts', records });
  const morning = { start: Date.parse('2027-01-06T09:00+03:00'), end: Date.parse('2027-01-06T12:00+03:00') };
  await new AlertsPage(app).changeSystem({ calendar: { permission: 'unasked', events: [morning] } });
  await app.button(/^Calendar, Off/).click();
  await expect(app.text('Today · 12:00')).toBeVisible();
  await expect(app.text('You are free for 5 hours.')).toBeVisible();
});

test('a group alert opens its list, where each item can be finished or snoozed', async ({ app }) => {
  const alerts = new AlertsPage(app);
  const item = ['One', 'Two', 'Three', 'Four'].map((title) => anItem({ title, dueAt: '2027-01-07' }));
  await app.start({ path: 'alerts', records: { item: [...item, anItem({ title: 'Undated' })] } });
  await alerts.press(await alerts.firstPending('group'), 'open');
  await expect(app.button(/^Follow up: /)).toHaveCount(4);
  await app.expectAccessible();

  await app.button('Done: One').click();
  await expect(app.button(/^Follow up: /)).toHaveCount(3);
  await app.button('Snooze 1 day: Two').click();
  await expect(app.button(/^Snooze 1 day: /)).toHaveCount(2);
});

test('a single alert opens its item', async ({ app }) => {
  const alerts = new AlertsPage(app);
  await app.start({ records: { ...records, item: [anItem({ title: 'Undated' }), deck] } });
  await alerts.press(await alerts.firstPending('single'), 'open');
  await expect(app.page).toHaveURL(new RegExp(`item/${deck.id}`));
  await expect(app.field('Title')).toHaveValue('Send the deck');
});

test('Snooze on an alert plans the next one, and Follow up opens a draft', async ({ app }) => {
  const alerts = new AlertsPage(app);
  await app.start({ path: 'alerts', records });
  const alert = await alerts.firstPending('single');
  await alerts.press(alert, 'snooze');
  await expect(app.text('Tomorrow · 09:00')).toBeVisible();
  await alerts.press(alert, 'followUp');
  await expect(app.page).toHaveURL(new RegExp(`follow-up/${deck.id}`));
});

test('an undated promise takes a reminder, and says when it could not ring', async ({ app }) => {
  const alerts = new AlertsPage(app);
  const call = anItem({ title: 'Call the bank' });
  await app.start({ path: `item/${call.id}`, records: { item: [call] } });
  await app.button('Remind me: No reminder').click();
  await app.button('This evening, 18:00').click();
  await app.button('Save').click();
  await expect(app.text('Your own reminder')).toBeVisible();
  expect((await alerts.firstPending('single')).fireAt).toBe(Date.parse('2027-01-06T18:00+03:00'));

  await alerts.changeSystem({ scheduler: { permission: 'refused' } });
  await expect(app.text(app.t('nudges.banner.off'))).toBeVisible();
  await expect(app.text('Your own reminder')).toHaveCount(0);
});

test('Today says that ringing is off, and turns it on', async ({ app }) => {
  await app.start({ records, device: { ringEnabled: false } });
  await app.button(app.t('nudges.banner.turnOnRinging')).click();
  await new AlertsPage(app).firstPending('single');
  await expect(app.text(app.t('nudges.banner.notRinging'))).toHaveCount(0);
});
