// Runs the tests of the rules and their wording on Hermes, then compares Hermes with Node on generated input.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { projectFiles } from '../native/sources';
import { compile, VERSION } from './vm';

const HOME = 'Asia/Riyadh';
const COMPARED_ZONES = [HOME, 'Africa/Cairo', 'America/Los_Angeles'];

interface Result {
  number: number;
  name: string;
  /** `passed`, `elsewhere` or what went wrong. */
  outcome: string;
  /** The zones that it moved to. */
  zones: string[];
}

const only = process.argv[2] ?? '';

async function runEveryTest(): Promise<Result[]> {
  const files = projectFiles('src/domain/*.test.ts', 'src/i18n/*.test.ts').filter((file) => file.includes(only));
  const { onHermes } = await compile(
    `import { loadTests, runTests } from '@/testing/hermes/runner';
     loadTests({ ${files.map((file) => `'${file}': function () { require('./${file}') }`).join()} });
     runTests(INPUT.zone, INPUT.numbers);`,
  );
  const runIn = async (zone: string, numbers?: number[]): Promise<Result[]> =>
    (await onHermes(zone, { zone, numbers })).map((line) => JSON.parse(line) as Result);

  const atHome = await runIn(HOME);
  // One that begins at home and then travels needs two zones at once.
  const movable = atHome.filter(({ outcome, zones }) => outcome === 'passed' || zones[0] !== HOME);
  const numbersIn = (zone: string): number[] =>
    movable.flatMap(({ number, zones }) => (zones.includes(zone) ? number : []));
  const zones = [...new Set(movable.flatMap((result) => result.zones))].filter((zone) => zone !== HOME);
  return [atHome, ...(await Promise.all(zones.map((zone) => runIn(zone, numbersIn(zone)))))].flat();
}

void describe(`Hermes ${VERSION}`, { concurrency: true }, () => {
  void test('the rules and their wording pass', async (context) => {
    const results = await runEveryTest();
    const numbersThat = (wanted: (outcome: string) => boolean): Set<number> =>
      new Set(results.flatMap(({ number, outcome }) => (wanted(outcome) ? number : [])));
    const [all, passed] = [numbersThat(() => true), numbersThat((outcome) => outcome === 'passed')];
    const failed = results.filter(({ outcome }) => outcome !== 'passed' && outcome !== 'elsewhere');
    for (const { name, outcome } of failed) console.error(`${name}\n${outcome}\n`);
    assert.equal(failed.length, 0);
    assert.ok(passed.size > 0.9 * all.size);
    context.diagnostic(`${passed.size} tests passed, and ${all.size - passed.size} that change zone midway need Node`);
  });

  void test('generated sentences, dates and plans come out as on Node', { skip: only !== '' }, async (context) => {
    const { onHermes, onNode } = await compile(`import '@/testing/hermes/samples';`);
    for (const zone of COMPARED_ZONES) {
      const [found, expected] = await Promise.all([onHermes(zone), onNode(zone)]);
      expected.forEach((line, index) => assert.equal(found[index], line));
      assert.ok(expected.length > 1000);
      context.diagnostic(`${expected.length} agree in ${zone}`);
    }
  });
});
