import type { Span, Token } from '../grammar/tokens';
import { readText } from '../longText';
import type { Situation } from '../types';
import { knownArabicVerb } from '../words/arabicVerbs';
import { isYouVerb } from './opening';
import { isMe } from './vocabulary';

const overwritten = (text: string, start: number, end: number, words = ''): string =>
  text.slice(0, start) + words.padStart(Math.min(end, text.length) - start) + text.slice(end);

/** The grammar would take ترسل for "she sends". Whoever is asked will say سأرسل, which also titles it well. */
function asPromised(core: string, verb: Token): string {
  const feminine = { ...verb, key: verb.key.replace(/(...)(ين|ي)$/, '$1'), memo: [] };
  const reading = isYouVerb(verb) && (knownArabicVerb(verb) ?? knownArabicVerb({ ...feminine, forms: [feminine.key] }));
  if (!reading || reading.object || !reading.noun || core.slice(0, verb.start).trim()) return core;
  const last = isMe(verb.next) ? verb.next : verb;
  const [end, words] = [last.start + last.raw.length, `سأ${reading.stem}`];
  return words.length <= end ? overwritten(core, 0, end, words) : core;
}

/** The text with spaces in place of its greeting and its words of asking, so that offsets still hold. */
export function coreOf(text: string, first: Token, asking: Span | null, situation: Situation): string {
  const core = overwritten(text, 0, first.start);
  if (!asking) return core;
  // What stands before the asking is a name or an excuse. Only its date and its urgency count.
  const { scheduleMarks, urgencyMarks } = readText(core.slice(0, asking.first.start), situation);
  const kept = [...scheduleMarks, ...urgencyMarks].reduce(
    (words, { start, end }) => overwritten(words, start, end, core.slice(start, end)),
    overwritten(core, 0, asking.next.start),
  );
  return asPromised(kept, asking.next);
}
