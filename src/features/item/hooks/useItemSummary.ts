import { useShallow } from 'zustand/react/shallow';
import { useWords } from '@/components/core/Appearance';
import { dayOf, type Day } from '@/domain/time/days';
import { isLate, isPastItsTime } from '@/domain/ledger/sections';
import type { FollowUp, Item } from '@/domain/records/types';
import { wasSkipped } from '@/domain/repeats/standing';
import { isUrgent } from '@/domain/today/priority';
import { useCore } from '@/hooks/useCore';
import { chasedText } from '@/i18n/wording/chased';
import { dayInSentence } from '@/i18n/wording/dates';
import { movedText, partyText, rowDueText } from '@/i18n/wording/item';
import { turnText } from '@/i18n/wording/repeats';
import type { Words } from '@/i18n/words';
import { DIRECTION_HUE, type Tone } from '@/theme/colors';

export interface Phrase {
  text: string;
  tone: Tone;
  strong?: boolean;
  /** Shown before it, and not spoken. */
  mark?: string;
}

interface Standing {
  today: Day;
  name: string | undefined;
  /** The latest, while it is open. */
  followUp: FollowUp | undefined;
  overdue: boolean;
}

/** All that a row needs of the state, in one subscription. */
export const useStanding = (item: Item): Standing =>
  useCore(
    useShallow(({ today, now, people, followUps }) => ({
      today,
      name: people.get(item.personId ?? '')?.name,
      followUp: item.status === 'open' ? followUps.get(item.id) : undefined,
      overdue: isPastItsTime(item, now),
    })),
  );

export const useItemSummary = (item: Item, remark?: string): Phrase[] =>
  summaryOf(useWords(), item, useStanding(item), remark);

/** The second line of a row: who, when, and what else matters. A `remark` takes the place of all but who. */
export function summaryOf(
  words: Words,
  item: Item,
  { today, name, followUp, overdue }: Standing,
  remark?: string,
): Phrase[] {
  const isOpen = item.status === 'open';

  const when = (): Phrase => {
    if (item.status === 'cancelled')
      return { text: words.t(wasSkipped(item) ? 'repeat.skipped' : 'item.cancelled'), tone: 'muted' };
    if (item.completedAt !== null) {
      return {
        text: words.t('item.doneOn', { day: dayInSentence(words, dayOf(item.completedAt), today) }),
        tone: 'muted',
      };
    }
    const text = rowDueText(words, item.dueAt, today);
    if (isLate(item, today)) return { text, tone: 'late' };
    return overdue ? { text: words.t('item.pastItsTime', { time: text }), tone: 'warning' } : { text, tone: 'muted' };
  };

  const party: Phrase = { text: partyText(words, item.direction, name), tone: DIRECTION_HUE[item.direction] };
  if (remark) return [party, { text: remark, tone: 'muted' }];
  const phrases: Phrase[] = [
    party,
    when(),
    { text: item.turn ? turnText(words, item.turn) : '', tone: 'muted', mark: '↻ ' },
    { text: followUp ? chasedText(words, item.direction, followUp, today) : '', tone: 'muted' },
    { text: item.postponeCount ? movedText(words, item.postponeCount) : '', tone: 'muted' },
    { text: isOpen && isUrgent(item) ? words.t('item.urgent') : '', tone: 'late', strong: true },
  ];
  return phrases.filter(({ text }) => text);
}
