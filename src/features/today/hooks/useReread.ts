import { useEffect, useState } from 'react';
import type { Day } from '@/domain/time/days';
import { useCore } from '@/hooks/useCore';
import { core } from '@/services/core/live';
import type { Core, News } from '@/services/core/types';

/**
 * Reads once a day, and again only after news that outdates it. `useStored` would read after every tick, which Today
 * cannot afford. Null until it is read, and after a failure.
 */
export function useReread<T>(
  read: (core: Core, today: Day) => Promise<T>,
  outdates: (news: News, today: Day) => boolean,
): T | null {
  const today = useCore((state) => state.today);
  const [held, hold] = useState<{ today: Day; value: T } | null>(null);
  useEffect(() => {
    const reread = (): void =>
      void read(core, today).then(
        (value) => hold({ today, value }),
        () => hold(null),
      );
    reread();
    return core.listen((news) =>
      (news.type === 'wake' && news.reason !== 'launch') || outdates(news, today) ? reread() : undefined,
    );
  }, [read, outdates, today]);
  return held?.today === today ? held.value : null;
}
