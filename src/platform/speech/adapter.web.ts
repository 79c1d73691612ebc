import type { Speech } from './types';
import { reportError, USUAL_LOCALE } from './webSpeechTerms';

interface Recognition {
  lang: string;
  interimResults: boolean;
  processLocally: boolean;
  onresult: ((event: SpeechRecognitionEvent) => void) | null;
  onerror: ((event: SpeechRecognitionErrorEvent) => void) | null;
  onend: (() => void) | null;
  start(): void;
  stop(): void;
  abort(): void;
}

interface RecognitionClass {
  new (): Recognition;
  available?(options: { langs: string[]; processLocally: boolean }): Promise<string>;
}

const page = globalThis as Partial<Record<'SpeechRecognition' | 'webkitSpeechRecognition', RecognitionClass>>;
const BrowserRecognition = page.SpeechRecognition ?? page.webkitSpeechRecognition;

export const speech: Speech = {
  system: 'web',

  async recogniserFor(language) {
    if (!BrowserRecognition) return null;
    const locale = USUAL_LOCALE[language];
    const local = await BrowserRecognition.available?.({ langs: [locale], processLocally: true });
    return { locale, onDevice: local === 'available' };
  },

  // The browser asks when listening starts, and reports a refusal as an error.
  requestPermission: async () => true,

  listen({ locale, onDevice }, listener) {
    if (!BrowserRecognition) throw new Error('This browser has no speech recognition.');
    const recognition = new BrowserRecognition();
    recognition.lang = locale;
    recognition.interimResults = true;
    recognition.processLocally = onDevice;
    recognition.onresult = ({ results }) =>
      listener.onText(Array.from(results, (each) => each[0]?.transcript).join(''));
    recognition.onerror = ({ error }) => reportError(listener, error);
    recognition.onend = listener.onEnd;
    recognition.start();
    return {
      stop: () => recognition.stop(),
      abort() {
        recognition.onresult = recognition.onerror = recognition.onend = null;
        recognition.abort();
      },
    };
  },
};
