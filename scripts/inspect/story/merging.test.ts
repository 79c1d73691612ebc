import { playStory } from './play';

// Each rule of merging as a short story. Every story starts with one synced promise, due on the 12th. Those of the
// first list are played with the clock standing still.

const on =
  (device) =>
  (action, fields = {}) => ({ on: device, do: action, item: 'a', ...fields });
const [A, B, C] = ['A', 'B', 'C'].map(on);
const set = (device, fields) => device('edit', { set: fields });
const capture = (device, as, name) => device('capture', { as, text: `I'll send ${name} the plan on 20 January` });
const person = (device, name, fields) => device('editPerson', { name, set: fields });
const save = (device) => device('export', { as: 'file' });
const take = (device, mode, more = {}) => device('import', { backup: 'file', mode, ...more });
const SYNC = { do: 'sync' };
const TAPPED_FIRST = { tappedAt: '2027-01-11T10:00' };
const item = (fields) => ({ items: [fields] });
const GONE = { items: [] };
const holding = (...lines) => expect.stringMatching(`^(${lines.join('\n')}|${[...lines].reverse().join('\n')})$`);

const AT_ANY_TIME = {
  'two notes are both kept': [
    [set(A, { note: 'one' }), set(B, { note: 'two' })],
    item({ note: holding('one', 'two') }),
  ],
  'one note typed twice is kept once': [[set(A, { note: 'one' }), set(B, { note: 'one' })], item({ note: 'one' })],
  'a note that was seen is replaced': [[set(A, { note: 'one' }), SYNC, set(B, { note: 'two' })], item({ note: 'two' })],
  'a note is kept over a clearing that never saw it': [
    [set(A, { note: 'old' }), SYNC, set(A, { note: 'new' }), set(B, { note: '' })],
    item({ note: 'new' }),
  ],
  'joined notes can be rewritten': [
    [set(A, { note: 'one' }), set(B, { note: 'two' }), SYNC, set(C, { note: 'three' })],
    item({ note: 'three' }),
  ],
  'three devices each change a part': [
    [A('done'), set(B, { title: 'New' }), set(C, { urgency: 'low', dueAt: '2027-01-11T18:00' })],
    item({ status: 'done', title: 'New', urgency: 'low', time: '18:00' }),
  ],
  'a Snooze never brings a date nearer': [[set(A, { dueAt: '2027-02-01' }), B('snooze')], item({ due: '2027-02-01' })],
  'a Snooze never reopens': [[A('cancel'), B('tap', { action: 'snooze' })], item({ status: 'cancelled' })],
  'two Snoozes outdo one': [[A('snooze'), A('snooze'), B('snooze')], item({ due: '2027-01-14' })],
  'a deletion that saw everything stands': [[B('snooze'), SYNC, A('delete')], GONE],
  'a deletion on two devices stands': [[A('delete'), B('delete')], GONE],
  'an unseen edit brings it back with its history': [
    [A('snooze'), SYNC, set(B, { note: 'one' }), A('delete'), A('sync'), C('sync')],
    item({ note: 'one', due: '2027-01-13', postponeCount: 1, person: 'Sam' }),
  ],
  'it comes back with what was done before the deletion too': [
    [A('snooze'), A('done'), A('delete'), A('sync'), set(B, { note: 'one' })],
    item({ status: 'done', note: 'one', due: '2027-01-13', postponeCount: 1 }),
  ],
  'an unseen follow-up brings it back': [[B('followUp'), A('delete')], item({ status: 'open' })],
  'once it is back, it can be deleted': [[A('delete'), B('done'), SYNC, A('delete')], GONE],
  'Undo takes back only its own Done': [[B('done'), A('done'), A('undo')], item({ status: 'done' })],
  'Undo of a synced Snooze leaves no history': [
    [A('snooze'), SYNC, A('undo')],
    item({ due: '2027-01-12', postponeCount: 0 }),
  ],
  'Undo keeps a date that was set since': [
    [A('snooze'), SYNC, set(B, { dueAt: '2027-02-01' }), SYNC, A('undo')],
    item({ due: '2027-02-01' }),
  ],
  'Undo of a synced deletion brings the history back': [
    [A('snooze'), A('delete'), SYNC, A('undo')],
    item({ postponeCount: 1 }),
  ],
  'Undo of a synced deletion of a person links their promises again': [
    [A('deletePerson', { name: 'Sam' }), SYNC, set(B, { note: 'one' }), A('undo')],
    item({ person: 'Sam', note: 'one' }),
  ],
  'a person edited unseen comes back with their promises': [
    [A('deletePerson', { name: 'Sam' }), person(B, 'Sam', { phone: '111' })],
    { ...item({ person: 'Sam' }), people: [{ phone: '111' }] },
  ],
  'a change to a merged person goes to their heir': [
    [
      capture(A, 'b', 'Omar'),
      SYNC,
      A('mergePeople', { name: 'Sam', into: 'Omar' }),
      person(B, 'Sam', { phone: '111' }),
    ],
    { people: [{ name: 'Omar', phone: '111', iOwe: 2 }] },
  ],
  'two people merged into each other leave one': [
    [
      capture(A, 'b', 'Omar'),
      SYNC,
      A('mergePeople', { name: 'Sam', into: 'Omar' }),
      B('mergePeople', { name: 'Omar', into: 'Sam' }),
    ],
    { people: [{ iOwe: 2 }] },
  ],
  'a new promise to a merged person goes to their heir': [
    [capture(A, 'b', 'Omar'), SYNC, A('mergePeople', { name: 'Sam', into: 'Omar' }), capture(B, 'c', 'Sam')],
    { people: [{ name: 'Omar', iOwe: 3 }] },
  ],
  'three Hudas become one, with the details of all': [
    [
      ...[A, B, C].map((device, index) => capture(device, `h${index}`, 'Huda')),
      person(B, 'Huda', { phone: '111' }),
      person(C, 'Huda', { email: 'huda@example.com' }),
      A('deletePerson', { name: 'Sam' }),
    ],
    { people: [{ name: 'Huda', iOwe: 3, phone: '111', email: 'huda@example.com' }] },
  ],
  'deleting one Huda spares the other that it had not seen': [
    [capture(B, 'b', 'Huda'), B('sync'), capture(A, 'c', 'Huda'), A('sync'), B('deletePerson', { name: 'Huda' })],
    { items: [{}, {}, { as: 'c', person: 'Huda' }] },
  ],
  'a person renamed to another’s name stays apart': [
    [capture(B, 'b', 'Omar'), SYNC, person(A, 'Omar', { name: 'Sam' })],
    { people: [{ iOwe: 1 }, { iOwe: 1 }] },
  ],
  'Merge goes by part': [
    [set(A, { note: 'one' }), save(A), B('done'), take(B, 'merge'), take(B, 'merge')],
    item({ status: 'done', note: 'one' }),
  ],
  'Merge of an old backup undoes nothing': [
    [save(A), A('snooze'), set(A, { title: 'New' }), take(A, 'merge'), take(B, 'merge')],
    item({ title: 'New', due: '2027-01-13', postponeCount: 1 }),
  ],
  'Merge leaves a deletion': [[save(A), A('delete'), take(A, 'merge'), take(B, 'merge')], GONE],
  'Merge brings back what was deleted, if asked': [
    [
      A('snooze'),
      save(A),
      A('delete'),
      A('deletePerson', { name: 'Sam' }),
      SYNC,
      take(B, 'merge', { bringBack: true }),
    ],
    item({ person: 'Sam', postponeCount: 1 }),
  ],
  'Merge makes one of two Hudas': [
    [capture(A, 'b', 'Huda'), save(A), capture(B, 'c', 'Huda'), take(B, 'merge'), B('deletePerson', { name: 'Sam' })],
    { people: [{ name: 'Huda', iOwe: 2 }] },
  ],
  'Replace undoes what its device had seen, everywhere': [
    [save(A), B('snooze'), set(B, { note: 'one' }), B('done'), capture(B, 'b', 'Omar'), SYNC, take(A, 'replace')],
    { ...item({ status: 'open', note: '', due: '2027-01-12', postponeCount: 0 }), people: [{ name: 'Sam' }] },
  ],
  'Replace brings back what its device had seen deleted': [
    [A('snooze'), save(A), B('delete'), B('deletePerson', { name: 'Sam' }), SYNC, take(C, 'replace')],
    item({ person: 'Sam', postponeCount: 1 }),
  ],
  'Replace undoes nothing that it had not seen': [
    [
      set(A, { note: 'old' }),
      save(A),
      set(A, { title: 'Seen', note: 'seen', urgency: 'high' }),
      SYNC,
      set(B, { title: 'Unseen', note: 'unseen' }),
      take(A, 'replace'),
    ],
    item({ title: 'Unseen', note: 'unseen', urgency: 'normal' }),
  ],
  'Replace leaves an unseen deletion': [[save(A), A('done'), SYNC, B('delete'), take(A, 'replace')], GONE],
  'Replace leaves a promise edited unseen, and its person': [
    [save(A), capture(A, 'b', 'Omar'), A('snooze', { item: 'b' }), SYNC, B('done', { item: 'b' }), take(A, 'replace')],
    { items: [{ as: 'a' }, { as: 'b', status: 'done', person: 'Omar', postponeCount: 1 }] },
  ],
  'an edit after a Replace stands': [
    [save(A), set(A, { title: 'Seen' }), SYNC, take(A, 'replace'), SYNC, set(B, { title: 'After' })],
    item({ title: 'After' }),
  ],
  'Merge after Replace brings nothing replaced back': [
    [save(A), A('done'), A('export', { as: 'later' }), take(A, 'replace'), take(A, 'merge', { backup: 'later' })],
    item({ status: 'open' }),
  ],
  'the safety copy returns what Replace removed, and keeps what was done since': [
    [
      save(A),
      A('snooze'),
      set(A, { title: 'Before', urgency: 'high' }),
      capture(A, 'b', 'Omar'),
      take(A, 'replace'),
      SYNC,
      set(B, { title: 'Since' }),
      capture(B, 'c', 'Dana'),
      SYNC,
      A('safetyCopy'),
    ],
    { items: [{ title: 'Since', urgency: 'high', due: '2027-01-13', postponeCount: 1 }, {}, {}], people: [{}, {}, {}] },
  ],
  'a change by a slow clock beats the one that it saw': [
    [
      B('clock', { minutesAhead: 500_000 }),
      set(B, { title: 'Fast' }),
      B('clock', { minutesAhead: 0 }),
      SYNC,
      set(A, { title: 'Slow' }),
    ],
    item({ title: 'Slow' }),
  ],
  'a tap counts after a change by a fast clock': [
    [B('clock', { minutesAhead: 500_000 }), B('done'), B('reopen'), SYNC, A('tap', { action: 'done' })],
    item({ status: 'done' }),
  ],
};

const AS_TIME_PASSES = {
  'the later title wins': [[set(A, { title: 'One' }), set(B, { title: 'Two' })], item({ title: 'Two' })],
  'a later edit of another part lends no weight': [
    [set(A, { title: 'One' }), set(B, { title: 'Two' }), set(A, { note: 'x' })],
    item({ title: 'Two' }),
  ],
  'a date chosen after a Snooze wins': [[B('snooze'), set(A, { dueAt: '2027-01-11' })], item({ due: '2027-01-11' })],
  'a Snooze of a date chosen later wins': [
    [set(A, { dueAt: '2027-02-01' }), set(B, { dueAt: '2027-01-14' }), B('snooze')],
    item({ due: '2027-01-15' }),
  ],
  'an old Done tap gives way to an unseen Cancel': [
    [A('cancel'), B('tap', { action: 'done', ...TAPPED_FIRST })],
    item({ status: 'cancelled' }),
  ],
  'an old Done tap gives way to a reopening that it meets': [
    [A('done'), A('reopen'), SYNC, B('tap', { action: 'done', ...TAPPED_FIRST })],
    item({ status: 'open' }),
  ],
  'an old Done tap counts beside a later note': [
    [set(A, { note: 'one' }), SYNC, B('tap', { action: 'done', ...TAPPED_FIRST })],
    item({ status: 'done', note: 'one' }),
  ],
  'an old Snooze tap leaves a date that was chosen since': [
    [set(A, { dueAt: '2027-02-01' }), SYNC, B('tap', { action: 'snooze', ...TAPPED_FIRST })],
    item({ due: '2027-02-01', postponeCount: 1 }),
  ],
  'a promise to someone who was deleted unseen keeps their name, and no more': [
    [person(A, 'Sam', { phone: '111' }), SYNC, A('deletePerson', { name: 'Sam' }), capture(B, 'b', 'Sam')],
    { items: [{ person: null }, { person: 'Sam' }], people: [{ name: 'Sam', phone: null, iOwe: 1 }] },
  ],
  'it goes to a namesake who was added since': [
    [A('deletePerson', { name: 'Sam' }), capture(A, 'b', 'Sam'), capture(B, 'c', 'Sam')],
    { people: [{ name: 'Sam', iOwe: 2 }] },
  ],
  'a later edit does not bring a deleted person back': [
    [A('deletePerson', { name: 'Sam' }), set(B, { note: 'one' }), C('done')],
    { ...item({ person: null }), people: [] },
  ],
  'both moves are in the history': [[A('snooze'), set(B, { dueAt: '2027-02-01' })], item({ postponeCount: 2 })],
};

const CAST = { A: 'tablet', B: 'phone', C: 'laptop' };

async function expectEverywhere(steps, expected, { ticks }) {
  const start = { ...A('capture'), at: '2027-01-11T10:00', text: "I'll send Sam the file tomorrow", as: 'a' };
  const timed = steps.map((step, index) => (ticks ? { ...step, at: `2027-01-11T11:${10 + index}` } : step));
  const story = [start, SYNC, ...timed, SYNC].map((step) => ({ ...step, on: CAST[step.on] }));
  const { phone, tablet, laptop } = await playStory({ devices: ['phone', 'tablet', 'laptop'], steps: story });
  expect(phone).toMatchObject(expected);
  expect([tablet.items, laptop.items]).toEqual([phone.items, phone.items]);
  expect([tablet.people.length, laptop.people.length]).toEqual([phone.people.length, phone.people.length]);
}

test.each(Object.entries(AT_ANY_TIME))('%s', (_, [steps, expected]) =>
  expectEverywhere(steps, expected, { ticks: false }),
);

test.each(Object.entries(AS_TIME_PASSES))('%s', (_, [steps, expected]) =>
  expectEverywhere(steps, expected, { ticks: true }),
);

test('at one instant, the larger device id wins', () =>
  expectEverywhere([set(A, { title: 'Tablet' }), set(B, { title: 'Phone' })], item({ title: 'Tablet' }), {
    ticks: false,
  }));
