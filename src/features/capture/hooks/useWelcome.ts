import { useEffect } from 'react';
import { showNotice } from '@/components/feedback/notices';
import type { Direction, Language } from '@/domain/records/types';
import { attempt } from '@/hooks/useAttempt';
import { core } from '@/services/core/live';
import { wordsIn } from '@/services/core/words';
import { openLink } from '@/services/links';
import { changeSettings } from '@/services/settings';
import { savedNotice } from '../savedNotice';
import { useCaptureForm, type CaptureForm, type Saved } from './useCaptureForm';

export interface WelcomeModel {
  form: CaptureForm;
  isBlank: boolean;
  switchLanguage(language: Language): void;
  skip(): void;
}

async function openLedger(direction: Direction): Promise<void> {
  if (await attempt(() => core.setDevice({ welcomed: true }))) openLink(`ledger?direction=${direction}`);
}

async function showSaved(saved: Saved): Promise<void> {
  await openLedger(saved.rows[0]?.draft.direction ?? 'i_owe');
  const state = core.state.getState();
  if (saved.rows.length > 1) showNotice(savedNotice(wordsIn(state), saved, state.today));
}

export function useWelcome(): WelcomeModel {
  const form = useCaptureForm({ path: 'welcome' });
  const { saved } = form;

  useEffect(() => {
    if (saved) void showSaved(saved);
  }, [saved]);

  return {
    form,
    isBlank: !form.text.trim() && !form.unsaved && !saved,
    switchLanguage: (uiLanguage) => void attempt(() => changeSettings(core, { uiLanguage })),
    skip() {
      form.forget();
      void openLedger('i_owe');
    },
  };
}
