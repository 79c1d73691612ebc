import { meanings, phrases, type Phrases, type Wording } from '../grammar/phrases';
import { CALENDAR as arabicCalendar } from './ar/calendar';
import { CLOCK as arabicClock } from './ar/clock';
import { LINKS as arabicLinks } from './ar/links';
import { LOANS as arabicLoans } from './ar/loans';
import { NUMBERS as arabicNumbers } from './ar/numbers';
import { PARTIES as arabicParties } from './ar/parties';
import { REQUESTS as arabicRequests } from './ar/requests';
import { TONE as arabicTone } from './ar/tone';
import { ENGLISH, type Vocabulary } from './classes';

type Compiled<Classes> = { [Class in keyof Classes]: Classes[Class] extends string ? Wording : Phrases<string> };

/** Both languages share one automaton per class, so a sentence can mix them freely. */
export function compile<Classes extends Record<string, string | Record<string, string>>>(
  ...languages: Classes[]
): Compiled<Classes> {
  const classes = Object.keys(languages[0] ?? {}).map((name) => {
    const entries = languages.map((language) => language[name] ?? '').filter(Boolean);
    const isPlain = entries.every((entry) => typeof entry === 'string');
    return [name, isPlain ? phrases(entries.join('|')) : meanings(entries.flatMap((entry) => Object.entries(entry)))];
  });
  return Object.fromEntries(classes) as Compiled<Classes>;
}

export const calendar = compile<Vocabulary<'calendar'>>(ENGLISH.calendar, arabicCalendar);
export const clock = compile<Vocabulary<'clock'>>(ENGLISH.clock, arabicClock);
export const links = compile<Vocabulary<'links'>>(ENGLISH.links, arabicLinks);
export const loans = compile<Vocabulary<'loans'>>(ENGLISH.loans, arabicLoans);
export const numbers = compile<Vocabulary<'numbers'>>(ENGLISH.numbers, arabicNumbers);
export const parties = compile<Vocabulary<'parties'>>(ENGLISH.parties, arabicParties);
export const requests = compile<Vocabulary<'requests'>>(ENGLISH.requests, arabicRequests);
export const tone = compile<Vocabulary<'tone'>>(ENGLISH.tone, arabicTone);
