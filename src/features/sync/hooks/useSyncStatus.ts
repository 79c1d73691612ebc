import { useEffect } from 'react';
import { useStore } from 'zustand';
import { attempt } from '@/hooks/useAttempt';
import { liveSyncer } from '@/services/sync/live';
import type { SyncStatus } from '@/services/sync/syncer';

export function useSyncStatus(): SyncStatus {
  useEffect(() => void attempt(liveSyncer().load), []);
  return useStore(liveSyncer().status);
}
