import { useEffect } from 'react';
import type { Direction, Language } from '@/domain/records/types';
import { attempt } from '@/hooks/useAttempt';
import { core } from '@/services/core/live';
import { openLink } from '@/services/links';
import { finishWelcome, switchWelcomeLanguage, type WelcomeDraft } from '@/services/capture/welcome';
import { useCaptureForm, type CaptureForm } from './useCaptureForm';

export interface WelcomeModel {
  form: CaptureForm;
  isBlank: boolean;
  switchLanguage(language: Language): void;
  skip(): void;
}

async function openLedger(direction: Direction): Promise<void> {
  if (await attempt(() => finishWelcome(core))) openLink(`ledger?direction=${direction}`);
}

export function useWelcome(kept: WelcomeDraft | null): WelcomeModel {
  const form = useCaptureForm(kept ?? {});
  const { text, edits, saved } = form;
  const { direction } = form.fields.draft;

  useEffect(() => {
    if (saved) void openLedger(direction);
  }, [saved, direction]);

  return {
    form,
    isBlank: !text.trim() && !Object.keys(edits).length,
    switchLanguage: (language) => void attempt(() => switchWelcomeLanguage(core, language, { text, edits })),
    skip: () => void openLedger('i_owe'),
  };
}
