import { idsOf } from '../common/collections';
import type { Person } from '../records/types';
import { foldedName } from '../ledger/search';
import { BEFORE_A_NAME, KNOWN_WORDS } from './vocabulary';

/** Stands where a stored person's name was. */
const NAME = '@';

/** Arabic joins "to", "with" and "the" to the word that follows. */
const PREFIXES = /^(ل|لل|ال|بال|وال|و|ب)$/;

export const splitWords = (folded: string): string[] => folded.replace(/'(s|m)\b/g, '').match(/[\p{L}\p{N}]+/gu) ?? [];

/** A word whole, and then with each prefix that it may have taken off. */
function readingsOf(word: string): [prefix: string, stem: string][] {
  const cuts = [1, 2, 3].filter((length) => word.length > length + 1 && PREFIXES.test(word.slice(0, length)));
  return [0, ...cuts].map((length) => [word.slice(0, length), word.slice(length)]);
}

interface Named {
  id: string;
  name: string[];
}

/** The people whose names share the longest run with the start of `words`. */
function namedBy(words: string[], people: Named[]): { ids: string[]; length: number } {
  const runs = people.map(({ id, name }) => {
    const start = Math.max(0, name.indexOf(words[0] ?? ''));
    const differsAt = name.slice(start).findIndex((part, index) => part !== words[index]);
    const length = differsAt < 0 ? name.length - start : differsAt;
    // "Sam" means Sam before it means Abu Sam.
    return { id, length, rank: length && length * 2 + Number(start === 0) };
  });
  const best = runs.reduce((most, { rank }) => Math.max(most, rank), 0);
  const found = best ? runs.filter(({ rank }) => rank === best) : [];
  return { ids: idsOf(found), length: found[0]?.length ?? 0 };
}

/** Turns words into known words and names. Null if one is neither, since an answer that ignored it could be wrong. */
export function recognise(typed: string[], stored: Iterable<Person>): { words: string[]; personIds: string[] } | null {
  const people = Array.from(stored, (person) => ({ id: person.id, name: splitWords(foldedName(person)) }));
  const words: string[] = [];
  const personIds: string[] = [];

  for (let at = 0; at < typed.length;) {
    const [word = '', ...rest] = typed.slice(at);
    const before = words.at(-1) ?? '';
    const expectsName = typed.length === 1 || before === word || BEFORE_A_NAME.has(before);
    const name = readingsOf(word)
      .map(([prefix, stem]) => ({ prefix, stem, ...namedBy([stem, ...rest], people) }))
      .find(({ length }) => length > 1 || (length === 1 && (expectsName || !KNOWN_WORDS.has(word))));
    const known = readingsOf(word).find(([, stem]) => KNOWN_WORDS.has(stem));

    if (name) {
      words.push(...(name.prefix.startsWith('ل') ? ['ل', NAME] : [NAME]));
      personIds.push(...name.ids);
    } else if (known) words.push(known[1]);
    else return null;
    at += name?.length ?? 1;
  }
  return { words, personIds: [...new Set(personIds)] };
}
