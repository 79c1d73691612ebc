import { anItem, aPerson } from '@/testing/records';
import { byId, idsOf } from '../common/collections';
import { searchItems, searchPeople } from './search';

const people = [aPerson({ id: 'ahmad', name: 'أحمد علي' }), aPerson({ id: 'zoe', name: 'Zoë Hart' })];
const items = [
  anItem({ id: 'invoice', title: 'إرسالُ الفاتورة ٤٢', personId: 'ahmad' }),
  anItem({ id: 'deck', title: 'Send the deck (v2)', note: 'Café figures', personId: 'zoe' }),
  anItem({ id: 'ladder', title: 'Return Sam’s ladder' }),
];

test.each([
  ['  ', ['invoice', 'deck', 'ladder']],
  ['DECK send', ['deck']],
  ['cafe zoe', ['deck']],
  ["sam's", ['ladder']],
  ['(v2)', ['deck']],
  ['ارسال فاتوره احمد', ['invoice']],
  ['42', ['invoice']],
  ['deck ladder', []],
  ['.*', []],
])('%j finds %j, by title, note and person', (query, ids) => {
  expect(idsOf(searchItems(items, byId(people), query))).toEqual(ids);
});

test('a renamed person is found by the new name only', () => {
  const found = (name, query) => idsOf(searchItems(items, byId([{ ...people[1], name }]), query));
  expect([found('Zoë', 'zoe'), found('Dana', 'zoe'), found('Dana', 'dana')]).toEqual([['deck'], [], ['deck']]);
});

test('people are found by any parts of their name, however they are spelled', () => {
  const found = ['على احمد', 'hart ZOE', ''].map((query) => idsOf(searchPeople(people, query)));
  expect(found).toEqual([['ahmad'], ['zoe'], ['ahmad', 'zoe']]);
});
