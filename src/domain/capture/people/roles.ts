import { startsAt, wordsIn } from '../grammar/phrases';
import { maybe, oneOf, rule, skip, token, type Term } from '../grammar/terms';
import { type Token } from '../grammar/tokens';
import { links, parties } from '../vocabulary';
import { ORGANISATION_HEADS, PARTY_HEADS } from '../vocabulary/ar/parties';
import { VERBS_THAT_ARE_NOUNS } from '../vocabulary/en/verbs';
import { isBaseVerb } from '../words/englishVerbs';
import { is, looks } from '../words/named';
import { verbClassOf } from '../words/verbs';
import { isContent, isEverydayWord, isGivenName } from '../words/wordClasses';

export type RoleKind = 'relation' | 'role' | 'team' | 'organisation';

const HEADS = new Set(wordsIn(PARTY_HEADS));
const ORGANISATIONS = new Set(wordsIn(ORGANISATION_HEADS));

export const isPartyHead = (key: string): boolean => HEADS.has(key) || ORGANISATIONS.has(key);

const NOUNS = new Set(wordsIn(VERBS_THAT_ARE_NOUNS));
const isAlsoNoun = ({ key }: Token): boolean => NOUNS.has(key.replace(/s$/, ''));

const article = maybe(parties.article);
const modifier = token(
  (word) => word.kind === 'latin' && isContent(word) && !isGivenName(word.key) && word.previous.kind === 'latin',
);
const definite = token(
  (word) =>
    word.kind === 'latin' || (looks.definite(word) && word.key.length > 3 && !is.which(word)) || isGivenName(word.key),
);

/** In "the client meeting" or "sales figures" the role only describes the noun after it. */
const describesNext = (next: Token): boolean =>
  next.kind === 'latin' &&
  !is.knowing(next) &&
  (isEverydayWord(next.key) || ((is.occasion(next) || isAlsoNoun(next)) && !startsAt(links.determiner, next.next)));

/** بتاع الأنابيب is a trade, but after a noun, as in الملف بتاع حسام, the word only says whose it is. */
const ownsPrevious = (head: Token): boolean =>
  startsAt(links.onBehalf, head) && isContent(head.previous) && !verbClassOf(head.previous);

const namesATrade = (word: Token): boolean =>
  !is.vagueAdjective(word) &&
  (isEverydayWord(word.key) ||
    isBaseVerb(word) ||
    startsAt(parties.team, word) ||
    startsAt(parties.organisation, word));

/** A party named by what they are: "Mum", "the landlord", "HR", فريق المبيعات. */
export const role: Term<RoleKind> = oneOf<RoleKind>(
  rule`${article} ${parties.relation}`(() => 'relation' as const),
  rule`${article} ${parties.role}`(({ next }) => !is.anyPeople(next.previous) && !describesNext(next) && 'role'),
  // "The insurance people" are a party, but "the right people" are not.
  rule`${parties.article} ${modifier} ${skip(maybe(modifier))} ${parties.role}`(
    (word, { next }) => !describesNext(next) && (!is.anyPeople(next.previous) || namesATrade(word)) && 'role',
  ),
  rule`${modifier} ${parties.role}`(
    (word, { next }) => !isBaseVerb(word) && startsAt(parties.team, word) && !describesNext(next) && 'role',
  ),
  rule`${skip(
    oneOf(
      parties.team,
      rule`it`((place) => place.first.raw === 'IT'),
    ),
  )} (team|dept|department)?`(({ next }) => !describesNext(next) && 'team'),
  rule`${article} ${parties.organisation}`(({ next }) => !describesNext(next) && 'organisation'),
  rule`${parties.article} ${skip(modifier)} ${parties.organisation}`(
    ({ next }) => !describesNext(next) && 'organisation',
  ),
  rule`${token(({ key }) => isPartyHead(key))} ${oneOf(
    parties.team,
    rule`ال? ${definite}`(() => true),
  )}`((head) => !ownsPrevious(head) && (HEADS.has(head.key) ? 'role' : 'organisation')),
);
