import { z } from 'zod';
import { LIMITS } from '@/domain/records/limits';
import { confirmCapture } from '@/services/capture/confirm';
import { previewCapture } from '@/services/capture/preview';
import { namePromise } from '../stage';
import { step } from '../step';

export const capturedText = z.string().trim().min(1).max(LIMITS.capturedTextLength);

export const captureSteps = {
  capture: step({ text: capturedText, as: z.string().optional() }, async ({ stage, device, core }, given) => {
    const preview = previewCapture(core.state.getState(), { text: given.text, writtenAt: core.now() });
    const [first] = (await confirmCapture(core, preview)).ids;
    if (given.as && first) await namePromise(stage, device, given.as, first);
  }),
};
