import { useWords } from '@/components/core/Appearance';
import { dayOf } from '@/domain/time/days';
import { isLate, isPastItsTime } from '@/domain/ledger/sections';
import type { Item } from '@/domain/records/types';
import { useCore } from '@/hooks/useCore';
import { dayInSentence } from '@/i18n/wording/dates';
import { movedText, partyText, rowDueText } from '@/i18n/wording/item';
import { DIRECTION_HUE, type Tone } from '@/theme/colors';

export interface Phrase {
  text: string;
  tone: Tone;
}

/** The second line of a row: who, when, and how often it moved. */
export function useItemSummary(item: Item): Phrase[] {
  const words = useWords();
  const today = useCore((state) => state.today);
  const name = useCore(({ people }) => people.get(item.personId ?? '')?.name);
  const overdue = useCore(({ now }) => isPastItsTime(item, now));

  const when = (): Phrase => {
    if (item.status === 'cancelled') return { text: words.t('item.cancelled'), tone: 'muted' };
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

  const phrases: Phrase[] = [
    { text: partyText(words, item.direction, name), tone: DIRECTION_HUE[item.direction] },
    when(),
    { text: item.postponeCount ? movedText(words, item.postponeCount) : '', tone: 'muted' },
  ];
  return phrases.filter(({ text }) => text);
}
