import type { Instant } from '../time/days';
import { deadlineOf } from '../time/due';
import type { Item } from '../records/types';

export const timingOf = ({ dueAt }: Pick<Item, 'dueAt'>, now: Instant): 'undated' | 'ahead' | 'late' =>
  dueAt === null ? 'undated' : deadlineOf(dueAt) < now ? 'late' : 'ahead';
