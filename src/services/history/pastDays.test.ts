import { makeDue } from '@/domain/time/due';
import { reviewWeeks, weekToOpenOn } from '@/domain/history/review';
import { DEFAULT_SETTINGS } from '@/domain/records/settings';
import { longestWaits } from '@/domain/today/waits';
import { at, moveTo, ZONES } from '@/testing/clock';
import { startDevice } from '@/testing/device';
import { anItem } from '@/testing/records';
import { readClosedCounts, readWeekReview } from './pastDays';

const createdAt = Date.parse('2026-11-01');
const idsOf = (items) => items.map(({ id }) => id);

test.each(ZONES)('a week is reviewed from its first midnight to its last, in %s', async (zone) => {
  moveTo(zone);
  const { core } = await startDevice();
  const done = (id, dueAt, wallTime, fields = {}) =>
    anItem({ id, dueAt, createdAt, status: 'done', completedAt: at(wallTime), ...fields });
  await core.write('import', (writer) =>
    writer.accept('item', [
      done('before', '2026-12-26', '2026-12-26T23:59', { postponeCount: 9 }),
      done('on time', '2026-12-27', '2026-12-27T00:00', { postponeCount: 1 }),
      done('finished late', '2026-12-01', '2027-01-02T23:59'),
      done('undated', null, '2026-12-30T09:00'),
      done('finished after', makeDue('2027-01-02', '23:30'), '2027-01-03T00:00'),
      anItem({ id: 'still late', createdAt, dueAt: '2026-12-29', postponeCount: 3 }),
      anItem({ id: 'due today', dueAt: '2027-01-06' }),
      anItem({ id: 'cancelled', dueAt: '2026-12-29', status: 'cancelled', postponeCount: 5 }),
    ]),
  );
  const review = await readWeekReview(core, '2026-12-27');
  expect(review).toMatchObject({ closed: 3, onTimePercent: 50 });
  expect(idsOf(review.slipped)).toEqual(['finished late', 'still late', 'finished after']);
  expect(idsOf(review.mostPostponed.map(({ item }) => item))).toEqual(['still late', 'on time']);
  expect((await readWeekReview(core, '2027-01-03')).slipped).toMatchObject([{ id: 'finished after' }]);
  expect(await readClosedCounts(core, reviewWeeks('2027-01-06', DEFAULT_SETTINGS))).toEqual([0, 0, 0, 0, 0, 1, 3, 1]);
});

test('the longest waits name five people, each once', () => {
  const open = [...'aabcdefg'].map((personId, index) =>
    anItem({ personId, direction: 'owed_to_me', createdAt: at(`2026-12-0${index + 1}T09:00`) }),
  );
  expect(longestWaits(open.reverse(), '2026-12-11').map(({ personId, days }) => personId + days)).toEqual([
    'a10',
    'b8',
    'c7',
    'd6',
    'e5',
  ]);
});

test('a week that has just begun opens on the one before', () => {
  const days = ['2027-01-09', '2027-01-10', '2027-01-11', '2027-01-12'];
  const opened = days.map((day) => reviewWeeks(day, DEFAULT_SETTINGS)[weekToOpenOn(day, DEFAULT_SETTINGS)]);
  expect(opened).toEqual(['2027-01-03', '2027-01-03', '2027-01-03', '2027-01-10']);
});
