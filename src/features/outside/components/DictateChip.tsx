import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useWords } from '@/components/Appearance';
import { Chip } from '@/components/Chip';
import { showNotice } from '@/components/notices';
import { ConfirmSheet } from '@/components/Sheet';
import { speech } from '@/platform/speech/adapter';
import type { DictationRequest } from '@/services/outside/dictation';
import { dictation } from '@/services/outside/live';

/** Listens in the app's language. `onText` gets all that was heard so far, each time it changes. */
export function DictateChip({ onText }: { onText: (transcript: string) => void }): ReactElement {
  const { t, language } = useWords();
  const step = useStore(dictation.step);
  const request: DictationRequest = {
    language,
    onText,
    onFailure: (failure) => showNotice({ message: t(`outside.failure.${failure}`), failure: failure !== 'silence' }),
  };

  useEffect(() => dictation.cancel, []);

  return (
    <>
      {step === 'listening' ? (
        <Chip label={t('outside.stop')} glyph={Square} hue="late" onPress={dictation.stop} />
      ) : (
        <Chip label={t('outside.dictate')} glyph={Mic} hue="accent" onPress={() => void dictation.start(request)} />
      )}
      {step === 'asking' && (
        <ConfirmSheet
          title={t('outside.consent.title')}
          message={t(`outside.consent.${speech.system}`)}
          confirmLabel={t('outside.consent.allow')}
          hue="accent"
          onConfirm={() => void dictation.allow(request)}
          onClose={dictation.cancel}
        />
      )}
    </>
  );
}
