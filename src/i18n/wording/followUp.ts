import { dayOf, daysBetween, type Day, type Instant } from '@/domain/time/days';
import { dueDay, dueTime, type Due } from '@/domain/time/due';
import { timingOf } from '@/domain/followUp/timing';
import type { Message } from '@/domain/followUp/messageLinks';
import type { DraftTone, Item } from '@/domain/records/types';
import type { Words } from '../words';
import { dayInSentence, isOtherYear } from './dates';

interface DraftFacts {
  item: Pick<Item, 'title' | 'direction' | 'dueAt'>;
  name: string | undefined;
  tone: DraftTone;
  now: Instant;
}

/** "tomorrow at 15:00" or "on Thursday 7 January". A formal message always gives the date. */
function duePhrase(words: Words, due: Due, today: Day, tone: DraftTone): string {
  const [day, time] = [dueDay(due), dueTime(due)];
  const date = words.date(day, { weekday: 'long', month: 'long', year: isOtherYear(day, today) });
  const isNear = tone !== 'formal' && Math.abs(daysBetween(today, day)) <= 1;
  const when = isNear ? dayInSentence(words, day, today) : words.t('followUp.draft.onDate', { date });
  return time ? words.t('followUp.draft.atTime', { when, time: words.time(time) }) : when;
}

/** `words` is the draft's language, which need not be the app's. */
export function draftMessage(words: Words, { item, name, tone, now }: DraftFacts): Message {
  const title = words.quote(item.title);
  const due = item.dueAt ? duePhrase(words, item.dueAt, dayOf(now), tone) : '';
  const greeting = name
    ? words.t(`followUp.draft.${tone}.greeting`, { name: words.quote(name) })
    : words.t(`followUp.draft.${tone}.greetingNoName`);
  const request = words.t(`followUp.draft.${tone}.${item.direction}.${timingOf(item, now)}`, { title, due });
  return {
    subject: words.t('followUp.draft.subject', { title }),
    body:
      tone === 'formal'
        ? [greeting, request, words.t('followUp.draft.formal.closing')].join('\n\n')
        : `${greeting} ${request}`,
  };
}
