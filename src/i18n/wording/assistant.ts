import type { Answer, DayRange, Question, TitleWord } from '@/domain/assistant/question';
import { DIRECTIONS, type Person } from '@/domain/records/types';
import type { Day } from '@/domain/time/days';
import type { Words } from '../words';
import { plainDue } from './dates';

export interface Setting {
  people: ReadonlyMap<string, Person>;
  today: Day;
}

const MOST_MISSING_WORDS = 3;

function rangeText(words: Words, { first, last }: DayRange, today: Day): string {
  const date = (day: Day | null): string => (day ? plainDue(words, day, today) : '');
  const form = first === last ? 'on' : !first ? 'by' : !last ? 'from' : 'between';
  return words.t(`assistant.days.${form}`, { first: date(first), last: date(last) });
}

const typedText = (words: Words, thing: TitleWord[]): string => words.quote(thing.map(({ typed }) => typed).join(' '));

/** "Due by Sat 16 Jan, both ledgers". */
function restated(words: Words, question: Question, { people, today }: Setting): string {
  const { t, list, quote } = words;
  const {
    topic,
    direction,
    days,
    exceptDays,
    traits,
    personIds,
    exceptPersonIds,
    strangers,
    thing,
    exceptThing,
    only,
  } = question;
  const ranges = (all: DayRange[]): string => list(all.map((range) => rangeText(words, range, today)));
  const names = (ids: string[]): string[] => [...new Set(ids)].flatMap((id) => people.get(id)?.name ?? []).map(quote);
  const everyone = [...names(personIds), ...strangers.map(quote)];
  const parts = [
    days.length
      ? `${t(`assistant.topic.${topic === 'open' ? 'openOn' : topic}`)} ${ranges(days)}`
      : t(`assistant.topic.${topic}`),
    only && t(`assistant.only.${only}`),
    ...traits.map(({ trait, wanted }) => t(`assistant.${wanted ? 'is' : 'isNot'}.${trait}`)),
    thing.length > 0 && t('assistant.thing', { words: typedText(words, thing) }),
    everyone.length > 0 && t(`assistant.party.${direction ?? 'both'}`, { names: list(everyone) }),
    exceptDays.length > 0 && t('assistant.except', { what: ranges(exceptDays) }),
    exceptPersonIds.length > 0 && t('assistant.except', { what: list(names(exceptPersonIds)) }),
    exceptThing.length > 0 &&
      t('assistant.except', { what: t('assistant.thing', { words: typedText(words, exceptThing) }) }),
    !(direction && everyone.length) && t(`assistant.ledger.${direction ?? 'both'}`),
  ];
  return parts.filter(Boolean).join(t('common.comma'));
}

/** What was understood, with how many promises fit. */
export const answerHeading = (words: Words, { question, items, deleted }: Answer, setting: Setting): string =>
  words.t('assistant.heading', { question: restated(words, question, setting), total: items.length + deleted });

export function answerSummary(words: Words, { question, items, deleted, isCut, lateBefore }: Answer): string {
  const { t } = words;
  const open = items.filter(({ status }) => status === 'open');
  const owing = DIRECTIONS.flatMap((side) => {
    const count = open.filter(({ direction }) => direction === side).length;
    return count && question.topic === 'open' ? t(`assistant.${side}`, { count }) : [];
  });
  const [only] = question.topic === 'standing' && items.length === 1 ? items : [];
  return [
    ...question.strangers.map((name) => t('assistant.stranger', { name: words.quote(name) })),
    ...owing,
    only && t(`assistant.stands.${only.status}`),
    !items.length && !deleted && t('assistant.nothing'),
    deleted > 0 && t('assistant.deleted', { number: deleted }),
    isCut && t('assistant.cut'),
    lateBefore > 0 && t('assistant.late', { count: lateBefore }),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Why there is no answer. */
export function doubtText(words: Words, missing: string[]): string {
  const isThing = missing.length > 0 && missing.length <= MOST_MISSING_WORDS;
  const reason = isThing
    ? words.t('assistant.noTitle', { words: words.quote(missing.join(' ')) })
    : words.t('assistant.knows');
  return `${words.t('assistant.unsure')} ${reason}`;
}
