import fc from 'fast-check';
import { SEEDED } from '@/testing/clock';
import { anItem } from '@/testing/records';
import { changed, withFate } from './changing';
import { merge } from './merging';
import { restored } from './restoring';
import { plainRevision } from './revision';

const DEVICES = ['a', 'b', 'c'];
const first = plainRevision(anItem({ id: 'x', dueAt: '2027-01-10' }));
const join = (one, other) => merge('item', one, other, 'z').revision;
const edit = (was, fields, author) => changed('item', 'x', was, fields, author);

const STEPS = [
  (was, number, author) => edit(was, { title: `Title ${number}` }, author),
  (was, number, author) => edit(was, { note: `Note ${number}` }, author),
  (was, number, author) => edit(was, { dueAt: `2027-01-1${number}` }, { ...author, snooze: number > 4 }),
  (was, number, author) => edit(was, { urgency: number % 2 ? 'high' : 'low' }, { ...author, yields: number > 6 }),
  (was, _, author) => withFate(was, { fate: 'deleted' }, author),
  (was, _, author) => restored('item', was, first, { parts: () => true, chosen: false }, author),
  (was, number, _, all) => join(was, all[number % all.length]),
];

const threeVersions = fc
  .array(fc.tuple(fc.nat(2), fc.nat(STEPS.length - 1), fc.nat(9)), { maxLength: 20, size: 'max' })
  .map((steps) => {
    const all = DEVICES.map(() => first);
    for (const [who, step, number] of steps) {
      all[who] = STEPS[step](all[who], number, { deviceId: DEVICES[who], now: first.updatedAt + number }, all);
    }
    return all;
  });

const content = ({ deleted, fields, lineage }) => ({ deleted, fields, lineage });

test('versions merge to the same, in any order and however often', () => {
  fc.assert(
    fc.property(threeVersions, ([a, b, c]) => {
      const all = join(join(a, b), c);
      expect(content(join(a, join(c, b)))).toEqual(content(all));
      expect(content(join(join(c, a), b))).toEqual(content(all));
      for (const again of [a, b, c, all]) expect(join(again, all)).toEqual(all);
    }),
    { ...SEEDED, numRuns: 150 },
  );
});

test('only a merge that is news to both sides is a new version', () => {
  const noted = edit(first, { note: 'One' }, { deviceId: 'a', now: first.updatedAt + 10 });
  const renamed = edit(first, { title: 'New' }, { deviceId: 'b', now: first.updatedAt + 20 });
  expect(join(first, noted)).toEqual(noted);
  expect(join(noted, renamed)).toMatchObject({ updatedAt: renamed.updatedAt + 1, updatedBy: 'z' });
});
