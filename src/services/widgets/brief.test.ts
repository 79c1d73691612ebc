import fc from 'fast-check';
import { addDays, instantAt, MINUTE, startOfDay } from '@/domain/time/days';
import { makeDue } from '@/domain/time/due';
import { briefingFor } from '@/domain/today/briefing';
import { viewOf } from '@/domain/widgets/view';
import { briefingSentences } from '@/i18n/wording/briefing';
import { at, SEEDED } from '@/testing/clock';
import { anItem, aPerson } from '@/testing/records';
import { anAction, itemsAround, stateWith } from '@/testing/widgets';
import { wordsIn } from '../core/words';
import { snapshotOf } from './snapshot';

const NOW = at('2027-01-06T10:00');
const ahmed = aPerson({ name: 'Ahmed' });
const due = (id: string, dueAt: string, fields = {}) => anItem({ id, title: id, dueAt, ...fields });
const ticks = (...ids: string[]) => ids.map((id) => anAction('done', id, NOW));
const DAY = stateWith(
  [
    due('Contract', '2027-01-04', { urgency: 'high', direction: 'owed_to_me', personId: ahmed.id }),
    due('Deck', makeDue('2027-01-06', '15:00')),
    ...['Photos', 'Ladder'].map((id) => due(id, '2027-01-06')),
  ],
  undefined,
  [ahmed],
);

test('it moves on with each tick, and never names what is done', () => {
  const snapshot = snapshotOf(DAY);
  const after = (...ids: string[]) => viewOf(snapshot, NOW, ticks(...ids))!.brief;
  expect(after()).toEqual({ text: expect.stringMatching(/Contract.*Ahmed.*urgent/), link: 'promises://item/Contract' });
  expect(after('Contract')).toEqual({ text: expect.stringMatching(/Deck.*15:00/), link: 'promises://item/Deck' });
  expect(after('Contract', 'Deck', 'Ladder')?.text).toBe('Open Promises to see what to start with.');
  expect(after('Contract', 'Deck', 'Ladder', 'Photos')).toEqual({
    text: 'All done for today.',
    link: 'promises://today',
  });
});

test('hidden titles are hidden in it, and a single ledger has none', () => {
  const hidden = snapshotOf({ ...DAY, device: { ...DAY.device, hideInWidgets: true } });
  const texts = hidden.days.flatMap(({ brief }) => brief.spans.flatMap(({ starts }) => starts.map(({ text }) => text)));
  expect(texts.length).toBeGreaterThan(14);
  expect(texts.join()).not.toMatch(/Contract|Ahmed|Deck|Photos|Ladder/);
  expect(viewOf(hidden, NOW, [], 'i_owe')?.brief).toBeNull();
});

test('at any minute of any day, with up to two ticks, it is the sentence that Today starts with', () => {
  const first = '2027-01-06';
  fc.assert(
    fc.property(itemsAround(first, 120), fc.nat(13), fc.nat(1439), fc.nat(2), (items, offset, minute, tickCount) => {
      const state = {
        ...stateWith(items.map((item) => ({ ...item, title: item.id }))),
        now: instantAt(first, '00:00'),
      };
      const snapshot = snapshotOf(state);
      const now = startOfDay(addDays(first, offset)) + minute * MINUTE;
      let { open } = state;
      const actions = [];
      for (let count = 0; count <= tickCount; count += 1) {
        const [lead] = briefingFor({ open, week: state.settings, now });
        if (lead.kind !== 'start') return;
        const [sentence] = briefingSentences([lead], { words: wordsIn(state), people: state.people, now });
        expect(viewOf(snapshot, now, actions)?.brief?.text).toBe(sentence);
        actions.push(anAction('done', lead.item.id, now));
        open = open.filter((item) => item !== lead.item);
      }
    }),
    { ...SEEDED, numRuns: 60 },
  );
});
