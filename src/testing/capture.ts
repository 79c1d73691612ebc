import { readdirSync, readFileSync } from 'node:fs';
import { indexPeople, parsePromise, type CaptureContext, type ParsedPromise } from '@/domain/capture';
import { DEFAULT_SETTINGS } from '@/domain/records/settings';
import { at, WEDNESDAY_10AM } from './clock';

interface Setting extends Partial<Pick<CaptureContext, 'locale' | 'week' | 'declined'>> {
  now?: string;
  /** A name, or a name and its aliases. Their ids are p0, p1 and so on. */
  people?: (string | string[])[];
}

export function parse(text: string, { now = WEDNESDAY_10AM, people = [], ...setting }: Setting = {}): ParsedPromise {
  const stored = people.map((names, position) => {
    const [name = '', ...aliases] = [names].flat();
    return { id: `p${position}`, name, aliases };
  });
  return parsePromise(text, {
    locale: 'en-GB',
    week: DEFAULT_SETTINGS,
    ...setting,
    now: at(now),
    people: indexPeople(stored),
  });
}

const FIXTURES = 'fixtures/capture';

export const caseFiles = (): string[] => readdirSync(FIXTURES).filter((file) => file.endsWith('.jsonl'));

export const casesIn = (file: string): unknown[] =>
  readFileSync(`${FIXTURES}/${file}`, 'utf8')
    .trim()
    .split('\n')
    .map((line): unknown => JSON.parse(line));
