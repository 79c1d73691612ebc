import { useState } from 'react';
import { LIMITS } from '@/domain/records/limits';
import { attempt } from '@/hooks/useAttempt';
import { useKeptDraft } from '@/hooks/useKeptDraft';
import { tellAssistant, type Said } from '@/services/assistant/conversation';
import { core } from '@/services/core/live';

export interface Conversation {
  turns: Said[];
  draft: string;
  tooLong: boolean;
  setDraft(text: string): void;
  /** Sends the draft, or else the given example. */
  send(example?: string): void;
}

const MOST_TURNS = 20;

/** It lasts only while the screen is open. */
export function useConversation(): Conversation {
  const [turns, setTurns] = useState<Said[]>([]);
  const [draft, setDraft] = useKeptDraft('assistant', '');
  const tooLong = draft.length > LIMITS.capturedTextLength;

  async function send(example?: string): Promise<void> {
    const text = example ?? draft.trim();
    if (!text || (!example && tooLong)) return;
    if (!example) setDraft('');
    const worked = await attempt(async () => {
      const said = await tellAssistant(core, text);
      setTurns((all) => [...all, said].slice(-MOST_TURNS));
    });
    if (!worked && !example) setDraft((since) => `${text} ${since}`.trim());
  }

  return { turns, draft, tooLong, setDraft, send: (example) => void send(example) };
}
