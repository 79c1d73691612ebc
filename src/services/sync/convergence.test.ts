import fc from 'fast-check';
import { findVersions } from '@/data/records/versions';
import { HOUR } from '@/domain/time/days';
import { isLaterVersion } from '@/domain/records/types';
import { SEEDED } from '@/testing/clock';
import { everything, startHousehold } from '@/testing/syncing';
import { deleteItems, finishItems, snoozeItems } from '../items/changes';
import { editItem } from '../items/editing';
import { deletePerson, mergePeople } from '../people/changes';

const pick = (list, number) => list[number % list.length]?.id;
const onItem = (step) => async (device, number) => {
  const id = pick(await device.all('item'), number);
  if (id) await step(device, id, number);
};

async function removePerson(device, number, mergesIntoAnother) {
  const people = await device.all('person');
  if (!people.length) return;
  const [gone, heir] = [pick(people, number), pick(people, number + 1)];
  await (mergesIntoAnother ? mergePeople(device.core, gone, heir) : deletePerson(device.core, gone));
}

function interrupted(store, writesLeft) {
  async function write(name, text) {
    await store.write(name, writesLeft-- > 0 ? text : text.slice(0, 30));
    if (writesLeft < 0) throw new Error('killed');
  }
  return { ...store, write };
}

const STEPS = {
  capture: (device, number) => device.capture({ person: { id: null, name: `Person ${number % 3}` } }),
  edit: onItem((device, id, number) => editItem(device.core, id, { title: `Title ${number}` })),
  finish: onItem((device, id) => device.change((writer) => finishItems(writer, [id]))),
  snooze: onItem((device, id) => device.change((writer) => snoozeItems(writer, [id]))),
  delete: onItem((device, id) => device.change((writer) => deleteItems(writer, [id]))),
  deletePerson: (device, number) => removePerson(device, number, false),
  mergePeople: (device, number) => removePerson(device, number, true),
  wrongClock: (device, number) => void (device.clock.now += (number - 25) * 100 * HOUR),
  sync: (device) => device.sync(),
  killedSync: (device, number, store) => device.sync(interrupted(store, number % 3)).catch(device.restart),
};
const step = fc.tuple(fc.nat(2), fc.constantFrom(...Object.keys(STEPS), 'sync', 'sync', 'capture'), fc.nat(50));

test('three devices end the same, each record as its latest change left it', () =>
  fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 15, maxLength: 40 }), async (steps) => {
      const { devices, store, syncAll } = await startHousehold(['phone', 'tablet', 'laptop']);
      const latest = { item: new Map(), person: new Map() };
      for (const [who, name, number] of steps) {
        await STEPS[name](devices[who], number, store);
        for (const [kind, versions] of Object.entries(latest)) {
          for (const [id, version] of await devices[who].core.read((db) => findVersions(db, kind))) {
            if (!versions.has(id) || isLaterVersion(version, versions.get(id))) versions.set(id, version);
          }
        }
      }
      await syncAll();

      const [first, ...others] = await Promise.all(devices.map(({ core }) => everything(core)));
      expect(others).toEqual([first, first]);
      for (const [kind, versions] of Object.entries(latest)) {
        const alive = [...versions.values()].filter(({ deleted }) => !deleted);
        const stamps = (list) => list.map(({ id, updatedAt }) => `${id} ${updatedAt}`).sort();
        expect(stamps(first[kind])).toEqual(stamps(alive));
      }
      const known = [null, ...first.person.map(({ id }) => id)];
      expect(first.item.filter(({ personId }) => !known.includes(personId))).toEqual([]);
      expect(await devices[0].sync()).toEqual([]);
    }),
    { ...SEEDED, numRuns: 30 },
  ));
