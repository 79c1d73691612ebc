import type { Change } from '@/domain/history/trail';
import { changesRecords } from '@/services/core/news';
import type { News } from '@/services/core/types';
import { readChangesSince } from '@/services/history/pastDays';
import { useReread } from './useReread';

const changesDates = (news: News): boolean => changesRecords(news, 'postponement', 'pastState');

/** The dates that promises were moved from today. Null until they are read. */
export const useTodaysChanges = (): Change[] | null => useReread(readChangesSince, changesDates);
