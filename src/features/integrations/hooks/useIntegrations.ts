import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePro } from '@/features/pro';
import { useAttempt } from '@/hooks/useAttempt';
import { refreshStored, useStored } from '@/hooks/useStored';
import type { Integrations } from '@/services/integrations/integrations';
import { integrationsRevision, loadIntegrations, runIntegrationsSoon } from '@/services/integrations/live';

type Work<T> = (integrations: Integrations) => Promise<T>;

const KEY = 'integrations';
const refresh = (): Promise<void> => refreshStored([KEY]);

/** Reads again whenever the queue or the bot moves. */
export function useIntegrationReport<T>(name: string, read: Work<T>): UseQueryResult<T> {
  useEffect(() => {
    void refresh();
    return integrationsRevision.subscribe(() => void refresh());
  }, []);
  return useStored([KEY, name], () => loadIntegrations().then(read));
}

interface Changes {
  busy: boolean;
  /** Needs Pro. */
  edit(work: Work<unknown>): void;
  /** Taking something away never does. */
  clear(work: Work<unknown>): void;
}

export function useIntegrationChanges(): Changes {
  const { requirePro } = usePro();
  const { busy, run } = useAttempt();
  const change = (work: Work<unknown>): void =>
    void run(async () => {
      await work(await loadIntegrations());
      runIntegrationsSoon();
      await refresh();
    });
  return { busy, edit: (work) => void (requirePro() && change(work)), clear: change };
}
