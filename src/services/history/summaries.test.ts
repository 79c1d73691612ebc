import fc from 'fast-check';
import { findHistory, summariseWords } from '@/data/ledger/history';
import { idsOf } from '@/domain/common/collections';
import { searchItems, searchPeople, searchTerms } from '@/domain/ledger/search';
import { SEEDED } from '@/testing/clock';
import { startDevice } from '@/testing/device';
import { anItem, aPerson } from '@/testing/records';

const WORDS = ['ladder', 'Contract', 'العقد', 'إرسال', '"quoted"', 'a\\b', '42'];
const anyItem = fc.record({
  id: fc.nat(29).map(String),
  title: fc.subarray(WORDS, { minLength: 1, maxLength: 2 }).map((words) => words.join(' ')),
  personId: fc.constantFrom(null, null, null, 'dana'),
  completedAt: fc.nat(40),
});
const anyBatch = fc.uniqueArray(anyItem, { selector: ({ id }) => id, maxLength: 20 });
const anyQuery = fc.constantFrom('add', 'ارسال', 'tract 4', 'دان', 'dana ladd', '"q', '\\', 'zebra', 'r,c');

test('with summaries made at any moment, History finds what a plain search does, page by page', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyBatch, { maxLength: 3 }), anyBatch, anyQuery, async (earlier, latest, query) => {
      const { core, state } = await startDevice();
      await core.write('import', (writer) =>
        writer.accept('person', [aPerson({ id: 'dana', name: 'Dana', aliases: ['دانة'] })]),
      );
      const stored = new Map();
      for (const batch of [...earlier, latest]) {
        while (await core.read((db) => summariseWords(db, 3)));
        const items = batch.map((fields) => anItem({ status: 'done', ...fields }));
        await core.write('import', (writer) => writer.accept('item', items));
        for (const item of items) stored.set(item.id, item);
      }
      const { people } = state();
      const terms = searchTerms(query).map((text) => ({ text, personIds: idsOf(searchPeople(people.values(), text)) }));
      const found = [];
      for (
        let page;
        (page = await core.read((db) => findHistory(db, { terms, after: found.at(-1), limit: 4 }))).length;
      )
        found.push(...page);
      const latestFirst = [...stored.values()].sort((a, b) => b.completedAt - a.completedAt || (a.id < b.id ? 1 : -1));
      expect(idsOf(found)).toEqual(idsOf(searchItems(latestFirst, people, query)));
    }),
    { ...SEEDED, numRuns: 60 },
  );
});
