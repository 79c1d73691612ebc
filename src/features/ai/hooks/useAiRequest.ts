import { useState } from 'react';
import { useStore } from 'zustand';
import { useWords } from '@/components/core/Appearance';
import type { Prompt } from '@/domain/ai/prompts';
import { asOwner, usePro } from '@/features/pro';
import { useAttempt } from '@/hooks/useAttempt';
import type { AiFailure } from '@/services/ai/cloudAi';
import { cloudAi } from '@/services/ai/live';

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
  const edition = useStore(cloudAi.edition);
  const [failed, setFailed] = useState<{ failure: AiFailure; edition: number } | null>(null);
  const [proposal, setProposal] = useState<AiRequest['proposal']>(null);

  async function ask(prompt: Prompt, agreedHost?: string): Promise<void> {
    const answer = await cloudAi.ask(prompt, agreedHost);
    if ('consentFor' in answer) setProposal({ prompt, host: answer.consentFor });
    else if ('failure' in answer) setFailed({ ...answer, edition });
    else onAnswer(answer.text, prompt);
  }

  const send: AiRequest['send'] = (prompt, agreedHost) =>
    void run(async () => {
      setFailed(null);
      setProposal(null);
      if (requirePro()) await asOwner(() => ask(prompt, agreedHost));
    }, t('common.readFailed'));

  const failure = failed?.edition === edition ? failed.failure : null;
  return { busy, failure, proposal, send, decline: () => setProposal(null) };
}
