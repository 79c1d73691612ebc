import { says } from '../vocabulary/words';
import { ASKING, DEBTS, DEEDS, DUE, hasAny, HELPERS, isArabic, plays, withoutCourtesies, type Part } from './parts';

/** A text that is `maybe` a question is a promise unless it can be answered. */
export type Asks = 'surely' | 'maybe' | 'no';

const ENDS_IN_QUESTION_MARK = /[?؟][\s!.?؟]*$/;

export const asksYesOrNo = (parts: Part[]): boolean => !hasAny(parts, ...ASKING, 'things');

function opensInArabic(opener: Part, [second]: Part[]): Asks {
  if (!plays(opener, ...ASKING, 'whether')) return 'no';
  const statesAfterIt =
    plays(second, ...DEEDS, ...DEBTS, 'period', 'person') ||
    !!second?.action ||
    (!!second && says.forget(second.first));
  const mayState = plays(opener, 'any') || (says.askingOrStating(opener.first) && statesAfterIt);
  return mayState ? 'maybe' : 'surely';
}

function opensInEnglish(opener: Part, rest: Part[]): Asks {
  const [{ first }, [second, third]] = [opener, rest];
  // "When I land, call Sam".
  if (says.when(first) && plays(second, 'me', 'person', 'him')) return 'no';
  if (plays(opener, ...ASKING, 'is')) return 'surely';
  // "Find out what Sam wants" is a promise.
  if (plays(opener, 'command')) return plays(second, 'what', 'who') && !says.find(first) ? 'maybe' : 'no';
  if (!plays(opener, ...HELPERS, 'not', 'must')) return 'no';
  if (plays(second, 'me', 'anyone', 'any') || (says.helperThatAsks(first) && plays(second, 'person'))) return 'surely';
  // "Did the timesheet" is news, and "Do the dishes" and "Have Sam send it" are promises.
  if (
    plays(second, 'the') &&
    (says.helperThatAsks(first) || says.have(first)) &&
    hasAny(rest, ...DEEDS, ...DUE, 'slipped', 'late')
  )
    return 'surely';
  if (says.did(first)) return 'no';
  const isCommand = says.do(first) || plays(opener, 'must') || (says.have(first) && !plays(third, 'gave', 'and'));
  return plays(second, 'person', 'the') && !isCommand ? 'maybe' : 'no';
}

/** The dialects may ask at the end: عليا ايه بكرة. But اسأل سارة وين الصور tells of a question to ask. */
function asksLater(parts: Part[]): Asks {
  const at = parts.findIndex(
    (part, index) =>
      (isArabic(part) || (index === parts.length - 1 && plays(part, 'what'))) && plays(part, ...ASKING, 'whether'),
  );
  const asking = parts[at];
  if (!asking || (at < parts.length - 1 && parts.slice(0, at).some(({ action }) => action))) return 'no';
  return plays(asking, 'any') || says.askingOrStating(asking.first) || at < parts.length - 2 ? 'maybe' : 'surely';
}

/** "Overdue", "things I owe Sam", اللي عليّ بكرة: it names no new thing, and tells of no one doing anything. */
function isFragment(parts: Part[]): boolean {
  const isNew = (part: Part): boolean =>
    part.role === 'word' ||
    !!part.action ||
    part.party?.ids.length === 0 ||
    says.oneThing(part.first) ||
    (says.ledgerOrThing(part.first) && !says.possessive(part.first.previous));
  if (parts.some(isNew) || plays(parts[0], 'gives', 'gets', 'must', 'chases')) return false;
  if (plays(parts[0], 'things', 'command', 'open', ...DUE, 'late', 'high', 'owed', 'closed')) return true;
  return !hasAny(parts, ...DEBTS, ...DEEDS, ...HELPERS, 'postponed', 'cancelled') || !hasAny(parts, 'person', 'me');
}

/** Whether a text asks something. It may do so with no question mark. */
export function asks(typed: Part[], text: string): Asks {
  const parts = withoutCourtesies(typed);
  const [opener, ...rest] = parts;
  // A greeting, or thanks.
  if (!opener) return 'surely';
  // "Can you send Sam the file?" asks for a deed.
  const isRequest = parts.length < typed.length && (plays(opener, 'gives', 'word') || !!opener.action);
  if (ENDS_IN_QUESTION_MARK.test(text)) return isRequest ? 'maybe' : 'surely';
  if (plays(opener, 'request', 'other')) return 'surely';
  const opening = (isArabic(opener) ? opensInArabic : opensInEnglish)(opener, rest);
  if (opening !== 'no') return opening;
  return isFragment(parts) ? 'maybe' : asksLater(parts);
}
