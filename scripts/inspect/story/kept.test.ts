import { readdirSync, readFileSync } from 'node:fs';
import { moveTo } from '@/testing/clock';
import { playStory } from './play';

// A kept story adds `expect`, which every device's output must match, or `expectOn`, by device. It may name a `zone`.

const FOLDER = 'fixtures/stories';
const names = readdirSync(FOLDER, { recursive: true, encoding: 'utf8' }).filter((name) => name.endsWith('.json'));

test.each(names)('%s', async (name) => {
  const { zone, expect: ofAll, expectOn, ...story } = JSON.parse(readFileSync(`${FOLDER}/${name}`, 'utf8'));
  if (zone) moveTo(zone);
  const output = await playStory(story);
  expect(output).toMatchObject(expectOn ?? Object.fromEntries(Object.keys(output).map((device) => [device, ofAll])));
});
