import { verbOf } from '../../capture/news/subject';
import { knownArabicVerb } from '../../capture/words/arabicVerbs';
import { looks } from '../../capture/words/named';
import { isEverydayWord } from '../../capture/words/wordClasses';
import { titleWord } from '../titles';
import { says } from '../vocabulary/words';
import { DUE, hasAny, isArabic, plays, THEM, type Part, type PartRole } from './parts';

const ENDS_IN_I_OR_SHE = /(ت|نا)(ل?(ه|ها|و|هم))?$/;

/** Many verbs are nouns too ("report", "lease"), so its place decides. */
function englishRole(before: Part | undefined, isPast: boolean): PartRole | null {
  if (isPast) return plays(before, 'the') ? null : 'gave';
  return plays(before, ...THEM, 'me', 'must', 'will', 'to', 'promised', 'not') ? 'gives' : null;
}

/** An Arabic verb carries its subject, so it says the ledger by itself. */
function arabicRole({ first }: Part, earlier: Part[], after: Part | undefined, isPast: boolean): PartRole | null {
  const before = earlier.at(-1);
  const followsSubject = earlier.some((part, at) => plays(part, ...THEM) && !plays(earlier[at - 1], 'to', 'from'));
  const isTheirs = followsSubject || plays(after, 'person', 'forMe', 'anyone') || looks.endsInMe(first);
  const isMineOrHers = isPast && ENDS_IN_I_OR_SHE.test(first.key);
  if (says.heDidOrIDo(first) && isTheirs && !hasAny(earlier, 'must', 'onMeOrOn')) return 'iGot';
  const imperfect = knownArabicVerb(first);
  if (imperfect && !isMineOrHers)
    return imperfect.firstPerson ? 'iOwe' : isTheirs || imperfect.toMe ? 'owedToMe' : 'closes';
  // صور is "pictures" as well as "he photographed".
  const standsAsVerb = isMineOrHers || plays(before, 'whether', 'not') || (isTheirs && !plays(before, ...DUE));
  if (!isPast || (isEverydayWord(first.key) && !standsAsVerb)) return null;
  return isTheirs ? 'iGot' : isMineOrHers ? 'iGave' : 'closed';
}

/** Finds the verbs among the words that the vocabulary lacks. */
export const withVerbs = (parts: Part[]): Part[] =>
  parts.map((part, at) => {
    const [before, { first }] = [parts[at - 1], part];
    // In "What do I have to do?" the second "do" is the verb.
    if (part.role === 'does' && plays(before, 'me', 'must', 'to', 'person')) return { ...part, role: 'gives' };
    if (says.promise(first) && plays(before, 'me', ...THEM)) return { ...part, role: 'promised' };
    const verb = part.role === 'word' && !looks.definite(first) ? verbOf(first) : undefined;
    if (!verb) return part;
    const role = isArabic(part)
      ? arabicRole(part, parts.slice(0, at), parts[at + 1], verb.isPast)
      : englishRole(before, verb.isPast);
    const isGeneral = says.generalVerb({ ...first, forms: [verb.name] });
    return role ? { ...part, role, action: isGeneral ? undefined : titleWord(first.raw, verb.name) } : part;
  });
