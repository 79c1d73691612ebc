import { startsAt } from '../grammar/phrases';
import { covers, isWord, type Token } from '../grammar/tokens';
import { links } from '../vocabulary';
import { refersBack } from '../words/arabicVerbs';
import { isPastVerb } from '../words/englishVerbs';
import { is } from '../words/named';
import { verbClassOf } from '../words/verbs';
import { isContent } from '../words/wordClasses';
import { isKept, tells, trimmed, type Surroundings } from './ends';

/** "Send it to Sam" and أرجعها need the words before them. */
function leansBack([verb, ...rest]: Token[], around: Surroundings): boolean {
  const thingAt = rest.findIndex((token) => tells(token, around));
  const arabic = around.cues.find(({ value }) => value.verb?.word.start === verb?.start)?.value.verb;
  return (
    rest.slice(0, thingAt < 0 ? undefined : thingAt).some(is.backReference) ||
    Boolean(arabic && refersBack(arabic.reading))
  );
}

/** "By the way,", "To be safe,". */
const isAdverbial = ([first, ...rest]: Token[]): boolean =>
  first?.kind === 'latin' &&
  !isContent(first) &&
  ![links.determiner, links.about].some((list) => startsAt(list, first)) &&
  rest.slice(-1).some(is.comma);

/** A condition or a sentence of its own, rather than the thing that the promise is about. */
const isClause = (words: Token[]): boolean =>
  words.slice(0, 1).some((first) => startsAt(links.subordinator, first)) ||
  words.slice(-1).some(is.sentenceEnd) ||
  isAdverbial(words);

const isVerbOrSubject = (token: Token): boolean =>
  is.pastSubject(token) || startsAt(links.negator, token) || isPastVerb(token) || verbClassOf(token) === 'giving';

/** "Do it" and "Sam" will do for a title, but not a lone "it". */
const saysSomething = (words: Token[]): boolean =>
  words.filter(isWord).length > 1 || words.some((token) => isContent(token) || !isWord(token));

/** The run of words between the lead-in and the sign-off. Empty when it would say nothing. */
export function promisedPart(words: Token[], around: Surroundings): Token[] {
  const { main } = around;
  const cueAt = main && !main.value.kept ? words.findIndex((token) => covers(main, token)) : 0;
  const before = words.slice(0, Math.max(0, cueAt));
  const after = trimmed(words.slice(before.length), around);
  if (!before.some((token) => tells(token, around))) return saysSomething(after) ? after : [];
  if (before.some((token) => isKept(token, around))) return trimmed(words, around);

  const [verb, ...rest] = after;
  // In "the parcel will arrive at the office" and الشيك بيكون جاهز, the subject is what is promised.
  const hasThingAsSubject =
    main?.value.direction === 'owed_to_me' && !main.value.party && before.slice(-1).some(isContent);
  if (hasThingAsSubject && verb && verbClassOf(verb) === 'background') return trimmed(words, around);
  const namesThing = rest.some((token) => tells(token, around));
  const isBackground =
    isClause(before) || around.cues.some((cue) => cue !== main && before.some((token) => covers(cue, token)));
  if (!leansBack(after, around) && (namesThing || (isBackground && rest.length > 0))) return after;
  // "Can't send it today, will send Monday" said the action in full the first time.
  const saidBefore = rest.length === 0 ? before.findIndex(({ key }) => key === verb?.key) : -1;
  if (saidBefore >= 0) return trimmed(before.slice(saidBefore), around);
  // In "the deck: Sam will send it", the topic says it all.
  const onlyHandsOver = !verb || (verbClassOf(verb) === 'giving' && !namesThing);
  const topic = trimmed(before, around);
  const isTopic = !isClause(before) && !before.slice(0, 1).some(is.courtesy) && !topic.some(isVerbOrSubject);
  return onlyHandsOver && isTopic ? topic : trimmed(words, around);
}
