import { isPostponement } from '../ledger/moving';
import type { Merging } from '../records/kindTable';
import type { Item } from '../records/types';
import type { Instant } from '../time/days';
import type { Due } from '../time/due';
import { ORIGINAL, type Standing } from './register';
import type { Fields } from './revision';

// Settles changes to one part that were made without sight of each other. They come with the latest last.

const onlyField = ({ value }: Standing): [string, unknown] => Object.entries(value as Fields)[0] ?? ['', null];

/** A text that another holds as whole lines is not repeated, and one that was only put back gives way to a later. */
function bothTexts(rivals: Standing[], latest: Standing): Fields {
  const typed = rivals.filter(({ restored, at }) => !restored || at === latest.at);
  const texts = [...new Set(typed.map((write) => String(onlyField(write)[1])))].filter(Boolean);
  const isWithinAnother = (text: string): boolean =>
    texts.some((other) => other !== text && `\n${other}\n`.includes(`\n${text}\n`));
  return { [onlyField(latest)[0]]: texts.filter((text) => !isWithinAnother(text)).join('\n') };
}

function laterDate(held: Standing, next: Standing): Standing {
  const [heldDue, nextDue] = [held, next].map((write) => onlyField(write)[1] as Due | null);
  const snoozedAnOlderDate = next.snoozed !== undefined && next.snoozed < held.at;
  return snoozedAnOlderDate && heldDue && nextDue && isPostponement(nextDue, heldDue) ? held : next;
}

function firstFinish(rivals: Standing[], latest: Standing): Standing {
  const doneAt = ({ value }: Standing): Instant | null => (value as Pick<Item, 'completedAt'>).completedAt;
  if (doneAt(latest) === null) return latest;
  const isEarlier = (write: Standing, than: Standing): boolean => (doneAt(write) ?? Infinity) < (doneAt(than) ?? 0);
  return rivals.reduce((first, write) => (!write.restored && isEarlier(write, first) ? write : first), latest);
}

export function settle(merging: Merging, rivals: Standing[]): unknown {
  const latest = rivals.at(-1);
  if (!latest || rivals.length === 1) return latest?.value;
  if (merging === 'text') return bothTexts(rivals, latest);
  if (merging === 'closing') return firstFinish(rivals, latest).value;
  if (merging === 'due') return rivals.reduce(laterDate).value;
  // A copy that merely lacks a member has not removed it.
  if (merging === 'members') return rivals.filter(({ by, value }) => value || by !== ORIGINAL).at(-1)?.value;
  return latest.value;
}
