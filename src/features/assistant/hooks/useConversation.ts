import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useWords } from '@/components/core/Appearance';
import { LIMITS } from '@/domain/records/limits';
import { editsOf } from '@/domain/records/kinds';
import { attempt } from '@/hooks/useAttempt';
import { understand, type Meaning } from '@/services/assistant/understand';
import { core } from '@/services/core/live';
import type { News } from '@/services/core/types';

export interface Turn {
  id: string;
  text: string;
  meaning: Meaning;
  added: boolean;
}

export interface Conversation {
  turns: Turn[];
  draft: string;
  tooLong: boolean;
  setDraft(text: string): void;
  /** Sends the draft, or else the given example. */
  send(example?: string): void;
  /** Opens Capture, where the user confirms the promise. */
  review(turn: Turn): void;
}

const MOST_TURNS = 20;

const addsFromAssistant = (news: News): boolean =>
  news.type === 'records' &&
  editsOf('item', news.edits).some(({ before, after }) => before === null && after?.source === 'assistant');

/** It lasts only while the screen is open, and is stored nowhere. */
export function useConversation(): Conversation {
  const { t } = useWords();
  const navigation = useNavigation();
  const [turns, setTurns] = useState<Turn[]>([]);
  const [draft, setDraft] = useState('');
  const [reviewedId, setReviewedId] = useState<string | null>(null);
  const tooLong = draft.length > LIMITS.capturedTextLength;

  useEffect(
    () =>
      core.listen((news) => {
        if (!addsFromAssistant(news)) return;
        setTurns((all) => all.map((turn) => (turn.id === reviewedId ? { ...turn, added: true } : turn)));
      }),
    [reviewedId],
  );

  async function send(example?: string): Promise<void> {
    const text = example ?? draft.trim();
    if (!text || (!example && tooLong)) return;
    if (!example) setDraft('');
    const worked = await attempt(async () => {
      const turn = { id: core.newId(), text, meaning: await understand(core, text), added: false };
      setTurns((all) => [...all, turn].slice(-MOST_TURNS));
    }, t('common.readFailed'));
    if (!worked && !example) setDraft(text);
  }

  return {
    turns,
    draft,
    tooLong,
    setDraft,
    send: (example) => void send(example),
    review({ id, text }) {
      setReviewedId(id);
      navigation.navigate('Capture', { text, source: 'assistant' });
    },
  };
}
