import { useState } from 'react';
import type { Day } from '@/domain/time/days';
import { reviewWeeks, weekToOpenOn, type WeekReview } from '@/domain/history/review';
import { useCore } from '@/hooks/useCore';
import { useStored } from '@/hooks/useStored';
import { core } from '@/services/core/live';
import { readClosedCounts, readWeekReview } from '@/services/history/pastDays';

export interface ReviewModel {
  /** The first day of each week, and how many items it closed. */
  weeks: Day[];
  counts: number[] | undefined;
  /** The place in `weeks` of the one under review. */
  chosen: number;
  firstDay: Day;
  review: WeekReview | undefined;
  failed: boolean;
  choose(index: number): void;
  retry(): void;
}

export function useReview(): ReviewModel {
  const today = useCore((state) => state.today);
  const settings = useCore((state) => state.settings);
  const [chosen, choose] = useState(() => weekToOpenOn(today, settings));
  const weeks = reviewWeeks(today, settings);
  const firstDay = weeks[chosen] ?? today;
  const counts = useStored(['closed-counts', weeks], () => readClosedCounts(core, weeks));
  const review = useStored(['week-review', firstDay], () => readWeekReview(core, firstDay));
  return {
    weeks,
    counts: counts.data,
    chosen,
    firstDay,
    review: review.data,
    failed: counts.isError || review.isError,
    choose,
    retry: () => void Promise.all([counts.refetch(), review.refetch()]),
  };
}
