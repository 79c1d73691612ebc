import { readFileSync } from 'node:fs';
import { fold } from '@/domain/common/text';
import { answersTo } from './parse';

const cases = readFileSync('fixtures/messages.jsonl', 'utf8')
  .trim()
  .split('\n')
  .map((line) => ({ line, ...JSON.parse(line) }));

const wordsOf = (text) =>
  ` ${fold(text)
    .split(/[^\p{L}\p{N}]+/u)
    .join(' ')} `;

test.each(cases)('the model-labelled text $id holds its promises', ({ line, expect: labels }) => {
  const answer = JSON.parse(answersTo(line));
  const [promises, wanted] = [answer, labels].map((first) => [first, ...first.more]);
  expect(promises).toHaveLength(wanted.length);
  promises.forEach(({ title, person, direction, due, time, urgency }, at) => {
    const want = wanted[at];
    expect({ direction, urgency }).toEqual({ direction: want.direction, urgency: want.urgency });
    expect(want.person.map((name) => fold(name ?? ''))).toContain(fold(person ?? ''));
    expect(want.due).toContain(due);
    expect(want.time).toContain(time);
    for (const words of want.titleHas) expect(fold(title)).toContain(fold(words));
    for (const words of want.titleLacks) expect(wordsOf(title)).not.toContain(wordsOf(words));
  });
});
