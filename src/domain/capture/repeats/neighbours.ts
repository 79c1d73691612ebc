import { startsAt, wordSet } from '../grammar/phrases';
import type { Span } from '../grammar/tokens';
import { runsOn } from '../when/boundary';
import { words } from './vocabulary';

/** Single words that decide, from beside a phrase, whether it is a repeat. */
export const is = {
  /** "Twice daily" is more than a series can hold. */
  rate: wordSet('twice thrice times x semi مرتين مرات'),
  negator: wordSet('not مش مو ليس'),
  /** "My daily", "switch to monthly", "weekly or monthly". */
  beforeAKind: wordSet("the a an my our your his their 's of to or is"),
  or: wordSet('or'),
  /** كل سنة وأنت طيب, "each month's total". */
  afterNoRepeat: wordSet("'s وأنت وانتي وأنتم وانتو وانتوا بيومه"),
  each: wordSet('each'),
  beforeEachThing: wordSet('for of from in about'),
  sundayOrAnyone: wordSet('أحد حد'),
  beforeAnyone: wordSet('مع على إلى عند'),
  afterAnyone: wordSet('منهم فيهم منا فينا منكم لحاله لوحده بروحه'),
  fridayOrWeek: wordSet('جمعة'),
  aMonth: wordSet('شهر'),
  toTheEnd: wordSet('لآخر لنهاية'),
};

const FOLLOWERS = [words.starting, words.until, words.lasting, words.except, words.every, words.adverbs];

/** As `runsOn`, which does not know the words that go on with a repeat. */
export const goesOnToANoun = (span: Span): boolean =>
  runsOn(span) && !FOLLOWERS.some((list) => startsAt(list, span.next));
