import { sharedFolder } from '@/platform/sharedFolder/adapter';
import { core } from '../core/live';
import { plan } from '../nudges/live';
import { createDrawnWidgets } from './drawnWidgets';
import { shareWithNativeCode } from './sharing';

export const drawnWidgets = createDrawnWidgets(core);

export function startWidgets(): void {
  if (sharedFolder) shareWithNativeCode(core, plan, sharedFolder);
}
