import { startsAt } from '../../capture/grammar/phrases';
import { withoutPrefix } from '../../capture/grammar/tokens';
import type { Situation } from '../../capture/types';
import { calendar } from '../../capture/vocabulary';
import { is } from '../../capture/words/named';
import { isTypedWithAlif } from '../../capture/words/wordClasses';
import { says } from '../vocabulary/words';
import { party } from './parties';
import { ASKING, DEEDS, DUE, hasAny, isArabic, plays, THEM, type Part, type PartRole } from './parts';

// Words with two readings are settled by their neighbours.

const SHADDA = '\u0651';
const LEADS_TO_NAME: PartRole[] = [
  'whoOrFrom',
  'heldBy',
  'onMeOrOn',
  'to',
  'both',
  'except',
  'iPromised',
  'owedToMe',
  'iOwe',
];
const NEVER_A_NAME: PartRole[] = ['things', 'open', 'filler', 'forMe', 'what', 'whoOrFrom', 'iOwe', 'onMeOrOn'];

/** Ali, rather than "on" or "on me". */
function isAli({ first }: Part, before?: Part, after?: Part): boolean {
  if (isTypedWithAlif(first) || first.raw.includes(SHADDA) || plays(after, 'person')) return false;
  const opens = !before || plays(before, 'whether');
  if (opens) return plays(after, 'onThem', 'forThem', 'late', 'awaits', 'owes', 'owedToMe', 'iOwe');
  if (plays(before, 'word')) return plays(after, 'word', 'forMe');
  if (plays(before, 'person')) return first.key.startsWith('و');
  return plays(before, ...LEADS_TO_NAME) || says.with(first.previous);
}

function isNameHere(part: Part, before?: Part, after?: Part): boolean {
  if (part.role === 'will' && !isArabic(part))
    return !plays(after, 'me', 'person', 'the', 'anyone', 'any') && !plays(before, 'me', 'person');
  if (says.ali(part.first)) return isAli(part, before, after);
  if (is.monaOrFromMe(part.first)) return isTypedWithAlif(part.first) && !plays(before, ...DUE);
  return isArabic(part) && !plays(part, ...NEVER_A_NAME);
}

/** A stored person may be called by a word of the vocabulary: Will, علي, منى. */
export const withNames = (parts: Part[], situation: Situation): Part[] =>
  parts.map((part, at) => {
    if (!part.isOneWord || plays(part, 'person', 'period', 'word')) return part;
    // A copy is cut loose from its neighbours, which capture would judge it by.
    const named = party(withoutPrefix(part.first, 0), situation)[0]?.value;
    const [before, after] = [parts[at - 1], parts[at + 1]];
    if (named?.ids.length) return isNameHere(part, before, after) ? { ...part, role: 'person', party: named } : part;
    // After "with" or "from" it is a name even if no one has it.
    const isLedTo = plays(before, 'whoOrFrom', 'heldBy') || says.with(part.first.previous);
    return isLedTo && (says.ali(part.first) || is.monaOrFromMe(part.first)) && isNameHere(part, before, after)
      ? { ...part, role: 'word' }
      : part;
  });

function senseOf({ role, first }: Part, earlier: Part[], after?: Part): PartRole {
  const opens = !earlier.length || first.key.startsWith('و');
  // هل هناك ما يستحق.
  const isWhatever = !hasAny(earlier, 'who') && plays(after, ...DUE, 'open', 'things', 'onMeOrOn', 'forMe');
  if (role === 'whatOrNot') return opens || isWhatever ? 'what' : 'not';
  if (role === 'whoOrFrom') return opens && !plays(after, 'person', 'who') ? 'who' : 'from';
  // In "What did Sam give me?" it is no request.
  if (role === 'request' && plays(earlier.at(-1), ...THEM, 'must', 'will', 'to', 'not')) return 'comes';
  return role === 'command' && earlier.length ? 'word' : role;
}

export const withSenses = (parts: Part[]): Part[] =>
  parts.map((part, at) => {
    const earlier = parts.slice(0, at).filter((each) => !plays(each, 'filler', 'request', 'command'));
    return { ...part, role: senseOf(part, earlier, parts[at + 1]) };
  });

/** "The December invoice", فاتورة ديسمبر, "when is the agenda due": words of the vocabulary that name a thing. */
export const withThings = (parts: Part[]): Part[] =>
  parts.map((part, at) => {
    const [before, after] = [parts[at - 1], parts[at + 1]];
    const followsThe =
      plays(before, 'the') && !(says.possessive(part.first.previous) && plays(parts[at - 2], ...ASKING));
    const isBesideThing = isArabic(part)
      ? plays(before, 'word') && startsAt(calendar.months, part.first)
      : followsThe && plays(after, 'word');
    const asksAboutOne =
      hasAny(parts, 'when', ...DEEDS) || (plays(parts[0], 'is', 'was', 'whether', 'who') && !hasAny(parts, 'any'));
    const isOnlyThing =
      says.ledgerOrThing(part.first) && (followsThe || isArabic(part)) && asksAboutOne && !hasAny(parts, 'word');
    const isThing = part.isOneWord && (part.role === 'period' ? isBesideThing : isOnlyThing);
    return isThing ? { role: 'word', first: part.first, isOneWord: true } : part;
  });
