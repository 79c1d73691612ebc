import { inOtherScript } from '../../capture';
import { startsAt } from '../../capture/grammar/phrases';
import { longest, type Term } from '../../capture/grammar/terms';
import { isWord, type Token } from '../../capture/grammar/tokens';
import { mention } from '../../capture/people/mentions';
import { storedAt } from '../../capture/people/peopleIndex';
import type { PeopleIndex } from '../../capture/types';
import { isEverydayWord, isFunctionWord } from '../../capture/words/wordClasses';
import { idsOf, remembering } from '../../common/collections';
import { directionOf, fold } from '../../common/text';
import { roles } from '../vocabulary';

/** Someone named in a question. With no ids, they are not in People. */
export interface Party {
  ids: string[];
  name: string;
  /** The Arabic preposition that is attached to the name. */
  preposition: string;
}

/** The ids of stored people under each word of their names, and under its other script, which Ahmad shares with Ahmed. */
export const peopleByWord = remembering((people: PeopleIndex) => {
  const found = new Map<string, Set<string>>();
  for (const { person } of [...people.values()].flat())
    for (const word of fold(person.name).split(/[ .-]+/))
      for (const key of [word, inOtherScript(word) ?? word])
        found.set(key, (found.get(key) ?? new Set()).add(person.id));
  return found;
}, new WeakMap());

/** Capture finds a person only by the start of their name, but a question may use the family name alone. */
function idsByAnyWord(name: string, people: PeopleIndex): string[] {
  const byWord = peopleByWord(people);
  return [...(byWord.get(fold(name)) ?? byWord.get(inOtherScript(name) ?? '') ?? [])];
}

/** It shares no word with a stored name, and cannot be one of them in the other script. */
function isSurelyNotStored(name: string, people: PeopleIndex): boolean {
  const [words, byWord] = [fold(name).split(' '), peopleByWord(people)];
  const mayBeIt = (stored: string): boolean => directionOf(stored) !== directionOf(name) && !inOtherScript(stored);
  return !words.some((word) => byWord.has(word)) && (inOtherScript(name) !== null || ![...byWord.keys()].some(mayBeIt));
}

const mayBeMistyped = ({ key }: Token, people: PeopleIndex): boolean =>
  [...peopleByWord(people).keys()].some((stored) => stored[0] === key[0] || stored.slice(1) === key.slice(1));

const mayBeName = (word: Token): boolean => isWord(word) && !isFunctionWord(word) && !isEverydayWord(word.key);

export const party: Term<Party> = (at, situation) => {
  const found = longest(mention(at, situation));
  if (!found) {
    const ids = mayBeName(at) ? idsByAnyWord(at.raw, situation.people) : [];
    return ids.length ? [{ value: { ids, name: at.raw, preposition: '' }, next: at.next }] : [];
  }
  const { kind, name, preposition, stored, fits } = found.value;
  const ids = stored ? [stored.person.id] : fits.length ? idsOf(fits) : idsByAnyWord(name, situation.people);
  // Capture may take the next word for a family name.
  const shorter = !ids.length && storedAt(at, situation.people);
  if (shorter && startsAt(roles, shorter.next))
    return [{ value: { ids: idsOf(shorter.value.fits), name: at.raw, preposition: '' }, next: shorter.next }];
  // A role that is not stored, such as "the plumber", is left to be found in a title.
  const isName =
    kind === 'name' || (kind === 'unknown' && at.previous.kind !== 'edge' && !mayBeMistyped(at, situation.people));
  const isStranger = isName && !startsAt(roles, at) && isSurelyNotStored(name, situation.people);
  return ids.length || isStranger ? [{ value: { ids, name, preposition }, next: found.next }] : [];
};
