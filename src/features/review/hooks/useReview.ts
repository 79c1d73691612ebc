import { useState } from 'react';
import type { Day } from '@/domain/time/days';
import { REVIEW_WEEKS, reviewWeeks, type WeekReview } from '@/domain/history/review';
import { longestWaits, type Wait } from '@/domain/today/waits';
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
  waits: Wait[];
  failed: boolean;
  choose(index: number): void;
  retry(): void;
}

export function useReview(): ReviewModel {
  const today = useCore((state) => state.today);
  const open = useCore((state) => state.open);
  const settings = useCore((state) => state.settings);
  const [chosen, choose] = useState(REVIEW_WEEKS - 1);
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
    waits: longestWaits(open, today),
    failed: counts.isError || review.isError,
    choose,
    retry: () => void Promise.all([counts.refetch(), review.refetch()]),
  };
}
