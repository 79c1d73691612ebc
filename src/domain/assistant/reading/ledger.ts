import type { Direction } from '../../records/types';
import { hasAny, plays, type Part, type PartRole } from './parts';

type Side = 'me' | 'them';

const THEM: PartRole[] = ['person', 'who', 'anyone', 'him'];
const PREPOSITIONS: PartRole[] = ['from', 'to', 'for', 'heldBy', 'onMeOrOn', 'except'];
const SUBJECT_OWES: PartRole[] = ['owes', 'owed', 'promised', 'gives', 'gave'];
const SUBJECT_IS_OWED: PartRole[] = ['awaits', 'gets', 'got'];
/** These may stand between a subject and its verb. */
const BEFORE_ITS_VERB: PartRole[] = [
  'is',
  'was',
  'does',
  'did',
  'has',
  'will',
  'must',
  'not',
  'open',
  'filler',
  'the',
  'latest',
  'promised',
  'to',
];

const SAYS: Partial<Record<PartRole, Direction>> = {
  iOwe: 'i_owe',
  iPromised: 'i_owe',
  iGave: 'i_owe',
  owedToMe: 'owed_to_me',
  iGot: 'owed_to_me',
  comes: 'owed_to_me',
  came: 'owed_to_me',
};

const owedBy = (side: Side | null): Direction | null => side && (side === 'me' ? 'i_owe' : 'owed_to_me');
const owedTo = (side: Side | null): Direction | null => side && (side === 'me' ? 'owed_to_me' : 'i_owe');
const sideOf = (part: Part | undefined): Side | null =>
  plays(part, 'me', 'myself') ? 'me' : plays(part, ...THEM) ? 'them' : null;

function subjectOf(parts: Part[], verbAt: number): Side | null {
  let at = verbAt - 1;
  // Arabic may put the question word after the subject: أحمد وش ينتظر.
  const isSkipped = (part?: Part): boolean =>
    plays(part, ...BEFORE_ITS_VERB) || (part?.first.kind === 'arabic' && plays(part, 'what', 'things'));
  while (isSkipped(parts[at])) at--;
  // In "Sam and Dana" the first name has the preposition.
  let start = at;
  while (plays(parts[start - 1], 'and', 'or') && plays(parts[start - 2], 'person')) start -= 2;
  const isObject = plays(parts[start - 1], ...PREPOSITIONS) || parts[start - 1]?.first.key === 'with';
  return isObject || plays(parts[at], 'myself') ? null : sideOf(parts[at]);
}

/** "What am I owed?", "What has Sam been promised?" */
const isPassive = (parts: Part[], at: number): boolean =>
  plays(parts[at], 'owed', 'promised', 'gave') &&
  !['done', 'finished'].includes(parts[at]?.first.key ?? '') &&
  parts
    .slice(Math.max(0, at - 3), at)
    .some((part) => plays(part, 'is', 'was') || ["'m", 'im', 'been'].includes(part.first.key));

function firmCue(part: Part, at: number, parts: Part[]): Direction | null {
  const [subject, object] = [subjectOf(parts, at), sideOf(parts[at + 1])];
  const isArabic = part.first.kind === 'arabic';
  if (plays(part, ...SUBJECT_OWES))
    return (isPassive(parts, at) ? owedTo(subject) : owedBy(subject)) ?? (isArabic ? null : owedTo(object));
  if (plays(part, ...SUBJECT_IS_OWED)) return owedTo(subject) ?? (isArabic ? null : owedBy(object));
  if (plays(part, 'chases')) return object === 'me' ? 'i_owe' : 'owed_to_me';
  if (plays(part, 'late', 'slipped')) return owedBy(subject);
  if (plays(part, 'from')) return owedBy(object);
  if (plays(part, 'to') || (plays(part, 'must') && ['due', 'expected'].includes(part.first.key))) return owedTo(object);
  return SAYS[part.role] ?? null;
}

/** These count only where nothing firmer is said: in مين متأخر عليّ it is not I who owe. */
function faintCue(part: Part, at: number, parts: Part[]): Direction | null {
  const [subject, object] = [subjectOf(parts, at), sideOf(parts[at + 1])];
  const isArabic = part.first.kind === 'arabic';
  switch (part.role) {
    case 'must':
      return owedBy(subject ?? (isArabic ? (object ?? 'me') : null));
    case 'owes':
      return isArabic && !hasAny(parts, 'forMe') ? 'i_owe' : null;
    case 'awaits':
      return 'owed_to_me';
    case 'onMeOrOn':
      return object === 'them'
        ? 'owed_to_me'
        : plays(parts[at + 1], 'word') && part.first.raw === 'على'
          ? null
          : 'i_owe';
    case 'heldBy':
      return object === 'them' ? 'owed_to_me' : part.first.key === 'لدي' || object ? null : 'owed_to_me';
    case 'myPromises':
      return 'i_owe';
    case 'forMe':
      return 'owed_to_me';
    case 'onThem':
      return hasAny(parts.slice(0, at), ...THEM) && !hasAny(parts, 'me') ? 'owed_to_me' : null;
    case 'forThem':
      return hasAny(parts, ...THEM) ? 'i_owe' : null;
    case 'for':
      if (object === 'me') return hasAny(parts, ...THEM) ? 'owed_to_me' : null;
      return object && (hasAny(parts, 'me') || plays(parts[at - 1], 'any')) ? 'i_owe' : null;
    case 'has':
      return subject === 'them' && plays(parts[at + 1], 'the', 'word') ? 'owed_to_me' : null;
    case 'things':
      // "Sam's promises", وعود أحمد.
      return /^(promises|وعود)$/.test(part.first.key) && plays(isArabic ? parts[at + 1] : parts[at - 2], 'person')
        ? 'owed_to_me'
        : null;
    case 'late':
    case 'slipped':
      return /^ا?تاخر/.test(part.first.key)
        ? owedBy(
            object ??
              (part.first.key.endsWith('ت') && !hasAny(parts, 'word') && plays(parts[at + 1], 'filler') ? 'me' : null),
          )
        : null;
    default:
      return null;
  }
}

const cuesIn = (parts: Part[], cue: typeof firmCue): Direction[] => [
  ...new Set(parts.flatMap((part, at) => cue(part, at, parts) ?? [])),
];

/** The ledgers that one clause points to. With two, its words are at odds. */
export function ledgersOf(parts: Part[]): Direction[] {
  const firm = cuesIn(parts, firmCue);
  return firm.length ? firm : cuesIn(parts, faintCue);
}
