import { z } from 'zod';
import { FIELD_PROBLEMS } from '@/domain/backup/faults';
import { describeFault } from '@/i18n/wording/backup';
import { wordsFor } from '@/i18n/words';
import { readWallTime } from '../wallTime';
import { idOfPromiseHere, type Device, type Stage } from './stage';

export interface Scene {
  stage: Stage;
  device: Device;
  core: Device['core'];
  /** The step named no device. */
  anyDevice: boolean;
}

export type Step = (scene: Scene, given: unknown) => Promise<unknown>;

/** Throws one line that names the field at fault. */
export function read<T>(schema: z.ZodType<T>, given: unknown): T {
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues as [z.core.$ZodIssue];
  const problem = FIELD_PROBLEMS.find((name) => name === message);
  if (problem) throw new Error(describeFault({ problem, path: path.join('.') }, wordsFor('en')));
  throw new Error([path.join('.'), message].filter(Boolean).join(': '));
}

export const wallTime = (what: string): z.ZodType<number> => z.string().transform((text) => readWallTime(text, what));

/** A step that takes these fields, besides `at`, `on` and `do`. */
export const step =
  <Shape extends z.ZodRawShape>(
    fields: Shape,
    play: (scene: Scene, given: z.infer<z.ZodObject<Shape>>) => Promise<unknown>,
  ): Step =>
  (scene, given) =>
    play(scene, read(z.object(fields), given));

/** A step that also takes `item`, and is handed that promise's id. */
export const itemStep =
  <Shape extends z.ZodRawShape>(
    fields: Shape,
    play: (scene: Scene, id: string, given: z.infer<z.ZodObject<Shape>>) => Promise<unknown>,
  ): Step =>
  async (scene, given) => {
    const { item } = read(z.object({ item: z.string() }), given);
    return play(scene, await idOfPromiseHere(scene.stage, scene.device, item), read(z.object(fields), given));
  };
