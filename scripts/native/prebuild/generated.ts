// Generates both phone projects from a copy of the tree, and checks what they hold and ask for.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { projectFiles } from '../sources';

const copy = mkdtempSync(join(tmpdir(), 'promises-prebuild-'));
process.on('exit', () => rmSync(copy, { recursive: true }));

for (const file of projectFiles()) cpSync(file, join(copy, file));
symlinkSync(resolve('node_modules'), join(copy, 'node_modules'), 'junction');
execFileSync(process.execPath, ['scripts/expo.mjs', 'prebuild', '--no-install'], {
  cwd: copy,
  stdio: 'pipe',
  encoding: 'utf8',
});

export const generatedPath = (file: string): string => join(copy, file);
export const generated = (file: string): string => readFileSync(generatedPath(file), 'utf8');

export const assertSameSet = (actual: Iterable<unknown>, expected: Iterable<unknown>): void =>
  assert.deepEqual(new Set(actual), new Set(expected));

export const matches = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map((match) => match[1] ?? '');

export const ARABIC = /[\u0621-\u064a]/;
