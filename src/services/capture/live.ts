import { incomingShares } from '@/platform/shares/adapter';
import { speech } from '@/platform/speech/adapter';
import { core } from '../core/live';
import { createDictation } from './dictation';
import { receiveShares } from './shares';

export const dictation = createDictation(speech);

export function startReceivingShares(): void {
  if (incomingShares) receiveShares(core, incomingShares);
}
