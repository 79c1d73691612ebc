import { AROUND_CUES } from './cues';
import { AROUND_DATES } from './dates';
import { AROUND_PEOPLE } from './people';
import { IN_TITLES } from './titles';

/** Single words, of both languages, that a rule looks for beside its match. White space separates them. */
export const NEIGHBOURS = {
  the: 'the',
  indefinite: 'a an',
  to: 'to',
  for: 'for',
  from: 'from من',
  with: 'with',
  and: 'and',
  my: 'my our',
  be: 'be',
  possessive: "'s",
  stop: '.',
  comma: ',',
  hyphen: '-',
  bracket: '( )',
  underscore: '_',
  slash: '/',
  /** Folding makes the name Ali, "on" and "on me" one word. */
  aliOrOn: 'علي',
  ila: 'إلى',
  ...AROUND_CUES,
  ...AROUND_DATES,
  ...AROUND_PEOPLE,
  ...IN_TITLES,
};
