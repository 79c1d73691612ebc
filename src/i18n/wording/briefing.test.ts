import fc from 'fast-check';
import { byId } from '@/domain/common/collections';
import { toWesternDigits, withoutUnseen } from '@/domain/common/text';
import { inLedgerOrder } from '@/domain/ledger/sections';
import { DEFAULT_SETTINGS } from '@/domain/records/settings';
import { addDays, daysBetween, daysFrom, weekdayOf } from '@/domain/time/days';
import { dueDay, dueTime, makeDue } from '@/domain/time/due';
import { briefingFor } from '@/domain/today/briefing';
import { at, moveTo, SEEDED } from '@/testing/clock';
import { anItem, aPerson } from '@/testing/records';
import { wordsFor } from '../words';
import { briefingSentences } from './briefing';

const WEDNESDAY = '2027-01-06';
const people = byId(['Ahmed', 'Dana'].map((name) => aPerson({ id: name, name })));
const between = (day, from, to) => ({ start: at(`${day}T${from}`), end: at(`${day}T${to}`) });

function said(items, { language = 'en', hidden = false, now = at(`${WEDNESDAY}T10:00`), ...facts } = {}) {
  const briefing = briefingFor({ open: inLedgerOrder(items), week: DEFAULT_SETTINGS, now, ...facts });
  return briefingSentences(briefing, { words: wordsFor(language, true), people, now, hidden }).map(withoutUnseen);
}

const ahmeds = (title, dueAt) => anItem({ title, dueAt, personId: 'Ahmed', direction: 'owed_to_me' });
const DECK = { title: 'Send the deck', personId: 'Dana', dueAt: WEDNESDAY, urgency: 'high' };

test('it says where to start, when, and what belongs together', () => {
  const open = [anItem(DECK), ahmeds('A', '2027-01-04'), ahmeds('B', '2027-01-05'), ahmeds('C', WEDNESDAY)];
  const free = [between(WEDNESDAY, '09:00', '10:10'), between(WEDNESDAY, '12:00', '13:00')];
  expect(said(open, { free })).toEqual([
    'Start with “Send the deck” for Dana in your free gap at 12:00: it’s urgent and due today.',
    'Ahmed owes you 3 things by today: chase them together.',
    'In all, 1 to deliver, 1 to collect and 2 late.',
  ]);
  expect(said(open, { language: 'ar' }).slice(0, 2)).toEqual([
    'ابدأ بإنجاز «Send the deck» (Dana)، فهو عاجل ومستحق اليوم.',
    'لك عند Ahmed ٣ وعود حتى اليوم: تابعها معًا.',
  ]);
  const followUps = new Map(open.map(({ id }) => [id, { at: at(`${WEDNESDAY}T09:00`) }]));
  expect(said(open, { followUps }).join()).not.toContain('together');
  expect(said(open.slice(2), { followUps: new Map([...followUps].slice(2, 3)) }).join()).not.toContain('together');
  expect(said(open.slice(1), { followUps })[0]).toBe(
    'Watch for an answer on “B” from Ahmed, chased today: it’s 1 day late.',
  );
});

test('the first working day after time off greets, and the next does not', () => {
  const week = { ...DEFAULT_SETTINGS, timeOff: [{ from: '2027-01-03', to: '2027-01-07' }] };
  const open = [ahmeds('Lease', '2026-12-01'), anItem({ ...DECK, dueAt: '2027-01-04' })];
  expect(said(open, { week, now: at('2027-01-10T08:00') }).slice(0, 2)).toEqual([
    'Welcome back. Start with “Send the deck” for Dana: it’s urgent and 6 days late.',
    '1 promise fell due while you were away.',
  ]);
  expect(said(open, { week, now: at('2027-01-11T08:00') }).join()).not.toMatch(/Welcome|away/);
});

// From here the sentences are read back as a person would read them, and checked against the ledger itself.

/** "5" or, in Arabic, the noun in the one form that the number calls for. */
function arabicCount(count, [one, two, few, many, other]) {
  if (count <= 2) return count === 1 ? one : two;
  const ending = count % 100;
  return `${count} ${ending >= 3 && ending <= 10 ? few : ending > 10 ? many : other}`;
}

const SAYING = {
  en: {
    promises: (count) => (count === 1 ? /\b(1|one) promise\b/ : new RegExp(`\\b${count} promises`)),
    daysLate: (count) => ` ${count} day${count === 1 ? '' : 's'} late`,
    owes: (count) => new RegExp(` ${count} things by today`),
    toDeliver: (count) => ` ${count} to deliver`,
    toCollect: (count) => ` ${count} to collect`,
    late: (count) => ` ${count} late`,
    kinds: {
      start: /Start/,
      away: /away/,
      chase: /chase them/,
      deliver: /deliver them/,
      daysOff: /fall.* off/,
      heavy: /heavy/,
      gap: /good time/,
      load: /In all/,
      next: /Next up/,
      dayOff: /your day off/,
      empty: /Nothing is due/,
    },
    urgent: 'urgent',
    today: 'due today',
    past: 'overdue',
  },
  ar: {
    promises: (count) => ` ${arabicCount(count, ['وعد واحد', 'وعدان', 'وعود', 'وعدًا', 'وعد'])}`,
    daysLate: (count) => `متأخر ${arabicCount(count, ['يومًا', 'يومين', 'أيام', 'يومًا', 'يوم'])}`,
    owes: (count) => `${SAYING.ar.promises(count)} حتى اليوم`,
    toDeliver: (count) => `${SAYING.ar.promises(count).trim()} عليك`,
    toCollect: (count) => `${SAYING.ar.promises(count).trim()} لك`,
    late: (count) => arabicCount(count, ['وعد متأخر', 'وعدان متأخران', 'وعود متأخرة', 'وعدًا متأخرًا', 'وعد متأخر']),
    kinds: {
      start: /ابدأ/,
      away: /غيابك/,
      chase: /لك عند/,
      deliver: /عليك تجاه/,
      daysOff: /في عطلتك/,
      heavy: /مزدحم/,
      gap: /يصلح|اغتنمه/,
      load: /المجمل/,
      next: /التالي/,
      dayOff: /اليوم عطلتك/,
      empty: /لا شيء مستحق/,
    },
    urgent: 'عاجل',
    today: 'مستحق اليوم',
    past: 'عن موعده',
  },
};

function claimsOf({ open, day, now, awaySince, free }, saying) {
  const dueIn = (first, last) => open.filter(({ dueAt }) => dueAt && dueDay(dueAt) >= first && dueDay(dueAt) <= last);
  const [late, today, owed] = [dueIn('', addDays(day, -1)), dueIn(day, day), dueIn('', day)];
  const named = (text) => open.find(({ title }) => text.includes(title));
  const isOff = (each) => !DEFAULT_SETTINGS.workingDays.includes(weekdayOf(each));
  const counts = (text, items) => expect(text).toMatch(saying.promises(items.length));
  const together = (direction) => (text) => {
    const items = owed.filter((item) => item.direction === direction && item.personId && text.includes(item.personId));
    expect(items.length).toBeGreaterThan(1);
    expect(text).toMatch(saying.owes(items.length));
  };
  return {
    start(text) {
      const { dueAt, urgency } = named(text);
      const [daysLate, time] = [daysBetween(dueDay(dueAt), day), dueTime(dueAt)];
      expect(text.includes(saying.urgent)).toBe(urgency === 'high');
      expect(text).toContain(daysLate > 0 ? saying.daysLate(daysLate) : (time ?? saying.today));
      expect(text.includes(saying.past)).toBe(daysLate === 0 && !!time && at(`${day}T${time}`) < now);
    },
    away(text) {
      const items = dueIn(awaySince, addDays(day, -1));
      if (items.length) counts(text, items);
      else expect(text).toMatch(/Nothing|لم يتراكم/);
      if (text.includes(saying.urgent))
        expect(text).toMatch(new RegExp(`(, |منها )${items.filter(({ urgency }) => urgency === 'high').length}\\b`));
    },
    chase: together('owed_to_me'),
    deliver: together('i_owe'),
    daysOff(text) {
      expect(isOff(addDays(day, 1))).toBe(true);
      counts(
        text,
        daysFrom(addDays(day, 1), 2)
          .filter(isOff)
          .flatMap((each) => dueIn(each, each)),
      );
    },
    heavy: (text) => counts(text, dueIn(addDays(day, 1), addDays(day, 1))),
    gap(text) {
      const times = text.match(/\d\d:\d\d/g).map((time) => at(`${day}T${time}`));
      const [from, to] = times.length > 1 ? times : [now, times[0]];
      expect(from >= now && free.some(({ start, end }) => start <= from && end === to)).toBe(true);
      expect(owed.filter(({ direction }) => direction === 'i_owe')).toContain(named(text));
    },
    load(text) {
      const toDeliver = today.filter(({ direction }) => direction === 'i_owe').length;
      const parts = Object.entries({ toDeliver, toCollect: today.length - toDeliver, late: late.length });
      for (const [part, count] of parts) if (count) expect(text).toContain(saying[part](count));
    },
    next(text) {
      const next = dueDay(dueIn(addDays(day, 1), '9')[0].dueAt);
      counts(text, dueIn(next, next));
    },
    dayOff: () => expect([isOff(day), owed]).toEqual([true, []]),
    empty: () => expect(owed).toEqual([]),
  };
}

const anyBatch = fc.record({
  size: fc.constantFrom(1, 1, 1, 2, 3, 11, 100),
  offset: fc.constantFrom(null, -100, -11, -3, -2, -1, 0, 0, 0, 1, 1, 2, 5),
  time: fc.constantFrom(null, null, '00:30', '11:00', '16:00'),
  direction: fc.constantFrom('i_owe', 'owed_to_me'),
  personId: fc.constantFrom(null, 'Ahmed', 'Dana'),
  urgency: fc.constantFrom('normal', 'normal', 'high'),
});
const anyMorning = fc.record({
  batches: fc.array(anyBatch, { maxLength: 4 }),
  day: fc.constantFrom(...daysFrom('2027-04-27', 5)),
  clock: fc.constantFrom('08:00', '10:00', '12:30', '23:00'),
  away: fc.constantFrom(false, false, false, true),
  calendar: fc.boolean(),
});

test.each([
  ['en', 'America/Los_Angeles'],
  ['ar', 'Africa/Cairo'],
])('every sentence is true of the ledger, and hidden titles stay hidden (%s, %s)', (language, zone) => {
  moveTo(zone);
  const saying = SAYING[language];
  const met = new Set();
  const holds = fc.property(anyMorning, ({ batches, day, clock, away, calendar }) => {
    const open = inLedgerOrder(
      batches.flatMap(({ size, offset, time, ...fields }, batch) => {
        const dueAt = offset === null ? null : makeDue(addDays(day, offset), time);
        return Array.from({ length: size }, (_, index) =>
          anItem({ ...fields, dueAt, title: `Task${batch}x${index}.` }),
        );
      }),
    );
    const free = calendar ? [between(day, '09:00', '10:30'), between(day, '12:00', '15:00')] : [];
    const facts = { now: at(`${day}T${clock}`), awaySince: away ? addDays(day, -7) : null, free };
    const claims = claimsOf({ open, day, ...facts }, saying);
    const sentences = said(open, { language, ...facts }).map(toWesternDigits);
    expect(sentences.length).toBeLessThanOrEqual(3);
    for (const text of sentences) {
      const kind = Object.keys(saying.kinds).find((each) => saying.kinds[each].test(text));
      met.add(kind);
      claims[kind](text);
    }
    expect(said(open, { language, hidden: true, ...facts }).join()).not.toMatch(/Task|Ahmed|Dana/);
  });
  fc.assert(holds, { ...SEEDED, numRuns: 300 });
  expect([...met].sort()).toEqual(Object.keys(saying.kinds).sort());
});
