import fc from 'fast-check';
import { byId } from '@/domain/common/collections';
import { addDays } from '@/domain/time/days';
import { makeDue } from '@/domain/time/due';
import { moveTo, SEEDED, ZONES } from '@/testing/clock';
import { startDevice } from '@/testing/device';
import { cancelItems, deleteItems, finishItems, reopenItems, snoozeItems } from '../items/changes';

const anyDue = fc.option(fc.tuple(fc.integer({ min: -9, max: 3 }), fc.constantFrom(null, '00:00', '23:59')));
const anyChange = fc.tuple(
  fc.constantFrom(finishItems, cancelItems, reopenItems, snoozeItems, deleteItems),
  fc.uniqueArray(fc.nat(7), { minLength: 1 }),
);

test.each(ZONES)('in %s, what is in memory after any changes is what a restart reads', async (zone) => {
  moveTo(zone);
  const dues = fc.array(anyDue, { minLength: 8, maxLength: 8 });
  await fc.assert(
    fc.asyncProperty(dues, fc.array(anyChange, { maxLength: 6 }), async (offsets, changes) => {
      const device = await startDevice();
      const ids = [];
      for (const due of offsets) {
        ids.push(await device.capture({ dueAt: due && makeDue(addDays(device.state().today, due[0]), due[1]) }));
      }
      for (const [step, chosen] of changes) {
        const chosenIds = chosen.map((index) => ids[index]);
        await device.core.write('app', (writer) => step(writer, chosenIds));
      }
      const { open, done } = device.state();
      await device.restart();
      expect(open).toEqual(device.state().open);
      expect(byId(done)).toEqual(byId(device.state().done));
    }),
    { ...SEEDED, numRuns: 10 },
  );
});
