import { addDays, clockTime } from '@/domain/time/days';
import { makeDue } from '@/domain/time/due';
import { meeting, startNudgingDevice } from '@/testing/nudging';
import { changeSettings } from '../settings';

const WED = '2027-01-06';
const events = [meeting(WED, '09:00', '12:00'), meeting(WED, '12:45', '17:00')];
const deck = { title: 'Send the deck', person: { id: null, name: 'Dana' }, dueAt: makeDue(WED, '17:00') };

async function wordedFor(drafts, { settings = {}, device = {} } = {}) {
  const phone = await startNudgingDevice({ events });
  await changeSettings(phone.core, settings);
  await phone.core.setDevice(device);
  for (const draft of drafts) await phone.capture(draft);
  await phone.core.settled();
  return Object.assign(
    phone.scheduler.pending().map(({ title, body }) => `${title} | ${body}`),
    { labels: phone.scheduler.system.labels },
  );
}

test('each alert says who, what and when, as of its own day', async () => {
  expect((await wordedFor([deck])).slice(0, 4)).toEqual([
    'Send the deck | You promised this to Dana. Due today at 17:00. You are free for 45 minutes.',
    'Send the deck | You promised this to Dana. Last call: due today at 17:00.',
    'Your morning brief | Start with “Send the deck” for Dana in your free gap at 09:00: it’s 1 day late.',
    'Send the deck | You promised this to Dana. Was due 1 day ago. Finish it, or agree a new date.',
  ]);
});

test('alerts and their buttons follow the app’s language', async () => {
  const contract = { title: 'العقد', direction: 'owed_to_me', person: { id: null, name: 'أحمد' }, dueAt: '2027-01-07' };
  const worded = await wordedFor([contract], { settings: { uiLanguage: 'ar', arabicDigits: true } });
  expect(worded[0]).toBe('العقد | وعدٌ لك من أحمد. موعده غدًا. لديك وقت فراغ لمدة ٤٥ دقيقة.');
  expect(worded).toContain('العقد | وعدٌ لك من أحمد. فات موعده منذ ٣ أيام. حان وقت المتابعة.');
  expect(worded.labels.actions.done).toBe('تم');
});

test('a group names three of its items, urgent ones first', async () => {
  const drafts = ['A', 'B', 'C', 'D'].map((title) => ({ title, dueAt: WED }));
  const [first] = await wordedFor([...drafts, { title: 'E', dueAt: '2027-01-07', urgency: 'high' }]);
  expect(first).toBe('5 promises need you | E, A, B and 2 more\nYou are free for 45 minutes.');
});

const crowd = Array.from({ length: 65 }, (_, index) => ({
  ...deck,
  dueAt: makeDue(addDays(WED, 1 + (index % 13)), clockTime(11 + Math.floor(index / 13), 0)),
}));

test('a brief that absorbs a day states the time of each last call', async () => {
  const lastBrief = (await wordedFor(crowd)).at(-2);
  expect(lastBrief).toContain('Last call at 10:45, due today at 11:00: Send the deck (Dana)');
  expect(lastBrief).toContain('Last call at 14:45, due today at 15:00');
});

test('hidden alerts hold no title and no name', async () => {
  const worded = await wordedFor([deck, ...crowd], { device: { hideInAlerts: true } });
  expect(worded.filter((text) => /deck|Dana/.test(text))).toEqual([]);
  expect(worded).toContain('A promise you made | Last call: due today at 17:00.');
});
