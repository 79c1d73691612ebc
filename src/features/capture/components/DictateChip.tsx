import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useWords } from '@/components/core/Appearance';
import { Chip } from '@/components/core/Chip';
import { showNotice } from '@/components/feedback/notices';
import { ConfirmSheet } from '@/components/layout/Sheet';
import { speech } from '@/platform/speech/adapter';
import type { DictationRequest } from '@/services/capture/dictation';
import { dictation } from '@/services/capture/live';

/** Listens in the app's language. `onText` gets all that was heard so far, and what it got the time before. */
export function DictateChip({ onText }: { onText: (heard: string, before: string) => void }): ReactElement {
  const { t, language } = useWords();
  const step = useStore(dictation.step);
  const request: DictationRequest = {
    language,
    onText,
    onFailure: (failure) =>
      showNotice({ message: t(`incomingText.failure.${failure}`), failure: failure !== 'silence' }),
  };

  useEffect(() => dictation.cancel, []);

  return (
    <>
      {step === 'listening' ? (
        <Chip label={t('incomingText.stop')} glyph={Square} hue="late" onPress={dictation.stop} />
      ) : (
        <Chip
          label={t('incomingText.dictate')}
          glyph={Mic}
          hue="accent"
          onPress={() => void dictation.start(request)}
        />
      )}
      {step === 'asking' && (
        <ConfirmSheet
          title={t('incomingText.consent.title')}
          message={t(`incomingText.consent.${speech.system}`)}
          confirmLabel={t('incomingText.consent.allow')}
          hue="accent"
          onConfirm={() => void dictation.allow(request)}
          onClose={dictation.cancel}
        />
      )}
    </>
  );
}
