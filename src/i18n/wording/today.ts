import type { Brief } from '@/domain/brief';
import { clockTimeOf, type Instant } from '@/domain/days';
import type { Words } from '../words';

const BRIEF_PARTS = ['toDeliver', 'toCollect', 'late'] as const;

/** "1 to deliver, 2 to collect and 1 late." */
export function briefSentence(words: Words, { counts }: Pick<Brief, 'counts'>): string {
  const parts = BRIEF_PARTS.filter((part) => counts[part] > 0).map((part) =>
    words.t(`today.brief.${part}`, { count: counts[part] }),
  );
  return parts.length ? `${words.list(parts)}.` : words.t('today.brief.nothing');
}

/** "Your next free gap is at 12:00." It is for a gap on the brief's own day. */
export const gapSentence = (words: Words, start: Instant): string =>
  words.t('today.brief.gap', { time: words.digits(clockTimeOf(start)) });
