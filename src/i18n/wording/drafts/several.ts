import { timingOf } from '@/domain/followUp/timing';
import { chasedDays, earlierDays, type Chronicle } from '@/domain/followUp/chronicle';
import type { Direction } from '@/domain/records/types';
import type { Instant } from '@/domain/time/days';
import { spokenDue, spokenPromise, type Voice } from './phrases';

/** "• Send the contract (was due yesterday; first due on Sunday 3 January)". */
function lineFor(voice: Voice, chronicle: Chronicle, now: Instant): string {
  const { t, rightToLeft } = voice.words;
  const { item } = chronicle;
  const facts = [
    [timingOf(item, now) === 'late' ? 'was' : 'is', item.dueAt],
    ['first', earlierDays(chronicle)[0]],
    ['chased', chasedDays(chronicle, now).at(-1)],
  ] as const;
  const remarks = facts.flatMap(([fact, due]) =>
    due ? t(`drafts.line.${fact}`, { date: spokenDue(voice, due, 'on') }) : [],
  );
  const { line } = spokenPromise(voice, item);
  return remarks.length ? `• ${line} (${remarks.join(rightToLeft ? '؛ ' : '; ')})` : `• ${line}`;
}

/** What a draft says about several open promises: theirs first, and then the user's own. */
export function aboutSeveral(voice: Voice, chronicles: readonly Chronicle[], now: Instant): string {
  const {
    words: { t },
    tone,
  } = voice;
  const linesIn = (ledger: Direction): string =>
    chronicles
      .filter(({ item }) => item.direction === ledger)
      .map((chronicle) => lineFor(voice, chronicle, now))
      .join('\n');
  const [theirs, mine] = [linesIn('owed_to_me'), linesIn('i_owe')];
  return [
    theirs && `${t(`drafts.${tone}.owed_to_me.several`)}\n${theirs}`,
    mine && `${t(theirs ? `drafts.${tone}.also` : `drafts.${tone}.i_owe.several`)}\n${mine}`,
    t(`drafts.${tone}.${theirs ? 'severalAsk' : 'severalPromise'}`),
  ]
    .filter(Boolean)
    .join('\n\n');
}
