import { wordsIn } from '../grammar/phrases';
import type { Token } from '../grammar/tokens';
import { NEIGHBOURS } from '../vocabulary/neighbours';
import { SHAPES } from '../vocabulary/shapes';

type Test = (token: Pick<Token, 'key'>) => boolean;

const testsOf = <Name extends string, Entry>(entries: Record<Name, Entry>, testOf: (entry: Entry) => Test) =>
  Object.fromEntries(Object.entries<Entry>(entries).map(([name, entry]) => [name, testOf(entry)])) as Record<
    Name,
    Test
  >;

/** A test for each named set of words: `is.article(token)`. */
export const is = testsOf(NEIGHBOURS, (list) => {
  const keys = new Set(wordsIn(list));
  return ({ key }) => keys.has(key);
});

/** A test for each named shape: `looks.plural(token)`. */
export const looks = testsOf(
  SHAPES,
  (shape) =>
    ({ key }) =>
      shape.test(key),
);
