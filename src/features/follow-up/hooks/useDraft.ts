import { useState } from 'react';
import { useWords } from '@/components/core/Appearance';
import type { Message } from '@/domain/followUp/messageLinks';
import type { DraftTone, Item, Language } from '@/domain/records/types';
import { useCore } from '@/hooks/useCore';
import { draftMessage } from '@/i18n/wording/followUp';
import { wordsFor } from '@/i18n/words';

export interface Draft {
  tone: DraftTone;
  language: Language;
  message: Message;
  edited: boolean;
  /** Some edit has not left the app, so closing would lose it. */
  unsent: boolean;
  setTone(tone: DraftTone): void;
  setLanguage(language: Language): void;
  /** Null goes back to the template. */
  edit(body: string | null): void;
  markSent(): void;
}

/** Each tone and language keeps its own edit, so that trying another loses nothing. */
export function useDraft(item: Item, name: string | undefined): Draft {
  const { arabicDigits } = useWords();
  const now = useCore((state) => state.now);
  const [tone, setTone] = useState<DraftTone>('friendly');
  const [language, setLanguage] = useState(item.language);
  const [edits, setEdits] = useState<Record<string, string | null>>({});
  const [sent, setSent] = useState(false);

  const version = `${tone} ${language}`;
  const template = draftMessage(wordsFor(language, arabicDigits), { item, name, tone, now });
  const body = edits[version] ?? template.body;
  return {
    tone,
    language,
    message: { ...template, body },
    edited: body !== template.body,
    unsent: !sent && Object.values(edits).some(Boolean),
    setTone,
    setLanguage,
    edit(text) {
      setEdits((current) => ({ ...current, [version]: text }));
      setSent(false);
    },
    markSent: () => setSent(true),
  };
}
