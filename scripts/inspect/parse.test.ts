import { answersTo } from './parse';

const request = (changes) =>
  JSON.stringify({ text: 'Sam will call at 4', now: '2027-01-06T10:00', locale: 'en-GB', people: [], ...changes });

test('each line gets one answer, whatever the line endings', () => {
  const answer =
    '{"title":"Call","person":"Sam","direction":"owed_to_me","due":"2027-01-06","time":"16:00","urgency":"normal","repeats":null,"more":[]}\n';
  expect(answersTo(`${request()}\r\n\r\n${request()}\r${request({ people: null })}`)).toBe(answer.repeat(3));
});

test.each([
  ['{', /^line 2: .*JSON/],
  [request({ text: 5 }), /^line 2: text: /],
  [request({ text: 'x'.repeat(20_001) }), /^line 2: text: .*20000/],
  [request({ now: '2027-02-30T10:00' }), /^line 2: now must be a time/],
])('bad input names its line and cause (%#)', (line, message) => {
  expect(() => answersTo(`${request()}\n${line}`)).toThrow(message);
});
