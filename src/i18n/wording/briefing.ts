import type { Item, Person } from '@/domain/records/types';
import { clockTimeOf, dayOf, daysBetween, type Instant } from '@/domain/time/days';
import { deadlineOf, dueDay, hasTime } from '@/domain/time/due';
import type { Briefing, Statement } from '@/domain/today/briefing';
import { isUrgent } from '@/domain/today/priority';
import type { Words } from '../words';
import { dayInSentence } from './dates';
import { nameBeside } from './item';

const LONGEST_TITLE = 48;
const LOAD_PARTS = ['toDeliver', 'toCollect', 'late'] as const;

export interface Telling {
  words: Words;
  people: ReadonlyMap<string, Person>;
  /** The moment at which it is read. */
  now: Instant;
  /** No title or name may appear. */
  hidden?: boolean;
}

const timeText = (words: Words, instant: Instant): string => words.time(clockTimeOf(instant));

function shortened(title: string): string {
  const letters = [...title];
  if (letters.length <= LONGEST_TITLE) return title;
  return `${letters
    .slice(0, LONGEST_TITLE)
    .join('')
    .replace(/\s+\S*$/, '')}…`;
}

/** "“Site photos” from Omar". */
function subject({ title, personId, direction }: Item, { words: { t, quote }, people, hidden }: Telling): string {
  if (hidden) return t(`briefing.untitled.${direction}`);
  const what = t('briefing.titled', { title: quote(shortened(title)) });
  const name = nameBeside(title, people.get(personId ?? '')?.name);
  return name ? t(`briefing.withParty.${direction}`, { what, name: quote(name) }) : what;
}

/** "3 days late", "due at 15:00". */
function standing({ dueAt }: Item, { words, now }: Telling): string {
  const daysLate = dueAt ? daysBetween(dueDay(dueAt), dayOf(now)) : 0;
  if (daysLate > 0) return words.t('item.late', { count: daysLate });
  if (!dueAt || !hasTime(dueAt)) return words.t('briefing.why.dueToday');
  const deadline = deadlineOf(dueAt);
  return words.t(deadline < now ? 'briefing.why.pastItsTime' : 'briefing.why.dueAt', {
    time: timeText(words, deadline),
  });
}

function startText({ item, gap, chasedToday }: Extract<Statement, { kind: 'start' }>, telling: Telling): string {
  const { words, now } = telling;
  const what = subject(item, telling);
  const why = words.t(isUrgent(item) ? 'briefing.why.urgent' : 'briefing.why.plain', {
    state: standing(item, telling),
  });
  if (item.direction === 'owed_to_me')
    return words.t(chasedToday ? 'briefing.startChased' : 'briefing.startChasing', { what, why });
  if (!gap) return words.t('briefing.start', { what, why });
  return gap.start > now
    ? words.t('briefing.startInGap', { what, why, time: timeText(words, gap.start) })
    : words.t('briefing.startWhileFree', { what, why, time: timeText(words, gap.end) });
}

function awayText(items: readonly Item[], { t }: Words): string {
  if (!items.length) return t('briefing.awayNothing');
  const urgent = items.filter(isUrgent).length;
  const promises = t('briefing.promises', { count: items.length });
  return t(urgent && items.length > 2 ? 'briefing.awayUrgent' : 'briefing.away', { promises, urgent });
}

function statementText(statement: Statement, telling: Telling): string {
  const { words, people, now, hidden } = telling;
  const { t } = words;
  switch (statement.kind) {
    case 'start':
      return startText(statement, telling);
    case 'clear':
      return t(`briefing.clear.${statement.how}`);
    case 'away':
      return awayText(statement.items, words);
    case 'together': {
      const { direction, personId, items } = statement;
      const known = hidden ? undefined : people.get(personId)?.name;
      const unnamed = t(direction === 'i_owe' ? 'briefing.someoneInSentence' : 'briefing.someone');
      return t(`briefing.together.${direction}`, { name: known ? words.quote(known) : unnamed, count: items.length });
    }
    case 'daysOff':
      return t('briefing.daysOff', { count: statement.items.length });
    case 'heavyTomorrow':
      return t('briefing.heavyTomorrow', { promises: t('briefing.promises', { count: statement.items.length }) });
    case 'gap': {
      const { start, end } = statement.gap;
      const values = { from: timeText(words, start), to: timeText(words, end), what: subject(statement.item, telling) };
      return t(start > now ? 'briefing.gap' : 'briefing.freeNow', values);
    }
    case 'load': {
      const parts = LOAD_PARTS.filter((part) => statement[part] > 0);
      return t('briefing.load', {
        parts: words.list(parts.map((part) => t(`briefing.${part}`, { count: statement[part] }))),
      });
    }
    case 'next':
      return t('briefing.next', {
        count: statement.items.length,
        day: dayInSentence(words, statement.day, dayOf(now)),
      });
  }
}

/** One sentence for each statement. After time away the first opens with a greeting. */
export function briefingSentences(briefing: Briefing, telling: Telling): [string, ...string[]] {
  const [lead, ...rest] = briefing;
  const greeting = rest.some(({ kind }) => kind === 'away') ? `${telling.words.t('briefing.welcomeBack')} ` : '';
  return [greeting + statementText(lead, telling), ...rest.map((statement) => statementText(statement, telling))];
}
