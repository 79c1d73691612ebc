import fc from 'fast-check';
import { selectRecords } from '@/data/records/storage';
import { idsOf } from '@/domain/common/collections';
import { ringOfDay } from '@/domain/history/dayRecord';
import { addDays } from '@/domain/time/days';
import { makeDue } from '@/domain/time/due';
import { ringsFor } from '@/domain/today/rings';
import { at, moveTo, SEEDED } from '@/testing/clock';
import { startDevice } from '@/testing/device';
import { writeUndoably } from '../core/undo';
import { cancelItems, deleteItems, finishItems, moveItems, reopenItems, snoozeItems } from '../items/changes';
import { readClosedCounts, readDays, readWeekReview } from './pastDays';

const SUNDAY = '2027-04-25';

const dayOf = async (core, day) => {
  const [{ kept, missed, moved }] = await readDays(core, day, 1);
  return { kept: idsOf(kept).sort(), missed: idsOf(missed).sort(), moved: idsOf(moved).sort() };
};

test('a missed day stays missed once its promise is finished late', async () => {
  const device = await startDevice({ time: '2027-01-04T09:00' });
  const [late, kept, moved] = await Promise.all([1, 2, 3].map(() => device.capture({ dueAt: '2027-01-04' })));
  await device.core.write('app', (writer) => finishItems(writer, [kept]));
  await device.core.write('app', (writer) => snoozeItems(writer, [moved]));
  await device.openAt('2027-01-06T09:00');
  await device.core.write('app', (writer) => finishItems(writer, [late, moved]));
  expect(await dayOf(device.core, '2027-01-04')).toEqual({ kept: [kept], missed: [late], moved: [moved] });
  expect(await dayOf(device.core, '2027-01-05')).toEqual({ kept: [], missed: [moved], moved: [] });
});

test('Undo, an edit of the same day and a plain Done leave no past state', async () => {
  const device = await startDevice({ time: '2027-01-04T09:00' });
  const id = await device.capture({ dueAt: '2027-01-09' });
  const states = () => device.core.read((db) => selectRecords(db, 'pastState'));
  const bringForward = (due) => writeUndoably(device.core, (writer) => moveItems(writer, [id], { to: () => due }));
  await bringForward('2027-01-08');
  await device.openAt('2027-01-05T09:00');
  const undo = await bringForward('2027-01-06');
  expect(await states()).toMatchObject([{ itemId: id, dueAt: '2027-01-08', status: 'open' }]);
  await undo();
  await device.core.write('app', (writer) => finishItems(writer, [id]));
  expect(await states()).toEqual([]);
});

const ACTS = { finishItems, cancelItems, reopenItems, snoozeItems, deleteItems };
const anyStep = fc.record({
  act: fc.constantFrom('capture', 'capture', 'move', 'move', ...Object.keys(ACTS)),
  pick: fc.nat(),
  offset: fc.option(fc.integer({ min: -2, max: 3 })),
  time: fc.constantFrom(null, null, '00:30', '23:30'),
  undone: fc.constantFrom(false, false, false, true),
});

test.each(['Africa/Cairo', 'America/Los_Angeles'])(
  'nothing done later changes a day or a week, in %s',
  async (zone) => {
    moveTo(zone);
    const nineDays = fc.array(fc.array(anyStep, { minLength: 2, maxLength: 6 }), { minLength: 9, maxLength: 9 });
    const holds = fc.asyncProperty(nineDays, async (days) => {
      const device = await startDevice({ time: `${SUNDAY}T08:00` });
      const { core } = device;
      const week = async () => {
        const { closed, onTimePercent, slipped } = await readWeekReview(core, SUNDAY);
        return { closed, onTimePercent, slipped: idsOf(slipped), bars: await readClosedCounts(core, [SUNDAY]) };
      };
      const [ids, ended] = [[], []];
      let weekAsItEnded;
      for (const [index, steps] of days.entries()) {
        const day = addDays(SUNDAY, index);
        await device.openAt(`${day}T09:00`);
        if (index === 7) weekAsItEnded = await week();
        for (const { act, pick, offset, time, undone } of steps) {
          device.clock.now += pick % 2;
          const dueAt = offset === null ? null : makeDue(addDays(day, offset), time);
          const chosen = [ids[pick % ids.length]];
          if (act === 'capture' || !ids.length) ids.push(await device.capture({ dueAt }));
          else {
            const change = ACTS[act] ?? ((writer) => moveItems(writer, chosen, { to: () => dueAt }));
            const undo = await writeUndoably(core, (writer) => change(writer, chosen));
            if (undone) await undo?.();
          }
        }
        device.clock.now = at(`${day}T23:59`);
        const { open, done } = device.state();
        const { kept, missed } = await dayOf(core, day);
        expect(ringOfDay({ kept, missed })).toEqual(ringsFor(open, done, day).dueToday);
        ended.push({ kept, missed });
      }
      for (const [index, record] of ended.entries())
        expect(await dayOf(core, addDays(SUNDAY, index))).toMatchObject(record);
      expect(await week()).toEqual({ ...weekAsItEnded, bars: [weekAsItEnded.closed] });
    });
    await fc.assert(holds, { ...SEEDED, numRuns: 15 });
  },
);
