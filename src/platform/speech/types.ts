import type { Language } from '@/domain/records/types';

export type SpeechFailure = 'denied' | 'unavailable' | 'silence' | 'offline' | 'failed';

export interface Recogniser {
  /** A language tag, such as `ar-SA`. */
  locale: string;
  /** True only where the audio is certain to stay on this device. */
  onDevice: boolean;
}

export interface SpeechListener {
  /** All that was heard so far. */
  onText(transcript: string): void;
  onFailure(failure: SpeechFailure): void;
  onEnd(): void;
}

export interface Listening {
  /** Ends with the final transcript. */
  stop(): void;
  /** Ends, and tells the listener nothing more. */
  abort(): void;
}

export interface Speech {
  /** Decides whose speech service the user is asked about. */
  system: 'ios' | 'android' | 'web';
  /** Null where there is no speech recognition. It records nothing. */
  recogniserFor(language: Language): Promise<Recogniser | null>;
  requestPermission(): Promise<boolean>;
  /** Hears one utterance. */
  listen(recogniser: Recogniser, listener: SpeechListener): Listening;
}
