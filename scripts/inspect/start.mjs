// Runs main.ts as one bundle, built again when a source has changed. Compiling file by file costs two seconds a run.
import '../ensure-installed.mjs';
import { existsSync, mkdirSync, readFileSync, renameSync, statSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';

const FOLDER = 'node_modules/.cache/inspect';
const [BUNDLE, SOURCES] = [`${FOLDER}/main.cjs`, `${FOLDER}/sources.json`];
const require = createRequire(import.meta.url);

const changedAt = (path) => statSync(path, { throwIfNoEntry: false })?.mtimeMs;
const isFresh = () =>
  existsSync(SOURCES) && JSON.parse(readFileSync(SOURCES, 'utf8')).every(([path, time]) => changedAt(path) === time);

/** Several runs may start at once, and none may meet half a file. */
function writeWhole(path, content) {
  writeFileSync(`${path}.${process.pid}`, content);
  renameSync(`${path}.${process.pid}`, path);
}

if (!isFresh()) {
  const { outputFiles, metafile } = await require('esbuild').build({
    entryPoints: ['scripts/inspect/main.ts'],
    bundle: true,
    platform: 'node',
    // It finds its WebAssembly beside itself.
    external: ['sql.js'],
    metafile: true,
    write: false,
  });
  const sources = [...Object.keys(metafile.inputs), 'scripts/inspect/start.mjs'];
  mkdirSync(FOLDER, { recursive: true });
  writeWhole(BUNDLE, outputFiles[0].contents);
  writeWhole(SOURCES, JSON.stringify(sources.map((path) => [path, changedAt(path)])));
}
require(resolve(BUNDLE));
