import type { Day } from '../time/days';
import { dueDay, dueTime } from '../time/due';
import type { DraftTone, Item, Language, Person } from '../records/types';

/** All that is sent, and so all that the consent sheet shows. */
export interface Prompt {
  purpose: 'rewrite' | 'question';
  instructions: string;
  text: string;
}

export interface Draft {
  text: string;
  tone: DraftTone;
  language: Language;
}

interface Ledgers {
  open: readonly Item[];
  people: ReadonlyMap<string, Person>;
  today: Day;
}

const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', ar: 'Arabic' };
const MOST_PROMISES_SENT = 100;

export const rewritePrompt = ({ text, tone, language }: Draft): Prompt => ({
  purpose: 'rewrite',
  instructions:
    `Rewrite this follow-up message in a ${tone} tone, in ${LANGUAGE_NAMES[language]}. ` +
    'Keep every name, date and fact, and add none. Reply with the message only.',
  text,
});

/** Titles, names and dates only: no notes, phone numbers or addresses. */
export function questionPrompt(question: string, { open, people, today }: Ledgers): Prompt {
  const lines = open
    .slice(0, MOST_PROMISES_SENT)
    .map(({ title, direction, personId, dueAt, urgency }) =>
      [
        direction === 'i_owe' ? 'I owe' : 'Owed to me',
        dueAt ? [dueDay(dueAt), dueTime(dueAt)].filter(Boolean).join(' ') : 'no date',
        `${urgency} urgency`,
        (personId && people.get(personId)?.name) ?? 'no person',
        title.replace(/\s+/g, ' '),
      ].join(' | '),
    );
  return {
    purpose: 'question',
    instructions:
      'Answer the question briefly, in its own language and in plain text, from the list of promises after it. ' +
      'You cannot change the list. If it shows only some of the promises, say so.',
    text: [question, '', `Today is ${today}. Open promises (${lines.length} of ${open.length}):`, ...lines].join('\n'),
  };
}
