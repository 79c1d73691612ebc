import { addDays, weekdayFrom, type Day } from '../time/days';
import { dueDay } from '../time/due';
import type { Direction, Item, Person } from '../records/types';
import { fold } from '../common/text';
import { lastDayOfThisWeek, startOfNextWeek, type WorkingWeek } from '../time/workingTime';
import { recognise, splitWords } from './questionWords';
import { ASKING, MAYBE_ASKING, TOPIC_OF, WEEKDAY_WORDS, type Topic } from './vocabulary';

export interface Period {
  name: 'late' | 'byToday' | 'day' | 'thisWeek' | 'nextWeek' | 'upcoming';
  first?: Day;
  last?: Day;
}

/** Picks open promises. A part that is null or empty picks them all. */
export interface Question {
  direction: Direction | null;
  period: Period | null;
  personIds: string[];
}

export interface Ledgers {
  open: readonly Item[];
  people: ReadonlyMap<string, Person>;
  today: Day;
}

type Context = Ledgers & { settings: WorkingWeek };

const MOST_WORDS = 16;

/** The first that fits decides. They are written in folded letters, and `@` is a name. */
const DIRECTION_CUES: [RegExp, Direction][] = [
  [/ (owes?|owed|owing|promised?) (to )?me | i (still )?(owed|waiting|awaiting) | i have .*from /, 'owed_to_me'],
  [
    / i (\w+ )?(owe|owing|promised?|need|must|supposed|late|behind) | i have to | waiting (on|for) me | to do /,
    'i_owe',
  ],
  [/ (owes|owe|waiting|awaiting) | @ promised? | who (is )?(still )?(late|overdue|behind) /, 'owed_to_me'],
  [/ (يدين|وعدني|وعدوني|انتظر|مستني|منتظر) | (علي|مطلوب من) @ | (من|مين) (هو )?(متاخر|تاخر) /, 'owed_to_me'],
  [/ (علي|عليا|ادين|وعدت|ينتظرني|مني|يجب|لازم) | انا (مدين|مديون) /, 'i_owe'],
  [/(?<! اعرض) (لي|ليا) | (مدين|مديون) /, 'owed_to_me'],
];

function periodIn(words: string[], topics: Set<Topic | undefined>, { today, settings }: Context): Period | null {
  const onDay = (day: Day): Period => ({ name: 'day', first: day, last: day });
  const nextWeek = startOfNextWeek(today, settings);
  const weekday = WEEKDAY_WORDS.findIndex((names) => names.some((name) => words.includes(name)));

  if (topics.has('late')) return { name: 'late', last: addDays(today, -1) };
  if (weekday >= 0) {
    const from = topics.has('next') ? (topics.has('week') ? nextWeek : addDays(today, 1)) : today;
    return onDay(weekdayFrom(from, weekday));
  }
  if (topics.has('tomorrow')) return { ...onDay(addDays(today, 1)), ...(topics.has('today') && { first: today }) };
  if (topics.has('today')) return onDay(today);
  if (topics.has('week') && topics.has('next'))
    return { name: 'nextWeek', first: nextWeek, last: addDays(nextWeek, 6) };
  if (topics.has('week')) return { name: 'thisWeek', first: today, last: lastDayOfThisWeek(today, settings) };
  return topics.has('next') ? { name: 'upcoming', first: today } : null;
}

/** `promise` is text that asks nothing. `unclear` is a question that these rules cannot answer. */
export function readMessage(text: string, ledgers: Context): Question | 'promise' | 'unclear' {
  const typed = splitWords(fold(text));
  const [first = ''] = typed;
  const asks = ASKING.has(first) || (MAYBE_ASKING.has(first) && /[?؟]\s*$/.test(text));
  const found = typed.length <= MOST_WORDS && recognise(typed, ledgers.people.values());
  if (!found) return asks ? 'unclear' : 'promise';

  const { words, personIds } = found;
  const topics = new Set(words.map((word) => TOPIC_OF.get(word)).filter(Boolean));
  const direction = DIRECTION_CUES.find(([cue]) => cue.test(` ${words.join(' ')} `))?.[1] ?? null;
  const dueByToday: Period | null =
    topics.has('due') && !personIds.length ? { name: 'byToday', last: ledgers.today } : null;
  const period = periodIn(words, topics, ledgers) ?? dueByToday;
  if (!topics.size && !period && !direction && !personIds.length) return asks ? 'unclear' : 'promise';
  return { direction, period, personIds };
}

export function itemsFor({ direction, period, personIds }: Question, open: readonly Item[]): Item[] {
  const inPeriod = (day: Day): boolean => day >= (period?.first ?? day) && day <= (period?.last ?? day);
  return open.filter(
    (item) =>
      (!direction || item.direction === direction) &&
      (!personIds.length || personIds.includes(item.personId ?? '')) &&
      (!period || (item.dueAt !== null && inPeriod(dueDay(item.dueAt)))),
  );
}
