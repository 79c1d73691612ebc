import { dayOf } from '../time/days';
import { tokenise } from './grammar/tokens';
import type { CaptureContext } from './types';
import { findWhenPhrases } from './when/phrases';
import { resolveWhen, type DueMoment } from './when/resolve';

const LONGEST_DUE = 100;

/**
 * Reads a text that is nothing but a day, a time or both: "noon", "3:30", "next Thursday", بكرة العصر. Its `day` is
 * null when only a time was typed. Null when any of it is not understood.
 */
export function readTypedDue(text: string, context: Omit<CaptureContext, 'people'>): DueMoment | null {
  if (text.length > LONGEST_DUE) return null;
  const situation = { ...context, people: new Map(), today: dayOf(context.now) };
  // After "at", a bare number is an hour.
  for (const typed of [text, `at ${text}`]) {
    const whole = tokenise(typed);
    const [phrase] = findWhenPhrases(whole, situation);
    if (phrase?.first !== whole.first || phrase.next !== whole.next) continue;
    const { date } = phrase.value;
    // The day is chosen elsewhere, so the hour does not depend on how late it is now.
    const due = resolveWhen(phrase.value, !date, situation);
    return date ? due : { ...due, day: null };
  }
  return null;
}
