// Compiles code as the phone apps are compiled, and runs it on Hermes. `HERMES` may name another VM.
import { transformAsync } from '@babel/core';
import { build } from 'esbuild';
import { execFile, execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const PACKAGED: Partial<Record<string, string>> = { darwin: 'osx-bin/hermes', win32: 'win64-bin/hermes.exe' };
const VM = process.env.HERMES ?? `node_modules/hermes-engine-cli/${PACKAGED[process.platform] ?? 'linux64-bin/hermes'}`;

export const VERSION = /release version: (\S+)/.exec(execFileSync(VM, ['--version'], { encoding: 'utf8' }))?.[1] ?? '';
/** The packaged VM is older than the phones', so the preset lowers more syntax for it. */
const PROFILE = VERSION.startsWith('0.') ? 'hermes-v0' : 'hermes-stable';

const FIXTURES = 'fixtures/capture';
const ONLY_FOR_NODE = ['node:fs', 'jest-util', 'jest-message-util', 'sql.js'];

const folder = mkdtempSync(join(tmpdir(), 'hermes-'));
process.on('exit', () => rmSync(folder, { recursive: true }));
let runs = 0;

/** Gives what the script printed, by line. It finds `input` in `INPUT`. Hermes reads its time zone once, at the start. */
export type Run = (zone: string, input?: unknown) => Promise<string[]>;

function runnerOf(code: string, command: string, ...flags: string[]): Run {
  const paths = readdirSync(FIXTURES).map((name) => `${FIXTURES}/${name}`);
  const files = JSON.stringify(Object.fromEntries(paths.map((path) => [path, readFileSync(path, 'utf8')])));
  return async (zone, input = null) => {
    const file = join(folder, `${++runs}.js`);
    writeFileSync(file, `var INPUT = ${JSON.stringify(input)}, FILES = ${files};\n${code}`);
    const options = { env: { ...process.env, TZ: zone, LC_ALL: 'C.UTF-8' }, maxBuffer: 2 ** 28 };
    return (await promisify(execFile)(command, [...flags, file], options)).stdout.trimEnd().split('\n');
  };
}

/** `source` and all that it imports, ready for either engine. */
export async function compile(source: string): Promise<{ onHermes: Run; onNode: Run }> {
  const { outputFiles } = await build({
    stdin: { contents: `import '@/testing/hermes/globals';\n${source}`, resolveDir: '.', loader: 'ts' },
    bundle: true,
    write: false,
    alias: Object.fromEntries(ONLY_FOR_NODE.map((name) => [name, './src/testing/hermes/nodeStandIns.ts'])),
    define: { global: 'globalThis' },
    logLevel: 'error',
  });
  const bundle = outputFiles[0]?.text ?? '';
  const caller = { name: 'metro', platform: 'ios', engine: 'hermes', supportsStaticESM: true };
  const compiled = await transformAsync(bundle, {
    filename: 'bundle.js',
    configFile: false,
    compact: false,
    caller,
    presets: [['babel-preset-expo', { unstable_transformProfile: PROFILE, enableBabelRuntime: false }]],
  });
  return { onHermes: runnerOf(compiled?.code ?? '', VM, '-w'), onNode: runnerOf(bundle, process.execPath) };
}
