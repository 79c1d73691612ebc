import type { Language } from '@/domain/records/types';

/** The language model built into the phone. Text given to it stays on the device. */
export interface OnDeviceModel {
  supports(language: Language): Promise<boolean>;
  /** Answers with `{ title, person, actor }`, unchecked. A newer request cancels an older one. */
  readPromise(instructions: string, text: string): Promise<unknown>;
}
