import { groupBy } from '@/domain/common/collections';
import type { Agenda } from '@/domain/nudges/agenda';
import { stretchAt, type Interval } from '@/domain/nudges/gaps';
import type { PlannedNotification } from '@/domain/nudges/notifications';
import { isReminder, isTimeSensitive, type Nudge } from '@/domain/nudges/records';
import type { Item, Person } from '@/domain/records/types';
import { clockTimeOf, dayOf, daysBetween, HOUR, MINUTE } from '@/domain/time/days';
import { dueDay } from '@/domain/time/due';
import { dueBefore, dueBetween } from '@/domain/time/dueRanges';
import type { WorkingWeek } from '@/domain/time/workingTime';
import { briefingFor } from '@/domain/today/briefing';
import { urgentFirst } from '@/domain/today/priority';
import type { Words } from '../words';
import { briefingSentences } from './briefing';
import { nameBeside } from './item';
import { dueInSentence } from './nudges';

const TITLES_SHOWN = 3;

export interface AlertText {
  title: string;
  body: string;
}

/** What an alert is worded from. */
export interface AlertFacts {
  words: Words;
  agenda: Agenda;
  week: WorkingWeek;
  people: ReadonlyMap<string, Person>;
  free: readonly Interval[];
  /** No title or name may appear. */
  hidden: boolean;
}

const joined = (separator: string, parts: (string | false | undefined)[]): string =>
  parts.filter(Boolean).join(separator);

const nameFor = ({ personId }: Item, { people }: AlertFacts): string | undefined => people.get(personId ?? '')?.name;

const itemsOf = (ids: readonly string[], { agenda }: AlertFacts): Item[] =>
  ids.map((id) => agenda.items.get(id) as Item);

/** "Send the deck (Dana), Site photos and 4 more". Empty when titles are hidden. */
function titleList(items: readonly Item[], facts: AlertFacts): string {
  const { words, hidden } = facts;
  if (hidden) return '';
  const shown = urgentFirst(items).slice(0, TITLES_SHOWN);
  const titles = shown.map((item) => {
    const [title, name] = [words.quote(item.title), nameBeside(item.title, nameFor(item, facts))];
    return name ? words.t('nudges.alert.named', { title, name: words.quote(name) }) : title;
  });
  const count = items.length - shown.length;
  return words.list(count ? [...titles, words.t('nudges.alert.more', { count })] : titles);
}

function freeSentence({ fireAt, nudges }: PlannedNotification, { words, free }: AlertFacts): string | undefined {
  const gap = nudges.some((nudge) => nudge.inGap && nudge.fireAt === fireAt) && stretchAt(free, fireAt);
  if (!gap) return undefined;
  const length = gap.end - fireAt;
  return length % HOUR === 0 || length > 2 * HOUR
    ? words.t('nudges.alert.freeHours', { count: Math.floor(length / HOUR) })
    : words.t('nudges.alert.freeMinutes', { count: Math.ceil(length / MINUTE) });
}

/** A line for each time at which one of `nudges` is a last call or the user's own reminder. */
function timeLines(nudges: readonly Nudge[], facts: AlertFacts): string[] {
  const { words } = facts;
  const timeOf = (nudge: Nudge): string => `${nudge.fireAt} ${isReminder(nudge) || nudge.dueAt}`;
  return [...groupBy(nudges.filter(isTimeSensitive), timeOf).values()].map((calls) => {
    const { kind, fireAt, dueAt } = calls[0] as Nudge;
    const time = words.time(clockTimeOf(fireAt));
    const lead =
      kind === 'last_call' && dueAt
        ? words.t('nudges.alert.lastCallAt', { time, when: dueInSentence(words, dueAt, dayOf(fireAt)) })
        : words.t('nudges.alert.reminderAt', { time });
    const itemIds = calls.map(({ itemId }) => itemId);
    return joined(': ', [lead, titleList(itemsOf(itemIds, facts), facts)]);
  });
}

function dueSentence(words: Words, { kind, dueAt, fireAt }: Nudge, { direction }: Item): string | undefined {
  if (!dueAt) return undefined;
  const day = dayOf(fireAt);
  const daysLate = daysBetween(dueDay(dueAt), day);
  if (daysLate <= 0) {
    const when = dueInSentence(words, dueAt, day);
    return words.t(kind === 'last_call' ? 'nudges.alert.lastCall' : 'nudges.alert.due', { when });
  }
  const ago = words.t('common.daysAgo', { count: daysLate });
  return `${words.t('nudges.alert.late', { ago })} ${words.t(`nudges.alert.chase.${direction}`)}`;
}

function singleText(notification: PlannedNotification, facts: AlertFacts): AlertText {
  const { words, agenda, hidden } = facts;
  const [nudge, ...absorbed] = notification.nudges as [Nudge, ...Nudge[]];
  const item = agenda.items.get(nudge.itemId) as Item;
  const name = nameFor(item, facts);
  const party = name
    ? words.t(`nudges.alert.party.${item.direction}`, { name: words.quote(name) })
    : words.t(`nudges.alert.noParty.${item.direction}`);
  const sentences = [
    isReminder(nudge) && words.t('nudges.alert.reminder'),
    !hidden && party,
    dueSentence(words, nudge, item),
    freeSentence(notification, facts),
  ];
  return {
    title: hidden ? words.t(`nudges.alert.hiddenTitle.${item.direction}`) : item.title,
    body: joined('\n', [joined(' ', sentences), ...timeLines(absorbed, facts)]),
  };
}

function groupText(notification: PlannedNotification, facts: AlertFacts): AlertText {
  const { words } = facts;
  const { itemIds, nudges, silent } = notification;
  const allLate = nudges.length === itemIds.length && nudges.every(({ kind }) => kind === 'late_chase');
  const headline = silent ? 'comingUp' : allLate ? 'areLate' : 'needYou';
  const onlyTimed = nudges.length === itemIds.length && nudges.every(isTimeSensitive);
  const list = !onlyTimed && (titleList(itemsOf(itemIds, facts), facts) || words.t('nudges.alert.openList'));
  return {
    title: words.t(`nudges.alert.${headline}`, { count: itemIds.length }),
    body: joined('\n', [list, ...timeLines(nudges, facts), freeSentence(notification, facts)]),
  };
}

function briefText({ fireAt, itemIds, nudges }: PlannedNotification, facts: AlertFacts): AlertText {
  const { words, agenda, week, people, free, hidden } = facts;
  const day = dayOf(fireAt);
  const open = agenda.on(day);
  const [late, due] = [dueBefore(open, day), dueBetween(open, day, day)];
  const briefing = briefingFor({ open, week, now: fireAt, free });
  const pressing = due.length ? due : late;
  // The brief's own items come first. Any others are there because it absorbed their nudges.
  const absorbedIds = itemIds.slice(late.length + due.length);
  const absorbed = titleList(itemsOf(absorbedIds, facts), facts) || words.digits(absorbedIds.length);
  return {
    title: words.t('nudges.alert.briefTitle'),
    body: joined('\n', [
      briefingSentences(briefing, { words, people, now: fireAt, hidden }).join(' '),
      pressing.length > 1 && titleList(pressing, facts),
      ...timeLines(nudges, facts),
      absorbedIds.length > 0 && `${words.t('nudges.alert.alsoComing')}: ${absorbed}`,
    ]),
  };
}

/** Worded for the moment it fires, so "tomorrow" is the day after that. */
export function alertText(notification: PlannedNotification, facts: AlertFacts): AlertText {
  const { t } = facts.words;
  if (notification.kind === 'reopen') {
    return { title: t('nudges.alert.reopenTitle'), body: t('nudges.alert.reopenBody') };
  }
  return { single: singleText, group: groupText, brief: briefText }[notification.kind](notification, facts);
}
