import { itemsFor, type Ledgers, type Period, type Question } from '@/domain/assistant/question';
import type { Day } from '@/domain/time/days';
import { isLate } from '@/domain/ledger/sections';
import { DIRECTIONS, type Item } from '@/domain/records/types';
import type { Words } from '../words';
import { shortDay } from './dates';
import { separator } from './punctuation';

export interface Answer {
  /** What the question was taken to mean. */
  heading: string;
  summary: string;
  items: Item[];
}

function periodText(words: Words, { name, first, last }: Period, today: Day): string {
  if (name !== 'day') return words.t(`assistant.period.${name}`);
  return words.list([...new Set([first, last])].map((day) => shortDay(words, day ?? today, today)));
}

export function answerTo(words: Words, question: Question, { open, people, today }: Ledgers): Answer {
  const { t } = words;
  const { direction, period, personIds } = question;
  const items = itemsFor(question, open);
  const names = personIds.flatMap((id) => people.get(id)?.name ?? []).map(words.quote);
  const parts = [
    words.list(names),
    direction && t(`item.direction.${direction}`),
    period && periodText(words, period, today),
  ];

  const counts = DIRECTIONS.flatMap((each) => {
    const count = items.filter((item) => item.direction === each).length;
    return count ? t(`assistant.${each}`, { count }) : [];
  });
  // Asking about today must not hide what is already late.
  const besides = period?.first === today ? itemsFor({ ...question, period: null }, open) : [];
  const late = besides.filter((item) => isLate(item, today)).length;

  return {
    heading: parts.filter(Boolean).join(separator(words)) || t('assistant.everything'),
    summary: [
      ...(counts.length ? counts : [t('assistant.nothing')]),
      ...(late ? [t('assistant.late', { count: late })] : []),
    ].join(' '),
    items,
  };
}
