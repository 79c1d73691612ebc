import type { Language } from '@/domain/records/types';
import type { SpeechListener, SpeechFailure } from './types';

// The phone library follows the Web Speech API, so both adapters share its terms.

export const USUAL_LOCALE: Record<Language, string> = { en: 'en-US', ar: 'ar-SA' };

const FAILURES: Record<string, SpeechFailure> = {
  'not-allowed': 'denied',
  'service-not-allowed': 'unavailable',
  'language-not-supported': 'unavailable',
  'no-speech': 'silence',
  'speech-timeout': 'silence',
  network: 'offline',
};

export function reportError(listener: SpeechListener, code: string): void {
  if (code !== 'aborted') listener.onFailure(FAILURES[code] ?? 'failed');
}
