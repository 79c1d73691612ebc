import type { Ledgers, Question } from '@/domain/assistant/question';
import { MOST_MESSAGE_LENGTH } from '@/domain/integrations/telegram';
import type { Words } from '../words';
import { answerTo } from './assistant';
import { partyText, rowDueText } from './item';
import { separator } from './punctuation';

const MOST_LINES = 30;
const ROOM_FOR_ENDING = 100;

/** The assistant's answer as one chat message. */
export function answerMessage(words: Words, question: Question, ledgers: Ledgers): string {
  const { heading, summary, items } = answerTo(words, question, ledgers);
  let [message, shown] = [`${heading}\n${summary}`, 0];
  for (const { title, direction, personId, dueAt } of items.slice(0, MOST_LINES)) {
    const party = partyText(words, direction, ledgers.people.get(personId ?? '')?.name);
    const line = [words.quote(title), party, rowDueText(words, dueAt, ledgers.today)]
      .filter(Boolean)
      .join(separator(words));
    if (message.length + line.length > MOST_MESSAGE_LENGTH - ROOM_FOR_ENDING) break;
    message += `\n• ${line}`;
    shown += 1;
  }
  return shown < items.length ? `${message}\n${words.t('assistant.more', { number: items.length - shown })}` : message;
}
