import { useState } from 'react';
import { useWords } from '@/components/core/Appearance';
import type { Prompt } from '@/domain/ai/prompts';
import { usePro } from '@/features/pro';
import { useAttempt } from '@/hooks/useAttempt';
import type { AiFailure } from '@/services/ai/cloudAi';
import { cloudAi } from '@/services/ai/live';
import { lock } from '@/services/pro/live';

export interface AiRequest {
  busy: boolean;
  failure: AiFailure | null;
  /** What waits for the user's consent. */
  proposal: { prompt: Prompt; host: string } | null;
  send(prompt: Prompt, agreedHost?: string): void;
  decline(): void;
}

/** Takes a prompt past Pro, the lock and consent, to its answer. */
export function useAiRequest(onAnswer: (text: string, prompt: Prompt) => void): AiRequest {
  const { t } = useWords();
  const { requirePro } = usePro();
  const { busy, run } = useAttempt();
  const [failure, setFailure] = useState<AiFailure | null>(null);
  const [proposal, setProposal] = useState<AiRequest['proposal']>(null);

  const send: AiRequest['send'] = (prompt, agreedHost) =>
    void run(async () => {
      setFailure(null);
      setProposal(null);
      if (!requirePro() || !(await lock.open())) return;
      const answer = await cloudAi.ask(prompt, agreedHost);
      if ('consentFor' in answer) setProposal({ prompt, host: answer.consentFor });
      else if ('failure' in answer) setFailure(answer.failure);
      else onAnswer(answer.text, prompt);
    }, t('common.readFailed'));

  return { busy, failure, proposal, send, decline: () => setProposal(null) };
}
