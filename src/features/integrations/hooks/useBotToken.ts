import { useState } from 'react';
import type { BotFault } from '@/services/integrations/bot';
import { useIntegrationChanges } from './useIntegrations';

export interface BotToken {
  token: string;
  fault: BotFault | null;
  busy: boolean;
  type(token: string): void;
  connect(): void;
}

export function useBotToken(): BotToken {
  const { busy, edit } = useIntegrationChanges();
  const [token, setToken] = useState('');
  const [fault, setFault] = useState<BotFault | null>(null);
  return {
    token,
    fault,
    busy,
    type(typed) {
      setToken(typed);
      setFault(null);
    },
    connect: () =>
      edit(async ({ bot }) => {
        const found = await bot.connect(token);
        setFault(found);
        if (!found) setToken('');
      }),
  };
}
