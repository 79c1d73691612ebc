import { startsAt } from '../grammar/phrases';
import { tokenise } from '../grammar/tokens';
import type { Reader } from './reader';
import { nameLikelihood, plainName } from './speakers';
import { headsRemarks, headsTasks, headsWaiting, isTag, opensSpeech } from './vocabulary';

/** A name at one end of a line, and how many characters it takes up there. */
interface Label {
  name: string;
  length: number;
}

interface Setting {
  isListed: boolean;
  /** Other lines start with a sure name, so "Zorba:" is a person, and no topic. */
  hasOwners?: boolean;
}

const LEADING = /^(?:> *)?([^:\d]{1,40}?) *(:(?!\/\/)| [-–—] ) */;
const TAGGED = /^@(\S{2,30}) +(?!to |will )/;
const TRAILING = / (?:[-–—] +([^-–—:\d]{1,30})|[([](?:owner: *)?([^)\]\d]{1,30})[)\]])$/i;
const HEADINGS = [headsRemarks, headsTasks, headsWaiting];
const SAMPLE = 20;

/** "Dana: …", or in a list "Dana - …" and "@Dana …". A doubtful name needs speech after it, or surer names around it. */
export function labelBefore(plain: string, { isListed, hasOwners }: Setting, reader: Reader): Label | null {
  const [label, typed = '', mark] = LEADING.exec(plain) ?? TAGGED.exec(plain) ?? [];
  if (!label || (mark !== ':' && !isListed)) return null;
  const name = plainName(typed);
  const { first } = tokenise(name);
  if (isTag(first) || HEADINGS.some((list) => startsAt(list, first))) return null;
  const likelihood = nameLikelihood(name, reader);
  const opening = tokenise(plain.slice(label.length, label.length + SAMPLE)).first;
  const isSpeech =
    mark === ':' && (label.startsWith('>') || startsAt(opensSpeech, opening) || opening.raw.startsWith('سأ'));
  const isName =
    likelihood === 'sure' ||
    (likelihood === 'likely' && (hasOwners || isSpeech)) ||
    (likelihood === 'role' && isSpeech);
  return isName ? { name, length: label.length } : null;
}

/** The owner of an action item: "Review the contract (Karen)". */
export function labelAfter(plain: string, reader: Reader): Label | null {
  const [label = '', dashed, bracketed] = TRAILING.exec(plain) ?? [];
  const name = plainName(dashed ?? bracketed ?? '');
  return nameLikelihood(name, reader) === 'sure' ? { name, length: label.length } : null;
}
