import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { freeTime } from '@/domain/nudges/gaps';
import type { Day } from '@/domain/time/days';
import { briefingFor, type Briefing, type Ending } from '@/domain/today/briefing';
import { visitOn } from '@/domain/today/visits';
import { useCore } from '@/hooks/useCore';
import { core } from '@/services/core/live';
import { plan } from '@/services/nudges/live';

/** Notes the first visit of each day. A wake in the background is none. */
function useAwaySince(): Day | null {
  const now = useCore((state) => state.now);
  const today = useCore((state) => state.today);
  const last = useCore(({ device }) => device.lastVisit);
  const visit = visitOn(today, last);
  useEffect(() => {
    if (visit !== last && AppState.currentState === 'active') core.setDevice({ lastVisit: visit }).catch(console.warn);
  }, [visit, last, now]);
  return visit.awaySince;
}

export function useBriefing(ending: Ending | null): Briefing {
  const open = useCore((state) => state.open);
  const week = useCore((state) => state.settings);
  const now = useCore((state) => state.now);
  const today = useCore((state) => state.today);
  const followUps = useCore((state) => state.followUps);
  const busy = useStore(plan, (state) => state.busy);
  const awaySince = useAwaySince();
  const free = busy ? freeTime(busy, today, week) : undefined;
  return briefingFor({ open, week, now, free, followUps, awaySince, ending });
}
