import { sharedFolder } from '@/platform/sharedFolder/adapter';
import { core } from '../core/live';
import { plan } from '../nudges/live';
import { createDrawnWidgets } from './drawnWidgets';
import { shareWithNativeCode } from './sharing';

export const drawnWidgets = createDrawnWidgets(core);

let started = false;

export function startWidgets(): void {
  if (!started && sharedFolder) shareWithNativeCode(core, plan, sharedFolder);
  started = true;
}
