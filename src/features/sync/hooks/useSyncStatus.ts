import { useEffect } from 'react';
import { useStore } from 'zustand';
import { attempt } from '@/hooks/useAttempt';
import { liveSyncer } from '@/services/sync/live';
import type { SyncStatus } from '@/services/sync/status';

export function useSyncStatus<T>(select: (status: SyncStatus) => T): T {
  useEffect(() => void attempt(liveSyncer().load), []);
  return useStore(liveSyncer().status, select);
}
