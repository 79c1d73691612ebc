import type { UseQueryResult } from '@tanstack/react-query';
import { usePro } from '@/features/pro';
import { useAttempt } from '@/hooks/useAttempt';
import { useStored } from '@/hooks/useStored';
import type { Integrations } from '@/services/integrations/integrations';
import { liveIntegrations, runIntegrationsSoon } from '@/services/integrations/live';

type Work<T> = (integrations: Integrations) => Promise<T>;

export const useIntegrationReport = <T>(name: string, read: Work<T>): UseQueryResult<T> =>
  useStored(['integrations', name], () => read(liveIntegrations()));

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
      await work(liveIntegrations());
      runIntegrationsSoon();
    });
  return { busy, edit: (work) => void (requirePro() && change(work)), clear: change };
}
