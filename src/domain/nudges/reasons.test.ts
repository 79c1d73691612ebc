import { at, WEDNESDAY_10AM } from '@/testing/clock';
import { anItem } from '@/testing/records';
import { inLedgerOrder } from '../ledger/sections';
import { DEFAULT_SETTINGS } from '../records/settings';
import { addDays, clockTime, clockTimeOf, dayOf } from '../time/days';
import { makeDue } from '../time/due';
import { outlookAt } from './outlook';
import { planNudges } from './plan';
import { explainNudges } from './reasons';

const told = (nudges) =>
  nudges.map(
    ({ fireAt, reason, mergedInto }) => `${dayOf(fireAt).slice(8)} ${clockTimeOf(fireAt)} ${mergedInto ?? reason}`,
  );

test('an item is told what will really ring, where the budget merged its nudges', () => {
  const open = inLedgerOrder(
    Array.from({ length: 65 }, (_, index) =>
      anItem({ dueAt: makeDue(addDays('2027-01-07', index % 13), clockTime(11 + Math.floor(index / 13), 0)) }),
    ),
  );
  const outlook = outlookAt(at(WEDNESDAY_10AM), DEFAULT_SETTINGS, null);
  const { upcoming, notifications } = planNudges(open, [], outlook);
  const explain = (item) =>
    told(
      explainNudges(
        item,
        upcoming.filter(({ itemId }) => itemId === item.id),
        outlook,
        notifications,
      ),
    );
  expect(explain(open[0]).slice(0, 2)).toEqual(['06 10:30 slot', '07 10:45 lastCall']);
  expect(explain(open.at(-1)).slice(0, 3)).toEqual(['18 08:00 brief', '19 08:00 brief', '20 09:00 chase']);
});

test.each([
  [true, '09 08:00 brief'],
  [false, '09 09:00 dueDay'],
])('with no room for a nudge and the brief %p, the first to come is %s', (morningBriefEnabled, first) => {
  const outlook = outlookAt(at('2027-01-07T16:40'), { ...DEFAULT_SETTINGS, morningBriefEnabled }, null);
  expect(told(explainNudges(anItem({ dueAt: '2027-01-09' }), [], outlook))[0]).toBe(first);
});
