import { useState } from 'react';
import { useAttempt } from '@/hooks/useAttempt';
import { purchases } from '@/services/pro/live';
import type { StoreOutcome } from '@/services/pro/purchases';

type Call = 'buy' | 'restore';

export interface StoreCall {
  running: Call | null;
  outcome: StoreOutcome | null;
  call(call: Call): void;
  repeat(): void;
}

/** Buys or restores, one call at a time, and keeps what came of it. */
export function useStoreCall(onUnlocked?: () => void): StoreCall {
  const { busy, run } = useAttempt();
  const [last, setLast] = useState<Call>('restore');
  const [outcome, setOutcome] = useState<StoreOutcome | null>(null);

  const call = (wanted: Call): void =>
    void run(async () => {
      setLast(wanted);
      setOutcome(null);
      const result = await purchases[wanted]();
      setOutcome(result);
      if (result === 'purchased' || result === 'restored') onUnlocked?.();
    });

  return { running: busy ? last : null, outcome, call, repeat: () => call(last) };
}
