import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Language } from '@/domain/records/types';
import type { Listening, Speech, SpeechFailure } from '@/platform/speech/types';

type DictationStep = 'idle' | 'starting' | 'asking' | 'listening';

export interface DictationRequest {
  language: Language;
  onText(transcript: string, before: string): void;
  onFailure(failure: SpeechFailure): void;
}

export interface Dictation {
  step: StoreApi<DictationStep>;
  /** Stops at `asking`, with the microphone closed, where the audio would leave the device. */
  start(request: DictationRequest): Promise<void>;
  /** The user agreed to that, for this language and until the app closes. */
  allow(request: DictationRequest): Promise<void>;
  stop(): void;
  cancel(): void;
}

export function createDictation(speech: Speech): Dictation {
  const step = createStore<DictationStep>(() => 'idle');
  const allowed = new Set<Language>();
  let listening: Listening | undefined;
  // Moves on with each cancel, so that a start still waiting for permission gives up.
  let turn = 0;

  function end(): void {
    listening = undefined;
    step.setState('idle');
  }

  async function open({ language, onText, onFailure }: DictationRequest): Promise<SpeechFailure | void> {
    const ownTurn = turn;
    const recogniser = await speech.recogniserFor(language);
    if (ownTurn !== turn) return;
    if (!recogniser) return 'unavailable';
    if (!recogniser.onDevice && !allowed.has(language)) return step.setState('asking');
    if (!(await speech.requestPermission())) return 'denied';
    if (ownTurn !== turn) return;
    step.setState('listening');
    let before = '';
    const hear = (transcript: string): void => {
      onText(transcript, before);
      before = transcript;
    };
    listening = speech.listen(recogniser, { onText: hear, onFailure, onEnd: end });
  }

  async function start(request: DictationRequest): Promise<void> {
    if (step.getState() === 'starting' || step.getState() === 'listening') return;
    step.setState('starting');
    const failure = await open(request).catch((): SpeechFailure => 'failed');
    if (!failure) return;
    end();
    request.onFailure(failure);
  }

  return {
    step,
    start,
    allow(request) {
      allowed.add(request.language);
      return start(request);
    },
    stop: () => listening?.stop(),
    cancel() {
      turn += 1;
      listening?.abort();
      end();
    },
  };
}
