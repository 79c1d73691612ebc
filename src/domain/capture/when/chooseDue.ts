import { phraseBefore } from '../grammar/phrases';
import { best } from '../grammar/terms';
import type { Span } from '../grammar/tokens';
import { clock } from '../vocabulary';
import { looksBack, roleOf, ROLES, type Sentence } from './dateRoles';
import type { WhenPhrase } from './phrases';
import type { When } from './reading';
import { resolveWhen, type DueMoment } from './resolve';

interface ChosenDue {
  when: When;
  moment: DueMoment;
  /** The words that gave it. */
  phrases: Span[];
  /** The words that leave the title. */
  dropped: Span[];
}

/** Picks the due date among a sentence's dates and times, and joins a day and a time that stand apart. */
export function chooseDue(phrases: WhenPhrase[], sentence: Sentence): ChosenDue {
  const roled = phrases.map((phrase) => ({ phrase, role: roleOf(phrase, sentence) }));
  const dated = best(roled, ({ phrase, role }) => (phrase.value.date ? ROLES[role] : 0));
  const isTimed = Boolean(dated?.phrase.value.clock);
  const timed = best(roled, ({ phrase, role }) => {
    const isElsewhere = dated !== undefined && ROLES[role] <= ROLES.aside && ROLES[dated.role] > ROLES.aside;
    return phrase.value.date || isTimed || isElsewhere ? 0 : ROLES[role];
  });
  const outranksDay = timed && dated && dated.role === 'landmark';
  const chosen = [outranksDay ? undefined : dated, timed].flatMap((item) => item ?? []);
  const when = { ...chosen[1]?.phrase.value, ...chosen[0]?.phrase.value };
  const dropped = roled.flatMap((item) => {
    const { phrase, role } = item;
    if (role === 'ruledOut' || role === 'corrected') {
      return { first: phraseBefore(clock[role], phrase.first) ?? phrase.first, next: phrase.next };
    }
    const isReplaced = dated?.role === 'corrected' && ROLES[role] >= ROLES.past;
    return role === 'made' || isReplaced || (chosen.includes(item) && role !== 'landmark') ? phrase : [];
  });
  const used = chosen.map(({ phrase }) => phrase);
  return { when, moment: resolveWhen(when, used.some(looksBack), sentence.situation), phrases: used, dropped };
}
