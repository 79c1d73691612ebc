import { playStory } from './play';

const capture = { at: '2027-01-11T10:00', do: 'capture', text: "I'll send Sam the file tomorrow", as: 'a' };

test('devices sync only when told to', async () => {
  const devices = ['phone', 'tablet', 'laptop'];
  const steps = [capture, { on: 'phone', do: 'sync' }, { on: 'tablet', do: 'sync' }];
  const output = await playStory({ devices, steps });
  expect(devices.map((name) => output[name].items.length)).toEqual([1, 1, 0]);
  expect(output.tablet.people).toMatchObject([{ name: 'Sam', phone: null, email: null, iOwe: 1 }]);
});

test.each([
  [{ steps: [{ do: 'open' }] }, 'a step must give "at"'],
  [{ devices: ['a', 'a'], steps: [capture] }, 'devices: two have one name'],
  [{ steps: [capture, { do: 'dance' }] }, 'step 2: "dance" is not one of'],
  [{ steps: [capture, { do: 'open', on: 'watch' }] }, 'step 2: there is no device "watch"'],
  [{ steps: [capture, { do: 'open', at: '2027-02-30T10:00' }] }, 'step 2: at must be a time'],
  [{ steps: [capture, { do: 'done', item: 'b' }] }, 'step 2: no promise was captured as "b"'],
  [{ devices: ['a', 'b'], steps: [capture, { on: 'b', do: 'done', item: 'a' }] }, '"a" has not reached this device'],
  [{ steps: [capture, { do: 'edit', item: 'a', set: { urgency: 'huge' } }] }, 'step 2: set.urgency'],
  [{ steps: [capture, { do: 'edit', item: 'a', set: { title: ' ' } }] }, 'set.title is missing or empty'],
  [{ steps: [capture, { do: 'edit', item: 'a', set: { dueAt: '2027-02-30' } }] }, 'set.dueAt is not a real date'],
  [{ steps: [capture, { do: 'deletePerson', name: 'Huda' }] }, 'no one is called "Huda"'],
  [{ steps: [capture, { do: 'settings', set: { workEnd: '08:00' } }] }, 'work must end after it starts'],
  [{ steps: [capture, { do: 'import', backup: 'x', mode: 'merge' }] }, 'no backup was exported as "x"'],
])('bad input names its cause: %j', async (story, message) => {
  await expect(playStory(story)).rejects.toThrow(message);
});
