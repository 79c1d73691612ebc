import { startsAt } from '../../capture/grammar/phrases';
import { oneOf, rule, scan, token } from '../../capture/grammar/terms';
import { withoutPrefix, type Span, type Token } from '../../capture/grammar/tokens';
import type { Situation } from '../../capture/types';
import { hasConjunction, isTypedWithAlif } from '../../capture/words/wordClasses';
import { is } from '../../capture/words/named';
import type { TitleWord } from '../question';
import { roles, type Role } from '../vocabulary';
import { party, type Party } from './parties';
import { lateBy, namedPeriod, type Period } from './periods';

/** A `word` is one that no vocabulary knows, so it must be found in a title. */
export type PartRole = Role | 'person' | 'period' | 'lateBy' | 'word';

/** A phrase of the question, and the part that it plays. */
export interface Part {
  role: PartRole;
  first: Token;
  party?: Party;
  period?: Period;
  /** The verb, where it is one that only some promises have, such as "pay". */
  action?: TitleWord;
}

export const plays = (part: Part | undefined, ...among: PartRole[]): boolean => !!part && among.includes(part.role);

export const hasAny = (parts: readonly Part[], ...among: PartRole[]): boolean =>
  parts.some((part) => plays(part, ...among));

type Reading = Omit<Part, 'first'>;

const anyPart = oneOf<Reading>(
  rule`${lateBy}`((period) => ({ role: 'lateBy', period })),
  rule`${namedPeriod}`((period) => ({ role: 'period', period })),
  rule`${roles}`((role) => ({ role })),
  rule`${party}`((found) => ({ role: 'person', party: found })),
  rule`${token(({ kind }) => kind !== 'mark')}`(() => ({ role: 'word' })),
);

const LEADS_TO_NAME: PartRole[] = [
  'whoOrFrom',
  'heldBy',
  'onMeOrOn',
  'to',
  'both',
  'except',
  'iPromised',
  'owedToMe',
  'iOwe',
];

/** علي is Ali or "on me", منى is Mona or "from me", and Will may be a name. */
function isNameHere({ first, role }: Part, before: Part | undefined, after: Part | undefined): boolean {
  if (first.kind === 'latin')
    return role === 'will' && !plays(after, 'me', 'person', 'the', 'anyone', 'any') && !plays(before, 'me', 'person');
  if (is.monaOrFromMe(first)) return isTypedWithAlif(first) && !plays(before, 'due');
  if (!is.aliOrOn(first) && first.key !== 'وعلي')
    return (
      role !== 'onMeOrOn' && !plays({ role, first }, 'things', 'open', 'filler', 'forMe', 'what', 'whoOrFrom', 'iOwe')
    );
  if (isTypedWithAlif(first) || first.raw.includes('\u0651') || plays(after, 'person')) return false;
  const isSubject = (!before || plays(before, 'whether')) && plays(after, 'late', 'awaits', 'owes', 'owedToMe', 'iOwe');
  const followsVerb = plays(before, 'word') && plays(after, 'word', 'forMe');
  const followsName = plays(before, 'person') && first.key.startsWith('و');
  return (
    isSubject ||
    followsVerb ||
    followsName ||
    plays(before, ...LEADS_TO_NAME) ||
    ['مع', 'عن', 'وضع'].includes(first.previous.key)
  );
}

/** Settles the words that have two readings, by their neighbours. */
function settled(part: Part, at: number, parts: Part[], situation: Situation): Part {
  const [before, after] = [parts[at - 1], parts[at + 1]];
  const earlier = parts.slice(0, at).filter((each) => !plays(each, 'filler', 'request', 'command'));
  const opens = !earlier.length || part.first.key.startsWith('و');
  const isOneWord = !after || after.first.start <= part.first.next.next.start;
  if (!plays(part, 'person', 'period', 'word') && isOneWord) {
    // Cut loose from its neighbours, which capture would judge it by.
    const [named] = party(withoutPrefix(part.first, 0), situation);
    if (named?.value.ids.length && isNameHere(part, before, after))
      return { ...part, role: 'person', party: named.value };
  }
  if (part.role === 'whatOrNot')
    return {
      ...part,
      role:
        opens ||
        (earlier.every((each) => plays(each, 'whether', 'things')) &&
          plays(after, 'due', 'open', 'things', 'onMeOrOn', 'forMe'))
          ? 'what'
          : 'not',
    };
  if (part.role === 'whoOrFrom') return { ...part, role: opens && !plays(after, 'person', 'who') ? 'who' : 'from' };
  if (part.role === 'command' && earlier.length) return { ...part, role: 'word' };
  return part;
}

/** An attached "and" or "to" is a part of its own. */
function withAttached(part: Part): Part[] {
  const { first, party: named } = part;
  const isOwnLetter = named
    ? named.name.startsWith(first.raw)
    : part.role === 'word' || roles.starts.words.has(first.key);
  const joins = hasConjunction(first) && first.key.startsWith('و') && !isOwnLetter;
  const preposition = named?.preposition === 'ل' ? 'to' : named?.preposition === 'ع' && 'onMeOrOn';
  const attached: (PartRole | false)[] = [joins && 'and', preposition];
  return [...attached.flatMap((role) => (role ? [{ role, first }] : [])), part];
}

/** لمين and ممن are "to whom" and "from whom". */
const toWhom = rule`لمن|لمين|لمنو|ممن`(({ first }): Reading => ({ role: first.key === 'ممن' ? 'owedToMe' : 'iOwe' }));
const partOrWhom = oneOf(toWhom, anyPart);

export function partsOf(text: Span, situation: Situation): Part[] {
  return scan(partOrWhom, text, situation)
    .flatMap(({ value, first }): Part[] =>
      !startsAt(roles, first) && toWhom(first, situation).length
        ? [
            { role: 'what', first },
            { ...value, first },
          ]
        : [{ ...value, first }],
    )
    .map((part, at, parts) => settled(part, at, parts, situation))
    .flatMap(withAttached);
}
