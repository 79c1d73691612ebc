import { rangeOf, type Span } from './grammar/tokens';
import { overlap } from './grammar/verbatim';
import type { Mark, Situation } from './types';
import { is } from './words/named';

/** The comma that leads into a phrase is not marked with it. */
export const markOf = (field: Mark['field'], { first, next }: Span): Mark => ({
  field,
  ...rangeOf({ first: is.comma(first) ? first.next : first, next }),
});

export const isDeclined = (span: Span, { declined = [] }: Situation): boolean =>
  declined.some((mark) => overlap(mark, rangeOf(span)));

/** In the order of the text. Of two that overlap, the first stays. */
export const inOrder = (marks: Mark[]): Mark[] =>
  marks
    .filter((mark, at) => !marks.slice(0, at).some((other) => overlap(mark, other)))
    .sort((a, b) => a.start - b.start);
