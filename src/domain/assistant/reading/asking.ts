import { DEEDS } from './filters';
import { hasAny, plays, type Part, type PartRole } from './parts';

/** A text that `may` be a question is a promise unless it can be answered. */
export type Asks = 'surely' | 'maybe' | 'no';

const HELPERS: PartRole[] = ['is', 'was', 'does', 'did', 'has', 'will'];
const SUBJECTS: PartRole[] = ['me', 'anyone', 'any'];
const STATING: PartRole[] = [
  'owes',
  'promised',
  'must',
  'awaits',
  'chases',
  'gives',
  'gave',
  'gets',
  'got',
  'comes',
  'came',
  'closes',
  'iPromised',
  'iGave',
  'iGot',
  'iOwe',
  'owedToMe',
  'will',
  'postponed',
  'cancelled',
  'added',
];
/** Arabic words that ask, and also start statements: ما تنسى، من بكرة، متى ما وصلت، أي. */
const ALSO_STATING = ['ما', 'من', 'متي', 'اي', 'اذا', 'كم', 'كام', 'الا'];

export const withoutCourtesies = (parts: Part[]): Part[] =>
  parts.slice(
    Math.max(
      0,
      parts.findIndex((part) => !plays(part, 'filler', 'and')),
    ),
  );

export const asksYesOrNo = (parts: Part[]): boolean => !hasAny(parts, 'what', 'who', 'when', 'any', 'things');

function opensAsQuestion([opener, ...rest]: Part[]): Asks {
  const [second, third] = rest;
  if (!opener) return 'no';
  const { key, kind } = opener.first;
  if (plays(opener, 'request', 'why')) return 'surely';
  if (kind === 'arabic') {
    if (!plays(opener, 'what', 'who', 'when', 'whether', 'any')) return 'no';
    if (plays(second, 'due', 'fallsDue', 'late', 'open', 'high')) return 'surely';
    return ALSO_STATING.includes(key) || plays(opener, 'any') ? 'maybe' : 'surely';
  }
  // "When I land, call Sam".
  if (plays(opener, 'when')) return plays(second, 'me', 'person', 'him') && key === 'when' ? 'no' : 'surely';
  if (plays(opener, 'what', 'who', 'any', 'is')) return 'surely';
  if (plays(opener, 'command') && plays(second, 'what', 'who') && key !== 'find') return 'maybe';
  if (!plays(opener, ...HELPERS, 'not', 'must')) return 'no';
  if (plays(second, ...SUBJECTS) || (['does', 'did', 'has'].includes(key) && plays(second, 'person'))) return 'surely';
  // "Did the timesheet" is news.
  if (key === 'did') return hasAny(rest, ...DEEDS, 'slipped') ? 'surely' : 'no';
  // "Do the dishes" and "Have Sam send it" are promises.
  const isCommand = key === 'do' || (key === 'have' && !plays(third, 'gave', 'and'));
  return plays(second, 'person', 'the') && !isCommand && !plays(opener, 'must') ? 'maybe' : 'no';
}

/** "Overdue", "things I owe Sam", اللي عليّ بكرة: it names no new thing, and tells of no one doing anything. */
function isFragment(parts: Part[]): boolean {
  if (parts.some((part) => part.role === 'word' || part.action || part.party?.ids.length === 0)) return false;
  if (plays(parts[0], 'things', 'command', 'open', 'due', 'fallsDue', 'late', 'high', 'owed', 'closed')) return true;
  return !hasAny(parts, ...STATING, 'is', 'has') || !hasAny(parts, 'person', 'me');
}

/** Whether a text asks something. It may do so with no question mark. */
export function asks(typed: Part[], text: string): Asks {
  const parts = withoutCourtesies(typed);
  const opening = opensAsQuestion(parts);
  // "Can you send Sam the file?" asks for a deed.
  const isRequest = parts.length < typed.length && (plays(parts[0], 'gives', 'word') || !!parts[0]?.action);
  if (/[?؟][\s!.?؟]*$/.test(text)) return isRequest ? 'maybe' : 'surely';
  if (opening !== 'no') return opening;
  // The dialects may ask at the end: عليا ايه بكرة.
  const at = parts.findIndex(
    (part) => part.first.kind === 'arabic' && plays(part, 'what', 'who', 'when', 'any', 'whether'),
  );
  // But اسأل سارة وين الصور tells of a question to ask.
  const asksLater = at >= 0 && (at === parts.length - 1 || !parts.slice(0, at).some(({ action }) => action));
  return asksLater || isFragment(parts) ? 'maybe' : 'no';
}
