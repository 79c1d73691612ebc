import { wordsIn } from '../grammar/phrases';
import type { Token } from '../grammar/tokens';
import { BACKGROUND_VERBS, CONTACT_VERBS, GIVING_VERBS, IRREGULAR_PAST, OTHER_VERBS } from '../vocabulary/en/verbs';

export type VerbClass = 'contact' | 'giving' | 'background' | 'light' | 'other';

export interface EnglishVerb {
  base: string;
  form: 'base' | 's' | 'ing' | 'ed';
  verbClass: VerbClass;
}

const LISTS = { contact: CONTACT_VERBS, giving: GIVING_VERBS, background: BACKGROUND_VERBS, other: OTHER_VERBS };
const CLASSES = new Map(
  Object.entries(LISTS).flatMap(([name, list]) => wordsIn(list).map((base) => [base, name as VerbClass] as const)),
);
const PAST_FORMS = new Map(
  wordsIn(IRREGULAR_PAST).flatMap((word, at, words) => (at % 2 ? [] : [[word, words[at + 1] ?? word] as const])),
);
const ENDING = /^(..+?)(ing|ed|s)$/;

export function englishVerb({ key, kind }: Token): EnglishVerb | undefined {
  if (kind !== 'latin') return undefined;
  const asBase = CLASSES.get(key);
  if (asBase) return { base: key, form: 'base', verbClass: asBase };
  const [, stem, ending] = PAST_FORMS.has(key) ? ['', PAST_FORMS.get(key), 'ed'] : (ENDING.exec(key) ?? []);
  if (!stem) return undefined;
  // sending, sharing, dropping, replies
  for (const base of [stem, `${stem}e`, stem.replace(/(.)\1$|e$/, '$1'), stem.replace(/ie?$/, 'y')]) {
    const verbClass = CLASSES.get(base);
    if (verbClass) return { base, form: ending as EnglishVerb['form'], verbClass };
  }
  return undefined;
}

export const isBaseVerb = (token: Token): boolean => CLASSES.has(token.key);

export const isPastVerb = (token: Token): boolean => PAST_FORMS.has(token.key) || /^[a-z]{2,}[^e]ed$/.test(token.key);
