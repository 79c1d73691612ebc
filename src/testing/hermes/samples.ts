// Prints what the rules make of seeded input, one line for each. Every engine must print the same.
import fc from 'fast-check';
import { readIsoText } from '@/domain/backup/isoText';
import { indexPeople, parsePromise } from '@/domain/capture';
import { inLedgerOrder } from '@/domain/ledger/sections';
import { outlookAt } from '@/domain/nudges/outlook';
import { planNudges } from '@/domain/nudges/plan';
import { DEFAULT_SETTINGS } from '@/domain/records/settings';
import { addDays, addMonths, clockTime, dayOf, endOfDay, instantAt, isRealDay } from '@/domain/time/days';
import { makeDue } from '@/domain/time/due';
import { fullDue } from '@/i18n/wording/dates';
import { wordsFor } from '@/i18n/words';
import { anyDay, anyWorkingDays, dayNearAClockChange } from '../arbitraries';
import { SEEDED } from '../clock';
import { anItem } from '../records';
import { readdirSync, readFileSync } from './nodeStandIns';

function show(arbitrary, count, answer) {
  for (const input of fc.sample(arbitrary, { ...SEEDED, numRuns: count })) {
    console.log(JSON.stringify([input, answer(input)]));
  }
}

const upTo = (max) => fc.nat(max).map((value) => String(value).padStart(2, '0'));
const joined = (...parts) =>
  fc.tuple(...parts.map((part) => (typeof part === 'string' ? fc.constant(part) : part))).map((all) => all.join(''));
const day = fc.oneof(anyDay, dayNearAClockChange);
const time = fc.tuple(fc.oneof(fc.nat(3), fc.nat(23)), fc.nat(59)).map(([hour, minute]) => clockTime(hour, minute));
const moment = fc.tuple(day, time);

const dateLike = joined('2027-', upTo(26), '-', upTo(33));
show(dateLike, 200, isRealDay);
show(joined(dateLike, 'T', upTo(26), ':', upTo(76), fc.constantFrom('', ':00.000Z', '+03:00')), 200, readIsoText);
show(moment, 300, ([on, at]) => [
  instantAt(on, at),
  dayOf(instantAt(on, at)),
  endOfDay(on),
  addMonths(on, 1),
  fullDue(wordsFor('ar', true, true), makeDue(on, at), '2027-01-06'),
]);

const cases = readdirSync('fixtures/capture').flatMap((name) =>
  readFileSync(`fixtures/capture/${name}`)
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line)),
);
const people = indexPeople(['Sam', 'Dana Lee', 'أحمد', 'خالد'].map((name) => ({ id: name, name, aliases: [] })));
const sentence = fc.nat(cases.length - 1).map((index) => cases[index].text);
const numbers = joined(
  fc.constantFrom('send it by ', 'we split ', 'أرسله يوم '),
  fc.nat(40),
  fc.constantFrom('/', '-', '.', ':'),
  fc.nat(80),
);
const text = fc.oneof(sentence, numbers, joined(sentence, ' ', numbers), joined(sentence, '. ', sentence));
show(fc.tuple(text, moment, fc.constantFrom('en-GB', 'en-US', 'ar-SA')), 400, ([typed, now, locale]) =>
  parsePromise(typed, { now: instantAt(...now), locale, week: DEFAULT_SETTINGS, people }),
);

const dues = fc.array(fc.tuple(fc.integer({ min: -4, max: 16 }), fc.option(time, { freq: 2 })), { size: 'medium' });
show(fc.tuple(moment, anyWorkingDays, dues), 20, ([[today, at], week, offsets]) => {
  const open = offsets.map(([days, dueAt], index) =>
    anItem({ id: `${index}`, dueAt: makeDue(addDays(today, days), dueAt) }),
  );
  return planNudges(inLedgerOrder(open), [], outlookAt(instantAt(today, at), { ...DEFAULT_SETTINGS, ...week }, null));
});
