import type { Answer } from '@/domain/assistant/question';
import { MOST_MESSAGE_LENGTH } from '@/domain/integrations/telegram';
import type { Item } from '@/domain/records/types';
import { dayOf, type Day } from '@/domain/time/days';
import type { Words } from '../words';
import { answerHeading, answerSummary, type Setting } from './assistant';
import { dayInSentence } from './dates';
import { partyText, rowDueText } from './item';
import { separator } from './punctuation';

const MOST_LINES = 30;
const ROOM_FOR_ENDING = 100;

function standingText(words: Words, { status, dueAt, completedAt }: Item, today: Day): string {
  if (completedAt !== null) return words.t('item.doneOn', { day: dayInSentence(words, dayOf(completedAt), today) });
  if (status === 'cancelled') return words.t('item.cancelled');
  return rowDueText(words, dueAt, today) || words.t(dueAt ? 'calendar.today' : 'item.section.noDate');
}

/** The assistant's answer as one chat message. */
export function answerMessage(words: Words, answer: Answer, setting: Setting): string {
  const { items } = answer;
  let [message, shown] = [`${answerHeading(words, answer, setting)}\n${answerSummary(words, answer)}`.trim(), 0];
  for (const item of items.slice(0, MOST_LINES)) {
    const party = partyText(words, item.direction, setting.people.get(item.personId ?? '')?.name);
    const line = [words.quote(item.title), party, standingText(words, item, setting.today)].join(separator(words));
    if (message.length + line.length > MOST_MESSAGE_LENGTH - ROOM_FOR_ENDING) break;
    message += `\n• ${line}`;
    shown += 1;
  }
  return shown < items.length ? `${message}\n${words.t('assistant.more', { number: items.length - shown })}` : message;
}
