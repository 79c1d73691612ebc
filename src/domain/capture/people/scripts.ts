import { fold } from '../../common/text';
import { NAMES_IN_BOTH_SCRIPTS } from '../vocabulary/namesInBothScripts';

interface Spellings {
  arabic: string;
  latin: string;
}

const isLatin = (name: string): boolean => name < '\u0600';

const SPELLINGS = new Map<string, Spellings>();
for (const entry of NAMES_IN_BOTH_SCRIPTS.trim().split(/[|\n]/)) {
  const names = entry.trim().split(' ');
  const usual = { arabic: names[0] ?? '', latin: names.find(isLatin) ?? '' };
  for (const key of fold(entry).split(' ')) SPELLINGS.set(key, usual);
}

export const isInBothScripts = (key: string): boolean => SPELLINGS.has(key);

/** A common given name as the other script usually spells it: أحمد gives "Ahmed". Null for any other name. */
export function inOtherScript(name: string): string | null {
  const key = fold(name).replace(/[ -]/g, '');
  return SPELLINGS.get(key)?.[isLatin(key) ? 'arabic' : 'latin'] ?? null;
}

/** Letters that stand for one another across the scripts. The rest are vowels, or are often left out. */
const SOUNDS = [
  /sh|ch|ش/g,
  /kh|خ/g,
  /th|dh|[tdzتطثدضذظز]/g,
  /gh|[gjqkغجقك]|c(?![ei])/g,
  /ph|[fvف]/g,
  /[bpب]/g,
  /[scسص]/g,
  /[hحه]/g,
  /[lل]/g,
  /[mم]/g,
  /[nن]/g,
  /[rر]/g,
];

/** The consonants of a family name, alike in "Al Otaibi" and العتيبي. */
const consonantsOf = (key: string): string =>
  SOUNDS.reduce(
    (text, letters, sound) => text.replace(letters, String.fromCharCode(65 + sound)),
    key.replace(/^(al|el|ال)|[hه]$/g, ''),
  )
    .replace(/[^A-Z]/g, '')
    .replace(/(.)\1+/g, '$1');

/** A key that a name shares with its spelling in the other script, if it starts with a common given name. */
export function keyAcrossScripts([first = '', ...rest]: string[], script: 'own' | 'other'): string | undefined {
  // عبد الله and "Abdul Aziz" are one given name.
  const isCompound = rest.length > 0 && SPELLINGS.has(first + rest[0]);
  const given = SPELLINGS.get(isCompound ? first + rest[0] : first);
  if (!given) return undefined;
  const family = rest.slice(isCompound ? 1 : 0).join('');
  return `${isLatin(first) === (script === 'own') ? given.latin : given.arabic} ${family && `+${consonantsOf(family)}`}`;
}
