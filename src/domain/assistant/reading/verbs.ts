import { verbOf } from '../../capture/news/subject';
import { knownArabicVerb } from '../../capture/words/arabicVerbs';
import { isEverydayWord } from '../../capture/words/wordClasses';
import { GENERAL_VERBS, PAST_LIKE_MINE } from '../vocabulary';
import { hasAny, plays, type Part, type PartRole } from './parts';

const ENDS_IN_I_OR_SHE = /(ت|نا)(ل?(ه|ها|و|هم))?$/;
const ENDS_IN_ME = /..(لي|ني|لنا)$/;
const BEFORE_A_VERB: PartRole[] = ['me', 'person', 'who', 'anyone', 'him', 'must', 'will', 'to', 'promised', 'not'];

/** Many verbs are nouns too ("report", "lease"), so its place decides. */
function englishRole(before: Part | undefined, isPast: boolean): PartRole | null {
  if (isPast) return plays(before, 'the') ? null : 'gave';
  return plays(before, ...BEFORE_A_VERB) ? 'gives' : null;
}

/** An Arabic verb carries its subject, so it says the ledger by itself. */
function arabicRole(parts: Part[], at: number, isPast: boolean): PartRole | null {
  const [before, { first }, after] = [parts[at - 1], parts[at] as Part, parts[at + 1]];
  const earlier = parts.slice(0, at);
  const hasSubjectBefore = earlier.some(
    (part, index) => plays(part, 'person', 'who', 'anyone') && !plays(earlier[index - 1], 'to', 'from'),
  );
  const isTheirs = hasSubjectBefore || plays(after, 'person', 'forMe', 'anyone') || ENDS_IN_ME.test(first.key);
  const imperfect = knownArabicVerb(first);
  const isHeSent =
    PAST_LIKE_MINE.includes(first.key.replace(/(لي|ني|ه|ها)$/, '')) || PAST_LIKE_MINE.includes(first.key);
  if (isHeSent && isTheirs && !hasAny(earlier, 'must', 'onMeOrOn')) return 'iGot';
  if (imperfect && !(isPast && ENDS_IN_I_OR_SHE.test(first.key))) return imperfect.firstPerson ? 'iOwe' : 'owedToMe';
  if (
    !isPast ||
    (isEverydayWord(first.key) && !first.key.endsWith('ت') && !isTheirs && !plays(before, 'whether', 'not'))
  )
    return null;
  return isTheirs ? 'iGot' : ENDS_IN_I_OR_SHE.test(first.key) ? 'iGave' : 'closed';
}

/** Finds the verbs among the words that the vocabulary lacks. */
export const withVerbs = (parts: Part[]): Part[] =>
  parts.map((part, at) => {
    const { first } = part;
    // In "What do I have to do?" the second "do" is the verb.
    if (part.role === 'does' && plays(parts[at - 1], 'me', 'must', 'to', 'person')) return { ...part, role: 'gives' };
    if (first.key === 'promise' && plays(parts[at - 1], 'me', 'person', 'anyone', 'him'))
      return { ...part, role: 'promised' };
    const verb = part.role === 'word' && !first.key.startsWith('ال') ? verbOf(first) : undefined;
    if (!verb) return part;
    const role = first.kind === 'latin' ? englishRole(parts[at - 1], verb.isPast) : arabicRole(parts, at, verb.isPast);
    const action = GENERAL_VERBS.includes(verb.name) ? undefined : { typed: first.raw, stem: verb.name };
    return role ? { ...part, role, action } : part;
  });
