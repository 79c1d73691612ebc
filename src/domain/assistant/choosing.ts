import { inLedgerOrder, isLate } from '../ledger/sections';
import { wasOnTime } from '../people/personRecord';
import type { Item } from '../records/types';
import { comingTurns } from '../repeats/series';
import { addDays, type Day } from '../time/days';
import { dueDay } from '../time/due';
import type { WorkingWeek } from '../time/workingTime';
import { hullOf, isWithin, type Question, type Trait } from './question';
import { titleHolds, titleWord } from './titles';

/** Beyond this, a series is listed once. */
const TURNS_AHEAD_DAYS = 400;

const HAS: Record<Trait, (item: Item, today: Day) => boolean> = {
  late: (item, today) => (item.status === 'done' ? item.dueAt !== null && !wasOnTime(item) : isLate(item, today)),
  undated: ({ dueAt }) => dueAt === null,
  repeating: ({ turn }) => turn !== null,
  postponed: ({ postponeCount }) => postponeCount > 0,
  high: ({ urgency }) => urgency === 'high',
  low: ({ urgency }) => urgency === 'low',
};

/** A name that is not in People may still be in a title. */
function isWithWhom(item: Item, { personIds, strangers }: Question): boolean {
  if (!personIds.length && !strangers.length) return true;
  return (
    personIds.includes(item.personId ?? '') ||
    strangers.some((name) =>
      titleHolds(
        item,
        name.split(' ').map((word) => titleWord(word)),
      ),
    )
  );
}

/** Tests all of a question but its topic and its days. */
export const fits = (item: Item, question: Question, today: Day): boolean =>
  (!question.direction || item.direction === question.direction) &&
  isWithWhom(item, question) &&
  !question.exceptPersonIds.includes(item.personId ?? '') &&
  question.traits.every(({ trait, wanted }) => HAS[trait](item, today) === wanted) &&
  titleHolds(item, question.thing) &&
  !(question.exceptThing.length && titleHolds(item, question.exceptThing));

export const isOnItsDays = (day: Day | null, { days, exceptDays }: Question): boolean =>
  day === null
    ? !days.length
    : (!days.length || days.some((range) => isWithin(day, range))) && !exceptDays.some((range) => isWithin(day, range));

export const isDueOnItsDays = ({ dueAt }: Item, question: Question): boolean =>
  isOnItsDays(dueAt && dueDay(dueAt), question);

/** The open promises that a question picks, with the turns of series that will come on its days. In ledger order. */
export function chooseOpen(open: readonly Item[], question: Question, today: Day, week: WorkingWeek): Item[] {
  const { last } = hullOf(question.days);
  const reach = last && last <= addDays(today, TURNS_AHEAD_DAYS) ? last : null;
  const turnsOf = (item: Item): Item[] => {
    if (reach) return comingTurns(item, today, reach, week);
    // With no end to the days, one turn stands for its series.
    if (!item.turn || isDueOnItsDays(item, question)) return [];
    const turns = comingTurns(item, today, addDays(today, TURNS_AHEAD_DAYS), week);
    return question.days.length ? turns.filter((turn) => isDueOnItsDays(turn, question)).slice(0, 1) : [];
  };
  const isWanted = (item: Item): boolean => isDueOnItsDays(item, question) && fits(item, question, today);
  const [stored, coming] = [open.filter(isWanted), open.flatMap(turnsOf).filter(isWanted)];
  return coming.length ? inLedgerOrder([...stored, ...coming]) : stored;
}

/** Narrows a list down to the titles with the question's verb, and to the one that it asks for. */
export function narrowed(items: Item[], { action, only, traits }: Question, today: Day): Item[] {
  const withAction = action ? items.filter((item) => titleHolds(item, [action])) : [];
  const fitting = withAction.length ? withAction : items;
  if (only === 'latest') return fitting.filter(({ status }) => status !== 'open').slice(0, 1);
  if (only === 'oldest')
    return (traits.length ? fitting : [...fitting].sort((a, b) => a.createdAt - b.createdAt)).slice(0, 1);
  if (only !== 'next') return fitting;
  const dayOfNext = fitting.map(({ dueAt }) => dueAt && dueDay(dueAt)).find((day) => day && day >= today);
  return dayOfNext ? fitting.filter(({ dueAt }) => dueAt && dueDay(dueAt) === dayOfNext) : fitting;
}
