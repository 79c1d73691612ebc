import { incomingShares } from '@/platform/shares/adapter';
import { speech } from '@/platform/speech/adapter';
import { core } from '../core/live';
import { createDictation } from './dictation';
import { receiveShares } from './shares';

export const dictation = createDictation(speech);

let started = false;

export function startOutside(): void {
  if (!started && incomingShares) receiveShares(core, incomingShares);
  started = true;
}
