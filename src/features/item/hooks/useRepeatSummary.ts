import { useWords } from '@/components/core/Appearance';
import type { Item } from '@/domain/records/types';
import { turnOfDraft, type Timing } from '@/domain/repeats/editing';
import { followingDays } from '@/domain/repeats/series';
import { useCore } from '@/hooks/useCore';
import { followingDaysText, repeatText } from '@/i18n/wording/repeats';

const DAYS_SHOWN = 3;

/** The rule in words, and its next days as they would be once saved. Null for a promise that does not repeat. */
export function useRepeatSummary(timing: Timing, stored?: Item): { rule: string; days: string } | null {
  const words = useWords();
  const today = useCore((state) => state.today);
  const week = useCore((state) => state.settings);
  const turn = turnOfDraft(timing, stored, today, week);
  return (
    turn && {
      rule: repeatText(words, turn.repeat, today),
      days: followingDaysText(words, followingDays(turn, DAYS_SHOWN, today, week), today),
    }
  );
}
