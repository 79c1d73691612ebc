import { askSteps } from './steps/ask';
import { captureSteps } from './steps/capture';
import { deviceSteps } from './steps/devices';
import { followUpSteps } from './steps/followUp';
import { itemSteps } from './steps/items';
import { peopleSteps } from './steps/people';
import type { Step } from './step';

/** By the name that `do` gives. */
export const STEPS: Record<string, Step> = {
  ...captureSteps,
  ...askSteps,
  ...itemSteps,
  ...followUpSteps,
  ...peopleSteps,
  ...deviceSteps,
};
