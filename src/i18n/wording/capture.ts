import type { News } from '@/domain/capture/news';
import type { Day } from '@/domain/time/days';
import { dueDay, dueTime } from '@/domain/time/due';
import type { Words } from '../words';
import { dayInSentence } from './dates';

const TITLE_START = /^[^]{0,40}/u;

/** "Move “Signed contract” to Thursday", or once it is `done`, "Moved…". */
export function newsText(words: Words, news: News, today: Day, stage: 'offer' | 'done'): string {
  const { direction, title: whole } = news.item;
  const start = TITLE_START.exec(whole)?.[0] ?? '';
  const title = words.quote(start === whole ? whole : `${start.trimEnd()}…`);
  if (news.kind === 'finish') return words.t(`capture.news.${stage}.${direction}`, { title });
  const time = dueTime(news.dueAt);
  const when = [dayInSentence(words, dueDay(news.dueAt), today), time && words.time(time)].filter(Boolean).join(' ');
  return words.t(`capture.news.${stage}.move`, { title, when });
}
