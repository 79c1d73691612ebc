import { briefFor } from '@/domain/today/brief';
import { groupBy } from '@/domain/common/collections';
import { clockTimeOf, dayOf, daysBetween, HOUR, MINUTE, type Day, type Instant } from '@/domain/time/days';
import { dueDay, hasTime, type Due } from '@/domain/time/due';
import { dueBy } from '@/domain/time/dueRanges';
import { stretchAt, type Interval } from '@/domain/nudges/gaps';
import type { PlannedNotification } from '@/domain/nudges/notifications';
import type { Nudge } from '@/domain/nudges/records';
import type { Item, Person } from '@/domain/records/types';
import type { Words } from '../words';
import { dayInSentence } from './dates';
import { briefSentence } from './today';

const TITLES_SHOWN = 3;

export interface AlertText {
  title: string;
  body: string;
}

/** What an alert is worded from. */
export interface AlertFacts {
  words: Words;
  /** In ledger order. */
  open: readonly Item[];
  items: ReadonlyMap<string, Item>;
  people: ReadonlyMap<string, Person>;
  free: readonly Interval[];
  /** No title or name may appear. */
  hidden: boolean;
}

/** "tomorrow at 15:00". */
export const momentInSentence = (words: Words, instant: Instant, today: Day): string =>
  words.t('nudges.dayAndTime', {
    day: dayInSentence(words, dayOf(instant), today),
    time: words.time(clockTimeOf(instant)),
  });

const dueInSentence = (words: Words, due: Due, today: Day): string =>
  hasTime(due) ? momentInSentence(words, Date.parse(due), today) : dayInSentence(words, due, today);

const joined = (separator: string, parts: (string | false | undefined)[]): string =>
  parts.filter(Boolean).join(separator);

const nameFor = ({ personId }: Item, { people }: AlertFacts): string | undefined => people.get(personId ?? '')?.name;

/** "Send the deck (Dana), Site photos and 4 more". Empty when titles are hidden. */
function titleList(itemIds: readonly string[], facts: AlertFacts): string {
  const { words, items, hidden } = facts;
  if (hidden) return '';
  const shown = itemIds.slice(0, TITLES_SHOWN).flatMap((id) => items.get(id) ?? []);
  const titles = shown.map((item) => {
    const [title, name] = [words.quote(item.title), nameFor(item, facts)];
    return name ? words.t('nudges.alert.named', { title, name: words.quote(name) }) : title;
  });
  const count = itemIds.length - shown.length;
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

/** A line for each time at which one of `nudges` is a last call. */
function lastCallLines(nudges: readonly Nudge[], facts: AlertFacts): string[] {
  const { words } = facts;
  const lastCalls = nudges.filter(({ kind }) => kind === 'last_call');
  return [...groupBy(lastCalls, ({ fireAt, dueAt }) => `${fireAt} ${dueAt}`).values()].map((calls) => {
    const { fireAt, dueAt } = calls[0] as Nudge;
    const time = words.time(clockTimeOf(fireAt));
    const when = dueInSentence(words, dueAt, dayOf(fireAt));
    const itemIds = calls.map(({ itemId }) => itemId);
    return joined(': ', [words.t('nudges.alert.lastCallAt', { time, when }), titleList(itemIds, facts)]);
  });
}

function dueSentence(words: Words, { kind, dueAt, fireAt }: Nudge, { direction }: Item): string {
  const day = dayOf(fireAt);
  if (kind !== 'late_chase') {
    const when = dueInSentence(words, dueAt, day);
    return words.t(kind === 'last_call' ? 'nudges.alert.lastCall' : 'nudges.alert.due', { when });
  }
  const ago = words.t('common.daysAgo', { count: daysBetween(dueDay(dueAt), day) });
  return `${words.t('nudges.alert.late', { ago })} ${words.t(`nudges.alert.chase.${direction}`)}`;
}

function singleText(notification: PlannedNotification, facts: AlertFacts): AlertText {
  const { words, items, hidden } = facts;
  const [nudge, ...absorbed] = notification.nudges as [Nudge, ...Nudge[]];
  const item = items.get(nudge.itemId) as Item;
  const name = nameFor(item, facts);
  const party = name
    ? words.t(`nudges.alert.party.${item.direction}`, { name: words.quote(name) })
    : words.t(`nudges.alert.noParty.${item.direction}`);
  const sentences = [!hidden && party, dueSentence(words, nudge, item), freeSentence(notification, facts)];
  return {
    title: hidden ? words.t(`nudges.alert.hiddenTitle.${item.direction}`) : item.title,
    body: joined('\n', [joined(' ', sentences), ...lastCallLines(absorbed, facts)]),
  };
}

function groupText(notification: PlannedNotification, facts: AlertFacts): AlertText {
  const { words } = facts;
  const { itemIds, nudges, silent } = notification;
  const allLate = nudges.length === itemIds.length && nudges.every(({ kind }) => kind === 'late_chase');
  const headline = silent ? 'comingUp' : allLate ? 'areLate' : 'needYou';
  const onlyLastCalls = nudges.length === itemIds.length && nudges.every(({ kind }) => kind === 'last_call');
  const list = !onlyLastCalls && (titleList(itemIds, facts) || words.t('nudges.alert.openList'));
  return {
    title: words.t(`nudges.alert.${headline}`, { count: itemIds.length }),
    body: joined('\n', [list, ...lastCallLines(nudges, facts), freeSentence(notification, facts)]),
  };
}

function briefText({ fireAt, itemIds, nudges }: PlannedNotification, facts: AlertFacts): AlertText {
  const { words, open } = facts;
  const day = dayOf(fireAt);
  const brief = briefFor(dueBy(open, day), day);
  const pressing = (brief.today.length ? brief.today : brief.late).map(({ id }) => id);
  // The brief's own items come first. Any others are there because it absorbed their nudges.
  const absorbedIds = itemIds.slice(brief.late.length + brief.today.length);
  const absorbed = titleList(absorbedIds, facts) || words.digits(absorbedIds.length);
  return {
    title: words.t('nudges.alert.briefTitle'),
    body: joined('\n', [
      briefSentence(words, brief),
      titleList(pressing, facts),
      ...lastCallLines(nudges, facts),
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
