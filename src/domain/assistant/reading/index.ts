import type { Situation } from '../../capture/types';
import type { Question } from '../question';
import { asks, type Asks } from './asking';
import { readClauses } from './joining';
import { hasAny, plays, withoutCourtesies } from './parts';
import { partsOf } from './scanning';
import { tokensAsMeant } from './spelling';

interface Reading {
  asks: Asks;
  /** Null when a word that could change the answer is not understood. */
  question: Question | null;
}

const LONGEST_QUESTION = 200;

/** Reads a text as a question about the ledgers. */
export function readQuestion(text: string, situation: Situation): Reading {
  // A list, a chat or an e-mail may hold questions, but they were not put to the assistant.
  if (text.length > LONGEST_QUESTION || text.trim().includes('\n')) return { asks: 'no', question: null };
  const typed = partsOf(tokensAsMeant(text, situation.people), situation);
  const asked = asks(typed, text);
  const lacksName = hasAny(typed, 'him') && !hasAny(typed, 'person', 'word');
  if (asked === 'no' || lacksName) return { asks: asked, question: null };
  const parts = withoutCourtesies(typed);
  // "Isn't anything late?" denies nothing.
  const meant = asked === 'surely' && plays(parts[0], 'not') ? parts.slice(1) : parts;
  return { asks: asked, question: readClauses(meant, situation.today) };
}
