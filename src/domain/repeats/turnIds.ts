import { isRealDay, type Day } from '../time/days';
import type { Turn } from './types';

/** Two devices that close one turn give the next the same id. A first turn keeps the id that it was saved with. */
export const turnId = ({ seriesId, day, edition }: Turn): string =>
  `${seriesId}-on-${day}${edition ? `-${edition}` : ''}`;

/** The way back from `turnId`. Null for any other id. */
export function readTurnId(id: string): { seriesId: string; day: Day } | null {
  const [, seriesId, day] = /^(.+)-on-(\d{4}-\d\d-\d\d)(?:-\d+)?$/.exec(id) ?? [];
  return seriesId && day && isRealDay(day) ? { seriesId, day } : null;
}
