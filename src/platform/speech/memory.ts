import type { Speech, SpeechListener } from './types';
import { USUAL_LOCALE } from './webSpeechTerms';

export interface MemorySpeech extends Speech {
  where: 'device' | 'server' | 'nowhere';
  permitted: boolean;
  /** Set while the microphone is open. A test speaks through it. */
  listener: SpeechListener | null;
}

export function createMemorySpeech(): MemorySpeech {
  const speech: MemorySpeech = {
    system: 'android',
    where: 'device',
    permitted: true,
    listener: null,
    recogniserFor: async (language) =>
      speech.where === 'nowhere' ? null : { locale: USUAL_LOCALE[language], onDevice: speech.where === 'device' },
    requestPermission: async () => speech.permitted,
    listen(_recogniser, listener) {
      speech.listener = listener;
      const abort = (): void => void (speech.listener = null);
      return {
        abort,
        stop() {
          abort();
          listener.onEnd();
        },
      };
    },
  };
  return speech;
}
