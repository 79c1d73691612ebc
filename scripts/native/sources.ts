import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';

/** The project's own files that match, committed or not, and never the generated ones. */
export const projectFiles = (...patterns: string[]): string[] =>
  execFileSync('git', ['ls-files', '-z', '--cached', '--others', '--exclude-standard', '--', ...patterns])
    .toString()
    .split('\0')
    .filter((file) => existsSync(file));
