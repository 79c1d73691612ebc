import { readFileSync, statSync } from 'node:fs';
import { LIMITS } from '@/domain/records/limits';
import { textOf } from '@/platform/files/textOf';
import { messageOf } from './errors';

/** Any error names the file. */
export function readFile<T>(path: string, read: (text: string) => T): T {
  try {
    if (statSync(path).size > LIMITS.backupBytes) throw new Error('The file is too large: the limit is 200 MB.');
    return read(textOf(readFileSync(path)));
  } catch (error) {
    throw new Error(`${path}: ${messageOf(error)}`);
  }
}
