import { timingOf } from '@/domain/followUp/timing';
import { chasedDays, earlierDays, type Chronicle } from '@/domain/followUp/chronicle';
import type { Instant } from '@/domain/time/days';
import { spokenDue, type Spoken, type Voice } from './phrases';

/** More dates than this read as a complaint, not as a reminder. */
const MOST_DATES = 3;

function datesSentence(voice: Voice, chronicle: Chronicle, now: Instant): string {
  const { words, tone } = voice;
  const { dueAt } = chronicle.item;
  if (!dueAt) return '';
  const lead = tone === 'friendly' ? 'bare' : 'on';
  const tense = timingOf(chronicle.item, now) === 'late' ? 'was' : 'is';
  const date = spokenDue(voice, dueAt, lead);
  // "First yesterday, then tomorrow" would be a riddle, so dates that no longer hold are spelled out.
  const [first, ...others] = earlierDays(chronicle).map((day) => spokenDue({ ...voice, tone: 'formal' }, day, lead));
  if (!first) return words.t(`drafts.${tone}.${tense}`, { date });
  const earlier = others
    .slice(1 - MOST_DATES)
    .reduce((first, last) => words.t('drafts.andThen', { first, last }), first);
  return words.t(`drafts.${tone}.${tense}Moved`, { earlier, date });
}

function chasesSentence(voice: Voice, chronicle: Chronicle, now: Instant): string {
  const days = chasedDays(chronicle, now)
    .slice(-MOST_DATES)
    .map((day) => spokenDue(voice, day, 'on'));
  const { words, tone } = voice;
  return days.length ? words.t(`drafts.${tone}.${chronicle.item.direction}.chased`, { days: words.list(days) }) : '';
}

export const saysThanks = ({ item }: Chronicle, { purpose }: Spoken): boolean =>
  purpose === 'thanks' || (item.status === 'done' && (item.direction === 'owed_to_me' || purpose === 'asks'));

/** What a draft says about one promise. */
export function aboutOne(voice: Voice, chronicle: Chronicle, spoken: Spoken, now: Instant): string {
  const {
    words: { t },
    tone,
  } = voice;
  const { status, direction } = chronicle.item;
  const { form, what, noun, purpose, contact } = spoken;
  const ledger = purpose ? 'owed_to_me' : direction;
  if (saysThanks(chronicle, spoken)) return t(`drafts.${tone}.owed_to_me.done`, { what: noun });
  if (status === 'done' && contact) return t(`drafts.${tone}.i_owe.spoke`);
  if (status !== 'open') return t(`drafts.${tone}.${ledger}.${status}`, { what: noun });

  // The date of "Ask Sam for the ladder" is the user's own, and Sam never heard it.
  const isOwnDate = ledger !== direction;
  const timing = isOwnDate ? 'undated' : timingOf(chronicle.item, now);
  const hasSlipped = timing === 'ahead' && earlierDays(chronicle).length > 0;
  const isReminder = ledger === 'owed_to_me' && timing === 'ahead' && !(hasSlipped && tone === 'firm');
  return [
    t(isReminder ? `drafts.reminder.${tone}.${form}` : `drafts.${tone}.${ledger}.${form}`, { what }),
    !isOwnDate && datesSentence(voice, chronicle, now),
    chasesSentence(voice, chronicle, now),
    t(`drafts.${tone}.${ledger}.${hasSlipped ? 'slipped' : timing}`),
  ]
    .filter(Boolean)
    .join(' ');
}
