import { presentOf } from '../words/conjugation';
import { isCueWording, type CueVerb } from '../cues/cue';
import { startsAt } from '../grammar/phrases';
import { covers, withoutPrefix, type Token } from '../grammar/tokens';
import { followsPronounObject } from '../people/position';
import { links } from '../vocabulary';
import { hasSeveralSenses, isBaNoun, knownArabicVerb } from '../words/arabicVerbs';
import { is, looks } from '../words/named';
import { hasAttachedPreposition, isContent, isGivenName, isListedWord, isPause } from '../words/wordClasses';
import type { Surroundings } from './ends';

const PREPOSITIONS = [links.towards, links.onBehalf, links.about, links.placeLead];

const hasBa = (token: Token): boolean => isBaNoun(token.key) || looks.withBaAndArticle(token);
const undertakes = ({ stem }: CueVerb['reading']): boolean => is.undertaking({ key: stem });
const isPrepositional = (token: Token): boolean =>
  PREPOSITIONS.some((list) => startsAt(list, token)) || hasAttachedPreposition(token);

/** بشراء gives شراء. لل is ل with the article (للذهاب gives الذهاب), unless the noun starts with ل itself (للقاء). */
function withoutPreposition(token: Token): Token {
  const bare = withoutPrefix(token, 1);
  const lostItsAlif = looks.withLamAndArticle(token) && !isListedWord(bare.key);
  return lostItsAlif ? { ...bare, raw: `ا${bare.raw}` } : bare;
}

/** In سأقوم بإرسال, بيجي يصلح, سيصلني العقد and سيوافيني بالنتائج the first word only leads to the second. */
function onlyIntroduces({ reading }: CueVerb, second: Token): boolean {
  const arrivesOrGoes =
    reading.verbClass === 'background' &&
    (knownArabicVerb(second) !== undefined || (is.arriving({ key: reading.stem }) && reading.toMe));
  const isLight =
    reading.verbClass === 'light' && isContent(second) && (!undertakes(reading) || hasAttachedPreposition(second));
  return isLight || arrivesOrGoes || (reading.toMe && hasBa(second));
}

/** إرسال لمحمود الرسومات would part the noun from its object, and the row shows the person anyway. */
function fromObject(rest: Token[], { person }: Surroundings): Token[] {
  const isAfterIla = rest[0] !== undefined && is.ila(rest[0]) && rest[0].next.start === person?.first.start;
  const isRecipient = (token: Token, at: number): boolean =>
    is.toSomeone(token) ||
    (isAfterIla && at === 0) ||
    (person !== undefined && (isAfterIla || person.preposition === 'ل') && covers(person, token));
  return rest.slice(
    Math.max(
      0,
      rest.findIndex((token, at) => !isRecipient(token, at)),
    ),
  );
}

/**
 * The verbal noun and what follows it, where that surely means what the verb did. It does not when the verb has
 * several senses, carries its object, governs a clause, or has nothing after it: المرور alone is "traffic".
 */
function asNoun({ word, reading }: CueVerb, rest: Token[], around: Surroundings): Token[] | undefined {
  // لازم اكلم ماما already reads as a task.
  const isTask = !reading.future && reading.firstPerson && !is.formalThat(word.previous);
  if (!reading.noun || isTask || hasSeveralSenses(reading) || (reading.object && !reading.toMe)) return undefined;
  if (around.person && followsPronounObject(around.person.first)) return undefined;
  const takesObject = !looks.definite({ key: reading.noun });
  const following = takesObject ? fromObject(rest, around) : rest;
  const [next] = following;
  if (!next || startsAt(links.subordinator, next) || startsAt(links.complement, next)) return undefined;
  const pauseAt = following.findIndex(isPause);
  const governs = following.slice(0, pauseAt < 0 ? undefined : pauseAt).some(knownArabicVerb);
  // The noun would need another case ending: سأساعد رجلا.
  const isAccusative = following
    .slice(0, 2)
    .some(
      (token) => looks.accusative(token) && !isGivenName(token.key) && !isListedWord(token.key) && isContent(token),
    );
  const fits = takesObject
    ? !isPrepositional(next) && !isAccusative && (isContent(next) || is.beforeArabicNoun(next))
    : isPrepositional(next) || is.withSomeone(next);
  return fits && !governs ? [{ ...word, raw: reading.noun }, ...following] : undefined;
}

/**
 * Rewords a title's first word, which is the only one that may change. A verb that carries the cue becomes its verbal
 * noun (سأرسل العقد gives إرسال العقد) or loses its tense, and a noun loses the preposition that a lead-in left on it.
 */
export function withArabicOpening(title: Token[], words: Token[], around: Surroundings): Token[] {
  const [first, ...rest] = title;
  if (first?.kind !== 'arabic') return title;
  const cue = around.cues.find(({ value }) => value.verb?.word.start === first.start);
  const verb = cue?.value.verb;
  if (!cue || !verb) {
    const leadIn = around.cues.find(
      ({ next, value }) => (value.isRequest && value.kept ? value.kept.first : next).start === first.start,
    )?.value;
    const isLeftOver = leadIn?.isRequest
      ? hasAttachedPreposition(first) && isContent(first)
      : (leadIn?.weight === 'explicit' || leadIn?.verb) &&
        (hasBa(first) || (leadIn.verb && undertakes(leadIn.verb.reading)));
    return isLeftOver ? [withoutPreposition(first), ...rest] : title;
  }
  const promised = rest.filter((token) => !isCueWording(token, cue));
  const [second] = promised;
  if (second && onlyIntroduces(verb, second)) return withArabicOpening(promised, words, around);
  const opening = { ...first, raw: presentOf(verb.word, verb.reading) };
  // A verb that is left alone takes back the words of its cue that follow it: بيمر علي، يأتي توم.
  const following = rest.length > 0 ? rest : words.filter((token) => token.start > first.start && covers(cue, token));
  return asNoun(verb, promised, around) ?? [opening, ...following];
}
