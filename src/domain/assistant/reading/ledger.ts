import { isTypedWithAlif } from '../../capture/words/wordClasses';
import type { Direction } from '../../records/types';
import { says } from '../vocabulary/words';
import { hasAny, HELPERS, isArabic, plays, PREPOSITIONS, THEM, type Part, type PartRole } from './parts';

type Side = 'me' | 'them' | null;

/** A part in its clause, with who stands before it and after it. */
interface Place {
  part: Part;
  earlier: Part[];
  later: Part[];
  subject: Side;
  object: Side;
}

type Cues = Partial<Record<PartRole, (place: Place) => Direction | null>>;

const owedBy = (side: Side): Direction | null => side && (side === 'me' ? 'i_owe' : 'owed_to_me');
const owedTo = (side: Side): Direction | null => side && (side === 'me' ? 'owed_to_me' : 'i_owe');
const sideOf = (part?: Part): Side => (plays(part, 'me', 'myself') ? 'me' : plays(part, ...THEM) ? 'them' : null);

const BEFORE_ITS_VERB: PartRole[] = [...HELPERS, 'must', 'not', 'open', 'filler', 'the', 'latest', 'promised', 'to'];

function subjectAmong(earlier: Part[]): Side {
  // Arabic may put the question word after the subject: أحمد وش ينتظر.
  const isPassed = (part?: Part): boolean =>
    !!part && (plays(part, ...BEFORE_ITS_VERB) || (isArabic(part) && plays(part, 'what', 'things')));
  let at = earlier.length - 1;
  while (isPassed(earlier[at])) at--;
  const subject = earlier[at];
  // In "from Sam and Dana" the first name has the preposition.
  while (plays(earlier[at - 1], 'and', 'or') && plays(earlier[at - 2], 'person')) at -= 2;
  const lead = earlier[at - 1];
  const isObject = plays(lead, ...PREPOSITIONS, 'except') || (!!lead && says.with(lead.first));
  return isObject || plays(subject, 'myself') ? null : sideOf(subject);
}

/** An Arabic verb may have its subject after it, so a name there is no object. */
const englishObject = ({ part, object }: Place): Side => (isArabic(part) ? null : object);

const subjectOwes = (place: Place): Direction | null => owedBy(place.subject) ?? owedTo(englishObject(place));
const subjectIsOwed = (place: Place): Direction | null => owedTo(place.subject) ?? owedBy(englishObject(place));

/** "What have I promised?", but "What was I promised?" */
function participle(place: Place): Direction | null {
  const isPassive = place.earlier.slice(-3).some(({ first }) => says.being(first)) && !says.overWith(place.part.first);
  return (isPassive && owedTo(place.subject)) || subjectOwes(place);
}

const mine = (): Direction => 'i_owe';
const theirs = (): Direction => 'owed_to_me';

const FIRM: Cues = {
  owes: subjectOwes,
  gives: subjectOwes,
  // In "What's Dana owed?" the 's can only be "is".
  owed: (place) =>
    (place.earlier.some(({ first }) => says.possessive(first)) && !place.object && owedTo(place.subject)) ||
    participle(place),
  promised: participle,
  gave: participle,
  awaits: subjectIsOwed,
  gets: subjectIsOwed,
  got: subjectIsOwed,
  chases: ({ object }) => (object === 'me' ? 'i_owe' : 'owed_to_me'),
  // "Do I have overdue items?" takes no side.
  late: ({ subject, earlier }) => (subject === 'me' && plays(earlier.at(-1), 'has') ? null : owedBy(subject)),
  slipped: ({ part, subject, earlier, later }) => {
    const opens = earlier.every((each) => plays(each, 'whether'));
    const isMe =
      says.iWasLate(part.first) && (opens ? plays(later[0], 'filler', 'any', 'onMeOrOn') : plays(later[0], 'filler'));
    return owedBy(subject ?? (isMe && !hasAny(later, 'word') ? 'me' : null));
  },
  from: ({ object }) => owedBy(object),
  to: ({ object }) => owedTo(object),
  must: ({ part, object }) => (says.due(part.first) ? owedTo(object) : null),
  iOwe: mine,
  // وعدت is also "she promised".
  iPromised: ({ subject, earlier, later }) =>
    (subject === 'them' && hasAny(earlier, 'person')) || hasAny(later, 'forMe') ? 'owed_to_me' : 'i_owe',
  iGave: mine,
  owedToMe: theirs,
  iGot: theirs,
  comes: theirs,
  came: theirs,
};

/** These count only where nothing firm is said: in مين متأخر عليّ it is not I who owe. */
const FAINT: Cues = {
  must: ({ part, subject, object }) => owedBy(subject ?? (isArabic(part) ? (object ?? 'me') : null)),
  owes: ({ part, earlier, later }) => (isArabic(part) && !hasAny([...earlier, ...later], 'forMe') ? 'i_owe' : null),
  // In ناطر أحمد either may be the one who waits.
  awaits: ({ part, later }) =>
    isArabic(part) && hasAny(later, 'person') && !hasAny(later, 'heldBy') ? null : 'owed_to_me',
  forMe: theirs,
  myPromises: mine,
  // "What am I due?"
  fallsDue: ({ earlier }) => (plays(earlier.at(-1), 'me') && plays(earlier.at(-2), 'is') ? 'owed_to_me' : null),
  // In على العقد it is only "about".
  onMeOrOn: ({ part, object, later }) =>
    owedBy(object ?? (plays(later[0], 'word') && isTypedWithAlif(part.first) ? null : 'me')),
  heldBy: ({ object }) => owedBy(object),
  onThem: ({ earlier, later }) =>
    hasAny(earlier, ...THEM) && !hasAny([...earlier, ...later], 'me') ? 'owed_to_me' : null,
  forThem: ({ earlier, later }) => (hasAny([...earlier, ...later], ...THEM) ? 'i_owe' : null),
  // "What do I have for Sam?", but "What is open for Sam?" takes no side.
  for: ({ object, earlier }) =>
    (object === 'me' ? hasAny(earlier, ...THEM) : hasAny(earlier, 'me') || plays(earlier.at(-1), 'any'))
      ? owedTo(object)
      : null,
  // "Who has my drill?"
  has: ({ subject, later }) => (subject === 'them' && plays(later[0], 'the', 'word') ? 'owed_to_me' : null),
  // "Sam's promises", وعود أحمد.
  things: ({ part, earlier, later }) =>
    says.promises(part.first) && plays(isArabic(part) ? later[0] : earlier.at(-2), 'person') ? 'owed_to_me' : null,
  // تأخر أحمد.
  slipped: ({ part, object }) => (says.heWasLate(part.first) ? owedBy(object) : null),
};

function ledgersBy(cues: Cues, parts: Part[]): Direction[] {
  const said = parts.flatMap((part, at) => {
    const [earlier, later] = [parts.slice(0, at), parts.slice(at + 1)];
    return cues[part.role]?.({ part, earlier, later, subject: subjectAmong(earlier), object: sideOf(later[0]) }) ?? [];
  });
  return [...new Set(said)];
}

/** The ledgers that one clause points to. With two, its words are at odds. */
export function ledgersOf(parts: Part[]): Direction[] {
  const firm = ledgersBy(FIRM, parts);
  return firm.length ? firm : ledgersBy(FAINT, parts);
}
