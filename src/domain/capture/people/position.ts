import { phraseBefore, startsAt, wordSet } from '../grammar/phrases';
import type { Token } from '../grammar/tokens';
import { links } from '../vocabulary';
import { OWNED_NOUNS } from '../vocabulary/ar/parties';
import { PARTICLES } from '../vocabulary/en/verbs';
import { knownArabicVerb } from '../words/arabicVerbs';
import { is } from '../words/named';
import { verbClassOf } from '../words/verbs';
import { isContent, isPause, opensClause } from '../words/wordClasses';
import type { Mention } from './mentions';

/** Where a mention stands, and how strongly that makes it the other party. */
export const POSITIONS = {
  addressed: 4,
  heading: 3.5,
  recipient: 3,
  object: 2.5,
  beneficiary: 2.5,
  owner: 1,
  loose: 0.5,
  topic: 0.2,
};
export type Position = keyof typeof POSITIONS;

/** It stands where a person is expected. */
export const isPlaced = (position: Position): boolean => POSITIONS[position] >= POSITIONS.beneficiary;

const isOwned = wordSet(OWNED_NOUNS);
const isParticle = wordSet(PARTICLES, 'ال');

export const verbBefore = ({ previous }: Token): Token => (isParticle(previous) ? previous.previous : previous);

/** The subject of سيتصل بك المدير comes last. */
export const followsPronounObject = ({ previous }: Token): boolean =>
  (is.withSomeone(previous) || is.toSomeone(previous)) &&
  verbClassOf(previous.previous) === 'contact' &&
  knownArabicVerb(previous.previous)?.firstPerson === false;

export function positionOf({ first, next, preposition }: Mention): Position {
  const verbClass = verbClassOf(verbBefore(first));
  if (
    phraseBefore(links.about, first) ||
    (is.naming(first.previous) && !opensClause(first.previous) && !is.pastSubject(first.previous.previous))
  )
    return 'topic';
  // اجتماع الفريق is the name of a meeting.
  if (is.meetingOf(first.previous) && !preposition) return 'topic';
  if (followsPronounObject(first) && !preposition) return 'addressed';
  const followsOwnedNoun = !preposition && isOwned(first.previous) && !opensClause(first.previous);
  if (is.possessive(next) || followsOwnedNoun) return 'owner';
  const takesPerson =
    verbClass === 'contact' ||
    (verbClass === 'giving' && (preposition === 'ل' || startsAt(links.determiner, next) || isContent(next)));
  const followsContactVerb =
    startsAt(links.towards, first.previous) && verbClassOf(verbBefore(first.previous)) === 'contact';
  if (takesPerson || followsContactVerb) return 'addressed';
  if (preposition || phraseBefore(links.towards, first)) return 'recipient';
  if (startsAt(links.onBehalf, first.previous)) return 'beneficiary';
  if (verbClass) return 'object';
  return isPause(first.previous) && isPause(next) ? 'heading' : 'loose';
}
