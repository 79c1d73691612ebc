import type { Db } from '@/data/database/open';
import type { Answer } from '@/domain/assistant/question';
import { readQuestion } from '@/domain/assistant/reading';
import type { Instant } from '@/domain/time/days';
import { readerFor } from '../capture/preview';
import { findAnswer } from './answering';
import type { Ledgers } from './past';

export type Meaning =
  | { kind: 'list'; answer: Answer }
  /** `missing` holds the words that were looked for in titles, and not found. */
  | { kind: 'unsure'; missing: string[] }
  | { kind: 'capture' };

/** On the device, with no key. It changes nothing. "Tomorrow" counts from `writtenAt`. */
export async function understand(db: Db, state: Ledgers, text: string, writtenAt: Instant): Promise<Meaning> {
  const { situation } = readerFor(state, writtenAt).asOf(writtenAt);
  const { asks, question } = readQuestion(text, situation);
  const answer = question && (await findAnswer(db, state, question));
  if (answer) return { kind: 'list', answer };
  return asks === 'surely'
    ? { kind: 'unsure', missing: question?.thing.map(({ typed }) => typed) ?? [] }
    : { kind: 'capture' };
}
