import type { Brief } from '@/domain/today/brief';
import { clockTimeOf, type Day, type Instant } from '@/domain/time/days';
import type { DayMood, DaysAhead } from '@/domain/today/dayView';
import type { Interval } from '@/domain/nudges/gaps';
import type { Wait } from '@/domain/today/waits';
import type { Words } from '../words';
import { dayInSentence } from './dates';

const BRIEF_PARTS = ['toDeliver', 'toCollect', 'late'] as const;

/** "1 to deliver, 2 to collect and 1 late." */
export function briefSentence(words: Words, { counts }: Pick<Brief, 'counts'>): string {
  const parts = BRIEF_PARTS.filter((part) => counts[part] > 0).map((part) =>
    words.t(`today.brief.${part}`, { count: counts[part] }),
  );
  return parts.length ? `${words.list(parts)}.` : words.t('today.brief.nothing');
}

function gapSentence({ t, time }: Words, { start, end }: Interval, now: Instant): string {
  return start > now
    ? t('today.brief.gap', { time: time(clockTimeOf(start)) })
    : t('today.brief.freeUntil', { time: time(clockTimeOf(end)) });
}

interface DayFacts {
  brief: Brief;
  mood: DayMood;
  next: DaysAhead['next'];
  gap: Interval | null;
  now: Instant;
  today: Day;
}

/** How the day stands, and then what comes next. The second part may be empty. */
export function daySentences(words: Words, { brief, mood, next, gap, now, today }: DayFacts): [string, string] {
  const { t } = words;
  const standing = briefSentence(words, brief);
  if (mood === 'busy') return [standing, gap ? gapSentence(words, gap, now) : ''];
  const opening = mood === 'empty' ? standing : t(`today.brief.${mood}`);
  if (brief.late.length) return [opening, standing];
  if (!next) return [opening, t('today.brief.nothingNext')];
  return [opening, t('today.brief.next', { count: next.count, day: dayInSentence(words, next.day, today) })];
}

export const waitText = ({ t }: Words, { days }: Wait): string =>
  days ? t('common.days', { count: days }) : t('today.sinceToday');
