import { at, moveTo, WEDNESDAY_10AM } from '@/testing/clock';
import { meeting, shown } from '@/testing/nudging';
import { anItem } from '@/testing/records';
import { makeDue } from '../time/due';
import { DEFAULT_SETTINGS } from '../records/settings';
import { busyTimes } from './gaps';
import { importedNudges } from './imported';
import { NOTHING_LATELY, outlookAt } from './outlook';
import { planNudges } from './plan';

const [WED, THU] = ['2027-01-06', '2027-01-07'];

/** Plans one item at each step in turn. A step keeps the date, settings and events of the one before. */
function planned(...steps) {
  let scene = { now: WEDNESDAY_10AM, events: null, settings: {}, stored: [], briefs: [] };
  let plan;
  for (const step of steps) {
    scene = { ...scene, ...step };
    if (step.zone) moveTo(step.zone);
    const busy = scene.events && busyTimes(scene.events);
    const sentBriefs = scene.briefs.filter(({ fireAt }) => fireAt <= at(scene.now));
    const outlook = outlookAt(at(scene.now), { ...DEFAULT_SETTINGS, ...scene.settings }, busy, {
      ...NOTHING_LATELY,
      sentBriefs,
    });
    plan = planNudges([anItem({ id: 'a', dueAt: scene.dueAt })], scene.stored, outlook);
    scene.stored = [...plan.fired, ...plan.upcoming];
    scene.briefs = [...sentBriefs, ...plan.briefs];
  }
  const times = (wanted) =>
    plan.upcoming.filter(({ kind }) => kind === wanted).map((n) => shown(n.fireAt) + (n.silent ? ' silent' : ''));
  return { ...plan, pre: times('pre_due'), last: times('last_call'), chases: times('late_chase') };
}

describe('pre-due nudges with a calendar', () => {
  test('acceptance check 4: busy from 9 to 12, an item due at 17:00 is nudged at 12:00', () => {
    const plan = planned({ dueAt: makeDue(WED, '17:00'), events: [meeting(WED, '09:00', '12:00')] });
    expect(plan).toMatchObject({ pre: ['01-06 12:00'], last: ['01-06 16:45'] });
  });

  test.each([
    ['a gap under way waits half an hour', [meeting(WED, '10:45', '13:00')], '10:30'],
    ['a gap under way that ends too soon gives way', [meeting(WED, '10:44', '13:00')], '13:00'],
    ['14 free minutes are no gap', [meeting(WED, '09:00', '11:00'), meeting(WED, '11:14', '14:00')], '14:00'],
    ['overlapping events join', [meeting(WED, '08:00', '15:00'), meeting(WED, '09:00', '11:00')], '15:00'],
    ['an event from days before counts', [{ start: at('2027-01-02T09:00'), end: at(`${WED}T16:00`) }], '16:00'],
    ['an event with no length splits nothing', [meeting(WED, '10:20', '10:20')], '10:30'],
    ...['allDay', 'free', 'cancelled', 'declined'].map((mark) => [
      `${mark} is not busy`,
      [meeting(WED, '09:00', '12:00', { [mark]: true })],
      '10:30',
    ]),
  ])('%s', (_, events, time) => {
    expect(planned({ dueAt: WED, events }).pre).toEqual([`01-06 ${time}`]);
  });

  test('a gap must fit before the due time', () => {
    expect(planned({ dueAt: makeDue(WED, '12:10'), events: [meeting(WED, '09:00', '12:00')] }).pre).toEqual([
      '01-06 10:30',
    ]);
  });

  test('a gap before the eve is silent, and a second nudge rings from the eve', () => {
    const scene = { dueAt: '2027-01-14', events: [meeting('2027-01-13', '09:00', '11:00')] };
    expect(planned(scene).pre).toEqual(['01-06 10:30 silent', '01-13 11:00']);
    expect(planned(scene, { now: '2027-01-07T10:00' }).pre).toEqual(['01-13 11:00']);
    expect(planned({ ...scene, settings: { earlyNudges: false } }).pre).toEqual(['01-13 11:00']);
  });

  test('with no gap from the eve on, the second nudge rings at its start of work', () => {
    const events = [{ start: at('2027-01-13T00:00'), end: at('2027-01-15T00:00') }];
    expect(planned({ dueAt: '2027-01-14', events }).pre).toEqual(['01-06 10:30 silent', '01-13 09:00']);
  });

  test('a nudge in a gap keeps its time until that time is taken, or too little is left of the gap', () => {
    const first = { dueAt: THU, events: [meeting(WED, '09:00', '12:00')] };
    expect(planned(first, { now: `${WED}T11:00`, events: [] }).pre).toEqual(['01-06 12:00']);
    expect(planned(first, { events: [meeting(WED, '09:00', '14:00')] }).pre).toEqual(['01-06 14:00']);
    expect(planned(first, { events: [...first.events, meeting(WED, '12:05', '14:00')] }).pre).toEqual(['01-06 14:00']);
    expect(planned(first, { events: null }).pre).toEqual(['01-06 10:30']);
  });
});

describe('pre-due nudges without a gap', () => {
  test.each([
    ['on the eve', '2027-01-12', WEDNESDAY_10AM, ['01-11 09:00']],
    ['on Thursday for Sunday', '2027-01-10', WEDNESDAY_10AM, ['01-07 09:00']],
    ['in half an hour once the eve has begun', THU, WEDNESDAY_10AM, ['01-06 10:30']],
    ['in half an hour, just before work', WED, `${WED}T08:45`, ['01-06 09:15']],
    ['at the next start of work', THU, `${WED}T16:30`, ['01-07 09:00']],
    ['not after the deadline', '2027-01-08', `${THU}T18:00`, []],
    ['not at or after the last call', makeDue(WED, '10:45'), WEDNESDAY_10AM, []],
    ['not beyond two weeks', '2027-01-21', WEDNESDAY_10AM, []],
    ['on the plan’s last day', '2027-01-20', WEDNESDAY_10AM, ['01-19 09:00']],
  ])('%s', (_, dueAt, now, pre) => expect(planned({ dueAt, now }).pre).toEqual(pre));

  test('it keeps its time until a gap appears or the hours change', () => {
    const evening = { dueAt: THU, now: `${WED}T18:00` };
    expect(planned(evening, { now: `${THU}T08:45` }).pre).toEqual(['01-07 09:00']);
    expect(planned(evening, { events: [meeting(THU, '09:00', '17:00')] }).pre).toEqual(['01-07 09:00']);
    expect(planned(evening, { events: [meeting(THU, '09:00', '11:00')] }).pre).toEqual(['01-07 11:00']);
    expect(planned(evening, { settings: { workStart: '08:00' } }).pre).toEqual(['01-07 08:00']);
  });

  test('once fired it stays fired, until there is a new date', () => {
    const fired = [{ dueAt: THU }, { now: `${WED}T10:30` }];
    expect(planned(...fired).pre).toEqual([]);
    expect(planned(...fired, { dueAt: '2027-01-08' }).pre).toEqual(['01-07 09:00']);
    expect(planned(...fired, { dueAt: '2027-01-08' }, { dueAt: THU }).pre).toEqual([]);
  });

  test('one that lay beyond the plan was not counted as fired', () => {
    expect(planned({ dueAt: '2027-01-27' }, { now: '2027-01-27T10:00' }).pre).toEqual(['01-27 10:30']);
  });
});

describe('last calls', () => {
  test('a timed item rings at any hour, once', () => {
    const dueAt = makeDue('2027-01-09', '00:05');
    expect(planned({ dueAt }).last).toEqual(['01-08 23:50']);
    expect(planned({ dueAt }, { now: '2027-01-08T23:55' }).last).toEqual([]);
    expect(planned({ dueAt, now: '2027-01-08T23:55' }).last).toEqual(['01-09 00:05']);
  });

  test.each([
    ['18:00', ['01-06 19:00']],
    ['20:59', ['01-06 21:59']],
    ['21:00', []],
    ['10:00', []],
  ])('an untimed item first planned on its day at %s', (time, last) => {
    expect(planned({ dueAt: WED, now: `${WED}T${time}` }).last).toEqual(last);
  });

  test('it is planned only the first time, and only after the brief', () => {
    const friday = '2027-01-08';
    expect(planned({ dueAt: friday, now: `${friday}T07:00` }, { now: `${friday}T12:00` }).last).toEqual([]);
    expect(planned({ dueAt: WED, now: `${WED}T18:00` }, { now: `${WED}T18:30` }).last).toEqual(['01-06 19:00']);
    expect(planned({ dueAt: WED, now: `${WED}T18:00` }, { now: `${WED}T19:30` }).last).toEqual([]);
  });
});

describe('late chases', () => {
  test('acceptance check 5: an item due on Thursday is chased from Sunday at the start of work', () => {
    expect(planned({ dueAt: THU }).chases).toEqual(['01-10 09:00', '01-11 09:00', '01-12 09:00']);
  });

  test('those whose time has passed are not made up', () => {
    expect(planned({ dueAt: '2027-01-04' }).chases).toEqual(['01-07 09:00']);
    expect(planned({ dueAt: '2026-12-01' }).chases).toEqual([]);
  });

  test('a later start of work does not repeat the day’s chase', () => {
    const steps = [{ dueAt: '2027-01-04', now: `${WED}T08:00` }, { now: WEDNESDAY_10AM }];
    expect(planned(...steps, { settings: { workStart: '11:00' } }).chases).toEqual(['01-07 11:00']);
  });

  test('there are three in all, whatever the working days become', () => {
    const steps = [{ dueAt: THU }, { now: '2027-01-11T10:00' }, { settings: { workingDays: [2, 3, 4] } }];
    expect(planned(...steps).chases).toHaveLength(1);
  });

  test('after a flight they follow the local clock, and none fires twice', () => {
    const landed = planned({ dueAt: THU }, { zone: 'Europe/London', now: '2027-01-09T12:00' });
    expect(landed.chases).toEqual(['01-10 09:00', '01-11 09:00', '01-12 09:00']);
    moveTo('Asia/Riyadh');
    const later = planned({ dueAt: THU }, { zone: 'America/Los_Angeles', now: '2027-01-09T23:00' });
    expect(later.chases).toEqual(['01-11 09:00', '01-12 09:00']);
    moveTo('Asia/Riyadh');
  });
});

describe('never unannounced', () => {
  const SAT = '2027-01-09';
  const late = { dueAt: SAT, now: `${THU}T16:40` };
  const briefOff = { settings: { morningBriefEnabled: false } };

  test('with the brief off, what has no room for a nudge rings at the start of work on its day, once', () => {
    expect(planned({ ...late, ...briefOff }).pre).toEqual(['01-09 09:00']);
    expect(planned({ ...late, ...briefOff }, { now: `${SAT}T08:45` })).toMatchObject({
      pre: ['01-09 09:00'],
      last: [],
    });
    expect(planned({ ...late, ...briefOff }, { now: `${SAT}T09:30` })).toMatchObject({ pre: [], last: [] });
    expect(planned({ dueAt: SAT, now: `${SAT}T07:00`, ...briefOff }).pre).toEqual(['01-09 09:00']);
  });

  test('a brief, sent or to come, is announcement enough, and so is a nudge on the eve', () => {
    expect(planned(late).pre).toEqual([]);
    expect(planned(late, { now: `${SAT}T08:30` })).toMatchObject({ pre: [], last: [] });
    expect(planned({ dueAt: SAT, ...briefOff }, { now: `${THU}T12:00` }).pre).toEqual([]);
  });

  test('a brief that is switched off, or moved into the past, is made up for', () => {
    expect(planned(late, briefOff).pre).toEqual(['01-09 09:00']);
    expect(planned(late, { now: `${SAT}T07:30`, settings: { morningBriefAt: '07:00' } }).last).toEqual(['01-09 08:30']);
  });
});

describe('time off', () => {
  const away = { timeOff: [{ from: '2027-01-10', to: '2027-01-14' }] };

  test('nudges and chases keep out of it, and what is due inside is announced by its brief', () => {
    const plan = planned({ dueAt: '2027-01-12', settings: away });
    expect(plan).toMatchObject({ pre: ['01-07 09:00'], chases: ['01-17 09:00', '01-18 09:00', '01-19 09:00'] });
    expect(plan.briefs.map(({ day }) => day.slice(8))).toEqual(['12', '17', '18', '19']);
  });

  test('setting it, and taking it back, moves a nudge that was already placed', () => {
    expect(planned({ dueAt: '2027-01-17' }, { settings: away }).pre).toEqual(['01-07 09:00']);
    expect(planned({ dueAt: '2027-01-17', settings: away }, { settings: {} }).pre).toEqual(['01-14 09:00']);
  });

  test('other hours hold for their days alone', () => {
    const timeOff = [{ from: THU, to: '2027-01-10', hours: { workStart: '21:00', workEnd: '24:00' } }];
    const scene = { dueAt: '2027-01-08', settings: { timeOff } };
    expect(planned(scene)).toMatchObject({
      pre: ['01-07 21:00'],
      chases: ['01-10 21:00', '01-11 09:00', '01-12 09:00'],
    });
    const events = [meeting(THU, '21:00', '23:45')];
    expect(planned({ ...scene, events }).pre).toEqual(['01-06 10:30 silent', '01-07 23:45']);
  });
});

test('an undated item gets no nudge and no notification', () => {
  expect(planned({ dueAt: null })).toMatchObject({ upcoming: [], notifications: [] });
});

test('fired nudges of an old date are forgotten in time', () => {
  expect(planned({ dueAt: THU }, { now: '2027-01-13T10:00', dueAt: null }).fired).toHaveLength(4);
  expect(planned({ dueAt: THU }, { now: '2027-02-13T10:00', dueAt: null }).fired).toEqual([]);
});

describe('nudges from a backup', () => {
  const imported = (dueAt, nudge, postponements = []) =>
    importedNudges([{ id: 'n', itemId: 'a', kind: 'pre_due', state: 'fired', fireAt: at(`${WED}T09:00`), ...nudge }], {
      items: [{ id: 'a', dueAt }],
      postponements,
      week: DEFAULT_SETTINGS,
    });

  test('they do not fire again, and go with an item that is missing', () => {
    expect(planned({ dueAt: THU, stored: imported(THU, {}) }).pre).toEqual([]);
    expect(imported(THU, { itemId: 'gone', dueAt: THU })).toEqual([]);
  });

  test('one from before the eve was early, so the item still rings', () => {
    const dueAt = '2027-01-14';
    expect(planned({ dueAt, events: [], stored: imported(dueAt, {}) }).pre).toEqual(['01-13 09:00']);
  });

  test('one from before a postponement was for the old date', () => {
    const move = { itemId: 'a', fromDueAt: WED, at: at(`${WED}T09:30`) };
    expect(planned({ dueAt: THU, stored: imported(THU, {}, [move]) }).pre).toEqual(['01-06 10:30']);
  });
});
