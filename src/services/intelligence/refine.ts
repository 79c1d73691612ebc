import type { CaptureContext, ParsedPromise } from '@/domain/capture';
import { applyModelAnswer, MODEL_INSTRUCTIONS } from '@/domain/capture/modelAnswer';
import type { OnDeviceModel } from '@/platform/intelligence/types';

export const MODEL_TIME_LIMIT_MS = 2500;
/** The model holds about 4,000 tokens, and a longer text would miss the time limit anyway. */
const LONGEST_TEXT = 2000;

type Refine = (text: string, context: CaptureContext, rules: ParsedPromise) => Promise<ParsedPromise | null>;

/** Gives null when there is no model for the language, or it is slow, fails, or has nothing better than the rules. */
export function refinerOn(model: OnDeviceModel | null): Refine {
  const ask: Refine = async (text, context, rules) => {
    if (!model || !rules.title || text.length > LONGEST_TEXT || !(await model.supports(rules.language))) return null;
    return applyModelAnswer(await model.readPromise(MODEL_INSTRUCTIONS, text), text, context, rules);
  };

  return (text, context, rules) =>
    new Promise((resolve) => {
      const timer = setTimeout(() => resolve(null), MODEL_TIME_LIMIT_MS);
      void ask(text, context, rules)
        .then(resolve, () => resolve(null))
        .finally(() => clearTimeout(timer));
    });
}
