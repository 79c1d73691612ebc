import { phrases, startsAt } from '../grammar/phrases';
import { maybe, oneOf, rule, skip, token, type Term } from '../grammar/terms';
import { withoutPrefix, type Span, type Token } from '../grammar/tokens';
import { parties } from '../vocabulary';
import { arabicVerbs, isBaNoun } from '../words/arabicVerbs';
import { is, looks } from '../words/named';
import { isCapitalised, isContent, isGivenName, opensClause } from '../words/wordClasses';
import { mention, mentionOf, type Mention } from './mentions';
import { isListedName, isProductOrPlace, isUnknownWord } from './names';
import { role } from './roles';

/** Who fills a place in a cue. A pronoun fills it without naming anyone. */
export interface Party {
  mention?: Mention;
}

const guess = ({ first, next }: Span): Party => ({ mention: mentionOf(first, first, { kind: 'unknown', next }).value });
const unknown = oneOf(
  rule`${token(isUnknownWord)}`(
    (word, { situation }) => !isBaNoun(word.key) && !mention(word, situation)[0]?.value.preposition && word,
  ),
);
const latin = (test: (word: Token) => boolean): Term<Token> => token((word) => word.kind === 'latin' && test(word));

const listed = oneOf(
  rule`${mention}`(
    (value, { first, next }) =>
      !value.preposition && !(is.modalName(first) && is.afterModal(next)) && { mention: value },
  ),
);
const pronoun = rule`${parties.pronoun}`((): Party => ({}));

/** A party with nothing after it to confirm it: "I owe Tariq", وعدني ياسر. */
export const party: Term<Party> = oneOf(
  listed,
  pronoun,
  rule`${unknown}`((word, place) => !looks.withArticle(word) && !looks.plural(word) && guess(place)),
);

const aboutAThing = phrases("needs|has|is|'s|was|should|must|can|would|(will|'ll) (be|take|need)");
const surname = latin((word) => isUnknownWord(word) || isListedName(word));

/**
 * A party that the words after it confirm: "the roofer will", الحداد بيركب. Letter case plays no part in
 * whether it matches, so it plays none in the direction.
 */
export const subject: Term<Party> = oneOf(
  listed,
  pronoun,
  rule`${skip(unknown)}`((place) => guess(place)),
  // The IT team in lower case, unless it reads as "it needs to be done".
  rule`it`(({ next }): Party | false => (!startsAt(aboutAThing, next) || looks.gerund(next.next)) && {}),
  rule`${listed} ${latin(isUnknownWord)}`((who, word, place) => {
    // "Sam Okoro will" has a surname; "Sam defo will" has not.
    const isSurname =
      who.mention.kind !== 'name' ||
      !(is.slang(word) || looks.adverb(word) || (isCapitalised(place.first) && !isCapitalised(word)));
    return !isGivenName(word.key) && (isSurname ? guess(place) : who);
  }),
  rule`${skip(latin(isListedName))} ${skip(surname)}`((place) => guess(place)),
  rule`${skip(latin(isUnknownWord))} ${skip(latin((word) => isUnknownWord(word) && !isGivenName(word.key)))}`((place) =>
    guess(place),
  ),
  rule`${parties.article} ${skip(maybe(latin(isContent)))} ${latin(isUnknownWord)}`(
    (word, place) => !isGivenName(word.key) && guess(place),
  ),
  // A name that reads as "I will…" is still the subject of a "he will…" right after it: بودي هيجيب.
  rule`${skip(token((word) => opensClause(word) && arabicVerbs(word).some(({ future, object }) => future && !object)))}`(
    (place) =>
      arabicVerbs(place.next).some(({ future, firstPerson, known }) => known && future && !firstPerson) &&
      arabicVerbs(place.first).every(({ firstPerson }) => firstPerson) &&
      guess(place),
  ),
  rule`${listed} 's ${skip(role)}`((owner, place) =>
    owner.mention.stored
      ? owner
      : { mention: mentionOf(place.first, place.first, { kind: 'role', next: place.next }).value },
  ),
  rule`${listed} ${parties.affiliation} ${token(isContent)} ${maybe(token((word) => startsAt(parties.role, word) || startsAt(parties.organisation, word)))}`(
    (value) => value.mention.kind !== 'organisation' && value,
  ),
  rule`someone|somebody ${parties.affiliation} ${listed}`((value) => value),
  rule`someone|somebody ${parties.affiliation} (our|my)? ${skip(latin(isContent))} ${skip(maybe(latin(isContent)))}`(
    (): Party => ({}),
  ),
  rule`${listed} and (his|her|their) ${skip(role)}`((value) => value),
  rule`${listed} and|&|و ${listed}`((value) => value),
);

/** A party after the preposition ل, attached or not. */
export const toParty: Term<Party> = oneOf(
  rule`${mention}`((value) => value.preposition === 'ل' && { mention: value }),
  rule`ل|إلى|حق ${party}`((value) => value),
  rule`${unknown}`((word, { next }) => {
    const bare = withoutPrefix(word, 1);
    return (
      looks.withLam(word) &&
      !isGivenName(word.key) &&
      isUnknownWord(bare) && { mention: mentionOf(word, bare, { kind: 'unknown', next }, 'ل').value }
    );
  }),
);

/** Who something comes from, with nothing else to say so. A place or a product will not do. */
export const source: Term<Party> = rule`${party}`((who, { first, next }) => {
  const kind = who.mention?.kind;
  return kind !== 'organisation' && !isProductOrPlace(first) && (kind !== 'unknown' || !isContent(next)) && who;
});
