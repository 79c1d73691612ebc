import fc from 'fast-check';
import { addDays, instantAt } from '@/domain/time/days';
import { dueDay, makeDue } from '@/domain/time/due';
import { inLedgerOrder } from '@/domain/ledger/sections';
import { snoozedDue } from '@/domain/ledger/moving';
import { ringsFor } from '@/domain/today/rings';
import { alertsAfter } from '@/domain/widgets/alerts';
import { spokenAnswer } from '@/domain/widgets/answers';
import { countText } from '@/domain/widgets/countText';
import { SCOPES } from '@/domain/widgets/snapshotFormat';
import { viewOf } from '@/domain/widgets/view';
import { rowDueText } from '@/i18n/wording/item';
import { wordsFor } from '@/i18n/words';
import { at, moveTo, SEEDED, ZONES } from '@/testing/clock';
import { anItem, aPerson } from '@/testing/records';
import { anAction, anAlert, itemsAround, stateWith } from '@/testing/widgets';
import { wordsIn } from '../core/words';
import { notificationsOf } from './notifications';
import { snapshotJson } from './sharing';
import { snapshotOf } from './snapshot';

const NOW = at('2027-01-06T10:00');
const due = (id, dueAt, fields = {}) => anItem({ id, title: id, dueAt, ...fields });
const idsOf = (view) => view.rows.map(({ id }) => id);
const inArabic = (state) => ({ ...state, settings: { ...state.settings, uiLanguage: 'ar', arabicDigits: true } });

afterEach(() => moveTo('Asia/Riyadh'));

test('one late item leads, then today, the other late ones, upcoming and undated', () => {
  const state = stateWith([
    due('undated', null),
    due('oldest', '2026-12-01'),
    due('monday', '2027-01-04'),
    due('monday-timed', makeDue('2027-01-04', '09:00')),
    due('friday', '2027-01-08'),
    due('today', '2027-01-06'),
    due('today-urgent', '2027-01-06', { urgency: 'high', direction: 'owed_to_me' }),
  ]);
  expect(idsOf(viewOf(snapshotOf(state), NOW))).toEqual([
    'monday-timed',
    'today-urgent',
    'today',
    'monday',
    'oldest',
    'friday',
    'undated',
  ]);
  expect(viewOf(snapshotOf(state), NOW)).toMatchObject({ date: '2027-01-06', todayCount: 2, lateCount: 3 });
});

test('the latest urgent one leads however many are later, and the next takes over once it is ticked', () => {
  const snapshot = snapshotOf(
    stateWith([
      due('older-urgent', '2026-11-01', { urgency: 'high' }),
      due('urgent', '2026-12-01', { urgency: 'high' }),
      ...Array.from({ length: 40 }, (_, index) => due(`late-${10 + index}`, '2027-01-05')),
      due('today', '2027-01-06'),
    ]),
  );
  const nextThree = (...ids) =>
    idsOf(
      viewOf(
        snapshot,
        NOW,
        ids.map((id) => anAction('done', id, NOW - 9000)),
      ),
    ).slice(0, 3);
  expect(nextThree()).toEqual(['urgent', 'today', 'late-10']);
  expect(nextThree('urgent')).toEqual(['older-urgent', 'today', 'late-10']);
  expect(nextThree('urgent', 'older-urgent')).toEqual(['late-10', 'today', 'late-11']);
});

test('Snooze on an own reminder dates an undated item, and only Done stops the reminder', () => {
  const state = stateWith([due('A', null), due('B', makeDue('2027-01-06', '15:00'))]);
  const evening = at('2027-01-06T20:00');
  const alerts = [anAlert('own', ['B'], evening, evening), anAlert('nudge', ['B'], evening)];
  const snapshot = snapshotOf(state, { notifications: notificationsOf(state, alerts) });
  const pendingAfter = (kind, id) =>
    alertsAfter(snapshot, NOW, [anAction(kind, id, NOW)]).map(({ content, fireAt }) => [fireAt, content.timeSensitive]);
  expect(pendingAfter('done', 'B')).toEqual([]);
  expect(pendingAfter('snooze', 'B')).toEqual([
    [evening, true],
    [at('2027-01-07T14:45'), true],
  ]);
  expect(pendingAfter('snooze', 'A').at(-1)).toEqual([at('2027-01-07T09:00'), false]);
  expect(viewOf(snapshot, NOW, [anAction('snooze', 'A', NOW)]).rows[1]).toMatchObject({ id: 'A', due: 'Tomorrow' });
});

test('with the app closed it turns over at midnight, and after 14 days shows no figures', () => {
  const snapshot = snapshotOf(stateWith([due('wednesday', '2027-01-06'), due('thursday', '2027-01-07')]));
  expect(viewOf(snapshot, at('2027-01-07T07:00'))).toMatchObject({
    todayCount: 1,
    lateCount: 1,
    rows: [
      { id: 'wednesday', due: '1 day late', late: true },
      { id: 'thursday', due: '', late: false },
    ],
  });
  expect(viewOf(snapshot, at('2027-01-19T23:59')).lateCount).toBe(2);
  expect(viewOf(snapshot, at('2027-01-20T00:00'))).toBeNull();
  expect(viewOf(snapshot, at('2027-01-05T23:00'))).toBeNull();
});

test('a row ticked twice stays in place for a moment, and only it is done', () => {
  const snapshot = snapshotOf(stateWith(['A', 'B', 'C'].map((id) => due(id, '2027-01-06'))));
  const ticks = [anAction('done', 'A', NOW), anAction('done', 'A', NOW + 200)];
  const held = viewOf(snapshot, NOW + 300, ticks);
  expect(held.rows.map(({ ticked }) => ticked)).toEqual([true, false, false]);
  expect(held).toMatchObject({ todayCount: 2, rings: { dueToday: { done: 1, total: 3 } } });
  expect(idsOf(viewOf(snapshot, NOW + snapshot.undoMilliseconds, ticks))).toEqual(['B', 'C']);
  expect(viewOf(snapshot, NOW + 2000, [anAction('undo', 'A', NOW + 1000), ...ticks])).toEqual(viewOf(snapshot, NOW));
});

/** Worked out the slow, plain way, from the items themselves. */
function whatTheAppShows(items, day) {
  const open = inLedgerOrder(items.filter(({ status }) => status === 'open'));
  const dayOf = ({ dueAt }) => (dueAt ? dueDay(dueAt) : 'never');
  const late = open.filter((item) => dayOf(item) < day).sort((a, b) => dayOf(b).localeCompare(dayOf(a)));
  const today = open.filter((item) => dayOf(item) === day);
  const lead = [...late.filter(({ urgency }) => urgency === 'high'), ...late].slice(0, 1);
  const order = [
    ...lead,
    ...today,
    ...late.filter((item) => item !== lead[0]),
    ...open.filter((item) => dayOf(item) > day),
  ];
  const rings = ringsFor(
    open,
    items.filter(({ status }) => status === 'done'),
    day,
  );
  const figures = { openCount: open.length, todayCount: today.length, lateCount: late.length, rings };
  return { figures, ids: order.map(({ id }) => id) };
}

test.each(ZONES)('in %s, the snapshot less the inbox is what the app would show', (zone) => {
  moveTo(zone);
  // Cairo's clocks change within these 14 days.
  const first = '2027-04-21';
  const tap = fc.record({
    row: fc.nat(9),
    daysEarlier: fc.nat(3),
    snooze: fc.constantFrom(false, false, false, false, true),
  });
  const taps = fc.array(tap, { maxLength: 6 });
  fc.assert(
    fc.property(itemsAround(first, 150), fc.nat(13), fc.constantFrom(...SCOPES), taps, (items, offset, scope, taps) => {
      const state = stateWith(items, first);
      const snapshot = snapshotOf(state, { notifications: notificationsOf(state, []) });
      const after = new Map(items.map((item) => [item.id, item]));
      const actions = [];
      for (const { row, daysEarlier, snooze } of taps) {
        const tapDay = addDays(first, Math.max(0, offset - daysEarlier));
        const time = instantAt(tapDay, '11:00');
        const item = after.get(viewOf(snapshot, time).rows[row]?.id);
        if (!item || actions.some(({ itemId }) => itemId === item.id) || (snooze && !snapshot.snoozes[item.id]))
          continue;
        actions.push(anAction(snooze ? 'snooze' : 'done', item.id, time));
        after.set(item.id, {
          ...item,
          ...(snooze ? { dueAt: snoozedDue(item.dueAt, tapDay) } : { status: 'done', completedAt: time }),
        });
      }
      const day = addDays(first, offset);
      const expected = whatTheAppShows(
        [...after.values()].filter(({ direction }) => [direction, 'both'].includes(scope)),
        day,
      );
      const view = viewOf(snapshot, instantAt(day, '12:00'), actions, scope);
      expect(view).toMatchObject(expected.figures);
      for (const { id, due } of view.rows) expect(due).toBe(rowDueText(wordsIn(state), after.get(id).dueAt, day));
      if (actions.every(({ kind }) => kind === 'done'))
        expect(idsOf(view).slice(0, 10)).toEqual(expected.ids.slice(0, 10));
    }),
    { ...SEEDED, numRuns: 30 },
  );
});

test('ten times the items make it no larger', () => {
  const sizeWith = (count) => {
    const items = Array.from({ length: count }, (_, index) =>
      due(`${100_000 + index}`, addDays('2027-01-01', index % 25), { direction: index % 2 ? 'i_owe' : 'owed_to_me' }),
    );
    const state = stateWith(items);
    const data = { kind: 'brief', itemIds: items.map(({ id }) => id), fireAt: NOW };
    const brief = { id: 'brief', fireAt: NOW, title: '', body: '', silent: false, category: null, data };
    return snapshotJson(snapshotOf(state, { notifications: notificationsOf(state, [brief]) })).length;
  };
  expect(sizeWith(10_000)).toBeLessThan(sizeWith(1000) * 1.02);
});

test.each(['en', 'ar'])('every count is worded as the app words it in %s', (language) => {
  const snapshot = snapshotOf(language === 'ar' ? inArabic(stateWith([])) : stateWith([]));
  for (let count = 0; count < 1250; count += 1) {
    expect(countText(snapshot, snapshot.labels.todayCount, count)).toBe(
      wordsFor(language, true).t('widgets.todayCount', { count }),
    );
  }
});

test('a title keeps its own direction in a widget of the other language', () => {
  const titleIn = (state) => Object.values(snapshotOf(state).items)[0].title;
  expect(titleIn(stateWith([anItem({ title: 'إرسال ملف PDF إلى Sam' })]))).toBe('\u2068إرسال ملف PDF إلى Sam\u2069');
  expect(titleIn(inArabic(stateWith([anItem({ title: 'Send report (v2)' })])))).toBe('\u2068Send report (v2)\u2069');
});

test('hiding titles and names leaves neither in a row', () => {
  const dana = aPerson({ name: 'Dana' });
  const state = stateWith([anItem({ personId: dana.id })], undefined, [dana]);
  expect(viewOf(snapshotOf(state), NOW).rows).toMatchObject([{ title: 'Send the file', party: 'To Dana' }]);
  const hidden = snapshotOf({ ...state, device: { ...state.device, hideInWidgets: true } });
  expect(viewOf(hidden, NOW).rows).toMatchObject([{ title: 'A promise', party: 'I owe' }]);
});

test('half an emoji does not make the file unreadable, and a typed backslash stays', () => {
  const json = snapshotJson(snapshotOf(stateWith([due('a', null, { title: 'Party 🎉 \\ud83d \ud83d' })])));
  expect(JSON.parse(json).items.a.title).toBe('Party 🎉 \\ud83d \ufffd');
});

test('the voice assistant names what is owed, less what was ticked', () => {
  const ahmed = aPerson({ name: 'Ahmed' });
  const mine = ['A', 'B', 'C', 'D', 'E', 'F', 'G'].map((id) => due(id, '2027-01-06'));
  const theirs = due('Contract', null, { direction: 'owed_to_me', personId: ahmed.id });
  const snapshot = snapshotOf(stateWith([...mine, due('Later', '2027-01-09'), theirs], undefined, [ahmed]));
  const ticks = [anAction('done', 'A', NOW), anAction('done', 'Contract', NOW)];
  expect(spokenAnswer('oweToday', snapshot, NOW, ticks)).toBe('You owe 6 things today: B; C; D; E; F; and one more');
  expect(spokenAnswer('whoOwesMe', snapshot, NOW)).toBe('One promise is owed to you: Ahmed, Contract');
  expect(spokenAnswer('whoOwesMe', snapshot, NOW, ticks)).toBe('Nobody owes you anything.');
  expect(spokenAnswer('oweToday', snapshot, at('2027-02-01T10:00'))).toBe('Open Promises to update');
});
