import type { CueVerb } from '../cues/cue';
import { startsAt } from '../grammar/phrases';
import { withoutPrefix, type Token } from '../grammar/tokens';
import { links } from '../vocabulary';
import { knownArabicVerb } from '../words/arabicVerbs';
import { isContent, isPause } from '../words/wordClasses';

const PREPOSITIONS = [links.towards, links.onBehalf, links.about, links.placeLead];

const conjunctionOf = ({ word, reading }: CueVerb): string =>
  /^[وف]/.test(word.key) && word.key.indexOf(reading.stem.charAt(0), 1) > 0 ? word.key.charAt(0) : '';

/** The verb without its future prefix: هبعت becomes أبعت. */
function presentOf(verb: CueVerb): string {
  const conjunction = conjunctionOf(verb);
  const bare = withoutPrefix(verb.word, conjunction.length);
  if (!/^([سهحب]|من)/.test(bare.key) || bare.key.startsWith(verb.reading.stem)) return verb.word.raw;
  const { key, raw } = withoutPrefix(bare, 1);
  const lostItsAlif =
    key.startsWith(verb.reading.stem.slice(0, 2)) &&
    !key.startsWith('ا') &&
    (verb.reading.known || verb.reading.stem === key);
  return conjunction + (lostItsAlif ? (verb.reading.firstPerson ? 'أ' : 'ي') : '') + raw;
}

function nounOf({ reading: { noun, object } }: CueVerb, next: Token | undefined): string {
  if (noun.startsWith('ال')) return noun;
  const hasObject =
    next !== undefined &&
    !isPause(next) &&
    !PREPOSITIONS.some((list) => startsAt(list, next)) &&
    !/^(لل|بال|عال)/.test(next.key);
  if (hasObject) return noun;
  return /^(ه|ها|هم)$/.test(object) ? noun.replace(/ة$/, 'ت').replace(/ء$/, 'ؤ') + object : `ال${noun}`;
}

/**
 * How a title words a verb. One that carries the cue becomes its verbal noun (سأرسل العقد gives إرسال العقد), unless
 * a clause or another verb depends on it. A verb with no tense, as in لازم اكلم ماما, already reads as a task.
 */
export function rewordVerb(verb: CueVerb, rest: Token[], leadsTitle: boolean): string {
  const { word, reading } = verb;
  const [next] = rest;
  const isFormal = word.previous.key === 'ان' || word.previous.key === 'بان';
  const hasObject = next !== undefined && isContent(next);
  const staysVerb =
    !reading.future && (!hasObject || Boolean(reading.object && !reading.toMe) || (reading.firstPerson && !isFormal));
  const clause = rest.slice(0, Math.max(0, rest.findIndex(isPause)) || undefined);
  const governs =
    (next && (startsAt(links.subordinator, next) || startsAt(links.complement, next))) || clause.some(knownArabicVerb);
  // الرد takes no direct object, as هيرد الكورة does.
  const fits = !reading.noun.startsWith('ال') || !next?.key.startsWith('ال') || next.key === 'الي';
  return leadsTitle && reading.noun && fits && !staysVerb && !governs ? nounOf(verb, next) : presentOf(verb);
}
