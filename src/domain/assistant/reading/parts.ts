import type { Token } from '../../capture/grammar/tokens';
import type { TitleWord } from '../question';
import type { Role } from '../vocabulary';
import type { Party } from './parties';
import type { Period } from './stretches';

/** A `word` is one that no vocabulary knows, so it must be found in a title. */
export type PartRole = Role | 'person' | 'period' | 'lateBy' | 'word';

/** A phrase of the question, and the part that it plays. */
export interface Part {
  role: PartRole;
  first: Token;
  isOneWord: boolean;
  party?: Party;
  period?: Period;
  /** The verb, where it is one that only some promises have, such as "pay". */
  action?: TitleWord;
}

export const ASKING: PartRole[] = ['what', 'who', 'when', 'any'];
export const HELPERS: PartRole[] = ['is', 'was', 'does', 'did', 'has', 'will'];
export const THEM: PartRole[] = ['person', 'who', 'anyone', 'him'];
export const PREPOSITIONS: PartRole[] = ['from', 'to', 'for', 'heldBy', 'onMeOrOn'];
export const DUE: PartRole[] = ['due', 'fallsDue'];
export const DEEDS: PartRole[] = ['gives', 'gave', 'gets', 'got', 'comes', 'came', 'closes', 'closed', 'iGave', 'iGot'];
export const DEBTS: PartRole[] = ['owes', 'promised', 'must', 'awaits', 'chases', 'iPromised', 'iOwe', 'owedToMe'];

export const plays = (part: Part | undefined, ...among: PartRole[]): boolean => !!part && among.includes(part.role);

export const hasAny = (parts: readonly Part[], ...among: PartRole[]): boolean =>
  parts.some((part) => plays(part, ...among));

export const isArabic = ({ first }: Part): boolean => first.kind === 'arabic';

/** Two days with no "and" between them are a date that was misread, and two names are a promise between others. */
export function hasTwoUnjoined(parts: Part[], role: 'period' | 'person'): boolean {
  const links = parts.filter((part) => plays(part, role, 'and', 'or', 'except', 'not'));
  return links.some((part, at) => plays(part, role) && plays(links[at - 1], role) && part.first.previous.key !== ',');
}

/** Without the greeting, the "please" or the "can you" at its start. */
export function withoutCourtesies(parts: Part[]): Part[] {
  const start = parts.findIndex((part) => !plays(part, 'filler', 'and'));
  return start < 0 ? [] : parts.slice(start);
}
