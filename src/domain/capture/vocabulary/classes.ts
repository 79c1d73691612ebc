import { CALENDAR } from './en/calendar';
import { CLOCK } from './en/clock';
import { LINKS } from './en/links';
import { LOANS } from './en/loans';
import { NUMBERS } from './en/numbers';
import { PARTIES } from './en/parties';
import { REQUESTS } from './en/requests';
import { TONE } from './en/tone';

export const ENGLISH = {
  calendar: CALENDAR,
  clock: CLOCK,
  links: LINKS,
  loans: LOANS,
  numbers: NUMBERS,
  parties: PARTIES,
  requests: REQUESTS,
  tone: TONE,
};
type English = typeof ENGLISH;

/** Every language fills the same classes: a pattern each, or a pattern for each meaning. */
export type Vocabulary<Topic extends keyof English> = {
  [Class in keyof English[Topic]]: English[Topic][Class] extends string ? string : Record<string, string>;
};
