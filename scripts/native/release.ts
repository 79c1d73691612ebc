// Looks in the built files for anything that is meant only for development. An export's name survives minifying, and
// stays readable in Hermes bytecode.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { projectFiles } from './sources';

const RELEASES = ['dist/_expo/static/js/web', 'dist-phones/_expo/static/js/ios', 'dist-phones/_expo/static/js/android'];
const TEST_BUILD = 'dist-test/_expo/static/js/web';

/** Every stand-in, the Pro switch among them, goes through standIns.ts. */
const DEVELOPMENT_FILES = ['src/platform/standIns.ts', 'src/*/memory.ts', 'src/*GalleryScreen.tsx'];

const exportsOf = (file: string): string[] =>
  readFileSync(file, 'utf8').match(/(?<=^export (?:async )?(?:function|const) )\w+/gm) ?? [];

const developmentNames = projectFiles(...DEVELOPMENT_FILES).flatMap(exportsOf);

function namesIn(folder: string, names: string[]): string[] {
  const bundles = readdirSync(folder).map((file) => readFileSync(join(folder, file)));
  return names.filter((name) => bundles.some((bundle) => bundle.includes(name)));
}

test('the search finds the stand-ins of the test build', () => {
  for (const pattern of DEVELOPMENT_FILES) assert.notEqual(projectFiles(pattern).length, 0, pattern);
  assert.ok(namesIn(TEST_BUILD, developmentNames).includes('exposeStandIn'));
});

for (const folder of RELEASES) {
  test(`${folder} holds no stand-in, gallery or Pro switch`, () => {
    assert.deepEqual(namesIn(folder, ['createCore', ...developmentNames]), ['createCore']);
  });
}
