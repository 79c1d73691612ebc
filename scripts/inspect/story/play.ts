import { z } from 'zod';
import { messageOf } from '../errors';
import { readFile } from '../files';
import { readWallTime } from '../wallTime';
import { deviceReport } from './report';
import { setStage, type Device, type Stage } from './stage';
import { read } from './step';
import { STEPS } from './steps';

const storySchema = z.object({
  devices: z
    .array(z.string().min(1))
    .min(1)
    .refine((names) => new Set(names).size === names.length, 'two have one name')
    .default(['phone']),
  steps: z.array(z.looseObject({ at: z.string().optional() })),
});

const direction = z.object({ do: z.string(), on: z.string().optional(), at: z.string().optional() });

async function open({ core }: Device): Promise<void> {
  await core.wake('launch');
  await core.settled();
}

async function playStep(stage: Stage, given: unknown): Promise<void> {
  const { do: name, on, at } = read(direction, given);
  const play = Object.hasOwn(STEPS, name) ? STEPS[name] : undefined;
  if (!play) throw new Error(`"${name}" is not one of ${Object.keys(STEPS).join(', ')}`);
  const [device] = on === undefined ? stage.devices.values() : [stage.devices.get(on)];
  if (!device) throw new Error(`there is no device "${on}"`);
  if (at !== undefined) stage.now = readWallTime(at, 'at');
  if (at !== undefined) await open(device);
  else await device.core.wake();
  await play({ stage, device, core: device.core, anyDevice: on === undefined }, given);
  await device.core.settled();
}

/** Plays a user's actions through the real services. */
export async function performStory(story: unknown): Promise<Stage> {
  const { devices, steps } = read(storySchema, story);
  const start = steps.find(({ at }) => at !== undefined)?.at;
  if (start === undefined) throw new Error('a step must give "at", a time such as 2027-01-06T10:00');
  const stage = await setStage(devices, readWallTime(start, 'at'));
  for (const [index, step] of steps.entries()) {
    await playStep(stage, step).catch((error: unknown) => {
      throw new Error(`step ${index + 1}: ${messageOf(error)}`);
    });
  }
  return stage;
}

/** Gives each device's state after the last step. */
export async function playStory(story: unknown): Promise<Record<string, object>> {
  const stage = await performStory(story);
  const reports: [string, object][] = [];
  for (const [name, device] of stage.devices) {
    await open(device);
    reports.push([name, await deviceReport(stage, device)]);
  }
  return Object.fromEntries(reports);
}

export async function run([path, ...more]: string[]): Promise<void> {
  if (path === undefined || more.length) throw new Error('story takes one story file');
  process.stdout.write(`${JSON.stringify(await playStory(readFile(path, JSON.parse)))}\n`);
}
