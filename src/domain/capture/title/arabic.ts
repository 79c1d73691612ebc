import type { CueVerb, FoundCue } from '../cues/cue';
import { covers, withoutPrefix, type Token } from '../grammar/tokens';
import type { Mention } from '../people/mentions';
import { isBaNoun, knownArabicVerb } from '../words/arabicVerbs';
import { isContent } from '../words/wordClasses';
import { rewordVerb } from './arabicVerbs';

const verbAt = (token: Token, cues: FoundCue[]): CueVerb | undefined =>
  cues.find(({ value }) => value.verb?.word.start === token.start)?.value.verb;

const hasBa = ({ key }: Token): boolean => isBaNoun(key) || key.startsWith('بال');

/** In سأقوم بإرسال, بيجي يصلح, سيصلني العقد and سيوافيني بالنتائج the first word only leads to the second. */
function onlyIntroduces({ reading }: CueVerb, second: Token): boolean {
  const arrivesOrGoes =
    reading.verbClass === 'background' &&
    (knownArabicVerb(second) !== undefined || (reading.stem === 'صل' && reading.toMe));
  return reading.verbClass === 'light' || arrivesOrGoes || (reading.toMe && hasBa(second));
}

/** إرسال لمحمود الرسومات would part the noun from its object, and the row shows the person anyway. */
function withoutEarlyRecipient({ word, reading }: CueVerb, rest: Token[], person: Mention | undefined): Token[] {
  const staysVerb = reading.firstPerson && !reading.future && word.previous.key !== 'ان';
  if (staysVerb || !reading.noun || reading.noun.startsWith('ال')) return rest;
  const isAfterIla = rest[0]?.key === 'الي' && rest[0].next.start === person?.first.start;
  const isRecipient = (token: Token, at: number): boolean =>
    /^(له|لها|لهم|لك)$/.test(token.key) ||
    (isAfterIla && at === 0) ||
    (person !== undefined && (isAfterIla || person.preposition === 'ل') && covers(person, token));
  const objectAt = rest.findIndex((token, at) => !isRecipient(token, at));
  const object = rest[objectAt];
  return object && (isContent(object) || object.key === 'ال') ? rest.slice(objectAt) : rest;
}

/** Rewords the verbs that carry a cue, and drops the ب that a cue leaves behind: وعدني بإرسال gives إرسال. */
export function rewordArabic([first, ...rest]: Token[], cues: FoundCue[], person: Mention | undefined): Token[] {
  if (!first) return [];
  const leading = verbAt(first, cues);
  if (leading && rest[0] && onlyIntroduces(leading, rest[0])) return rewordArabic(rest, cues, person);
  const followsCue = cues.some(
    ({ next, value }) => next.start === first.start && (value.weight === 'explicit' || value.verb),
  );
  const dropsBa = !leading && followsCue && hasBa(first);
  const words = [
    dropsBa ? withoutPrefix(first, 1) : first,
    ...(leading ? withoutEarlyRecipient(leading, rest, person) : rest),
  ];
  return words.map((token, at) => {
    const verb = verbAt(token, cues);
    return verb ? { ...token, raw: rewordVerb(verb, words.slice(at + 1), at === 0) } : token;
  });
}
