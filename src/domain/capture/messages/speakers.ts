import { fold } from '../../common/text';
import { LIMITS } from '../../records/limits';
import { tokenise, tokensOf } from '../grammar/tokens';
import { mention } from '../people/mentions';
import { isUnknownWord } from '../people/names';
import type { ParsedPromise } from '../types';
import { findWhenPhrases } from '../when/phrases';
import { isContent, isGivenName } from '../words/wordClasses';
import { oncePerText, type Reader } from './reader';
import { namesUser } from './vocabulary';

export type Party = Pick<ParsedPromise, 'person' | 'personFound' | 'personChoices'>;

const MOST_WORDS = 5;
const USER_NAME = /^[a-z]+\.[a-z]+$/;
const NAMES = ['name', 'wordlike', 'relation'];

/** Without WhatsApp's ~, Slack's @, emphasis, or the pictures that people put in a contact's name. */
export const plainName = (name: string): string =>
  name
    .replace(/[~@*_"]|[\u2190-\u2bff\ud800-\udfff\ufe0f]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .slice(0, LIMITS.nameLength);

/** "Me", "You" or أنا. */
export function saysMe(name: string): boolean {
  const whole = tokenise(name);
  return namesUser(whole.first).some(({ next }) => next === whole.next);
}

export function isSameSpeaker(one: string, other: string): boolean {
  const [a, b] = [`${fold(one)} `, `${fold(other)} `];
  return a.startsWith(b) || b.startsWith(a);
}

/** "Idris" is also "Idris Bello", unless a stored person has that very name. */
export const isUser = oncePerText((name, { ownNames, situation }): boolean => {
  const whole = tokenise(name);
  if (saysMe(name)) return true;
  if (ownNames.some((own) => fold(own) === fold(name))) return true;
  const isShortened = ownNames.some((own) => isSameSpeaker(own, name));
  return isShortened && !mention(whole.first, situation).some(({ value, next }) => next === whole.next && value.stored);
});

/**
 * How sure it is that the whole text names someone. `likely` starts with a word that no list has, `role` is such as
 * "Landlord", and `possible` is any few capitalised words.
 */
export function nameLikelihood(name: string, reader: Reader): 'sure' | 'likely' | 'role' | 'possible' | null {
  const whole = tokenise(name);
  const tokens = tokensOf(whole);
  if (!tokens.length || name.split(' ').length > MOST_WORDS) return null;
  if (isUser(name, reader)) return 'sure';
  const found = mention(whole.first, reader.situation).find(({ next }) => next === whole.next)?.value;
  if (found && (found.fits.length || NAMES.includes(found.kind))) return 'sure';
  if (findWhenPhrases(whole, reader.situation).length > 0) return null;
  if (found) return found.kind === 'unknown' ? 'likely' : 'role';
  if (USER_NAME.test(name)) return 'likely';
  const isPlain = tokens.every((token) => isContent(token) && token.kind !== 'number' && !/^[a-z]/.test(token.raw));
  if (!isPlain || tokens.length > 3) return null;
  return whole.first.kind === 'latin' && (isUnknownWord(whole.first) || isGivenName(whole.first.key))
    ? 'likely'
    : 'possible';
}

/** A sender as the promise's other party. A phone number names no one. */
export const partyNamed = oncePerText((name, { situation }): Party => {
  const whole = tokenise(name);
  const { fits = [], stored } = mention(whole.first, situation).find(({ next }) => next === whole.next)?.value ?? {};
  const proposed = /\p{L}/u.test(name) ? { id: null, name } : null;
  return {
    person: stored?.person ?? proposed,
    personFound: stored && stored.by !== 'name' ? { by: stored.by, typed: name } : null,
    personChoices: !stored && fits.length > 1 ? fits : [],
  };
});
