import { anItem, aPerson } from '@/testing/records';
import { balancesByPerson } from './personRecord';
import { inPeopleOrder, namesakeOf } from './roster';

const [amy, bob, cy, zed] = ['Amy', 'bob', 'Cy', 'Zed'].map((name) => aPerson({ id: name, name }));

test('the list leads with those who have something late', () => {
  const open = [anItem({ personId: 'Zed', dueAt: '2027-01-01' }), anItem({ personId: 'Cy' })];
  expect(inPeopleOrder([bob, amy, cy, zed], balancesByPerson(open, '2027-01-06'))).toEqual([zed, cy, amy, bob]);
});

test('a new name finds its namesake, by any of their names, but an unchanged one does not', () => {
  const [ahmed, otherAmy] = [aPerson({ name: 'Ahmed', aliases: ['أحمد'] }), aPerson({ name: 'amy' })];
  expect(namesakeOf(amy, ' احمد', [amy, ahmed])).toBe(ahmed);
  expect(namesakeOf(amy, 'AMY', [amy, otherAmy])).toBeUndefined();
});
