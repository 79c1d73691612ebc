import { buffer } from 'node:stream/consumers';
import { z } from 'zod';
import { withDefault } from '@/domain/backup/fieldSchemas';
import { indexPeople, type ParsedPromise } from '@/domain/capture';
import { createReader, promisesAmong, readRows } from '@/domain/capture/messages';
import { LIMITS } from '@/domain/records/limits';
import { DEFAULT_SETTINGS } from '@/domain/records/settings';
import { daysAfter, firstTurn } from '@/domain/repeats/series';
import { textOf } from '@/platform/files/textOf';
import { messageOf } from './errors';
import { readWallTime } from './wallTime';

const request = z.object({
  text: z.string().max(LIMITS.capturedTextLength, `too long: the limit is ${LIMITS.capturedTextLength} characters`),
  now: z.string(),
  locale: withDefault(z.string(), 'en-GB'),
  people: withDefault(z.array(z.string()), []),
  me: withDefault(z.string(), ''),
});

const REPEATS_PRINTED = 3;

function printed({ title, person, direction, day, time, urgency, repeat }: ParsedPromise): object {
  const first = repeat && day && firstTurn('', { repeat, dueAt: day }, day, DEFAULT_SETTINGS);
  const repeats = first ? daysAfter(first.turn, REPEATS_PRINTED, DEFAULT_SETTINGS) : null;
  return { title, person: person?.name ?? null, direction, due: day, time, urgency, repeats };
}

function answer(line: string): string {
  const checked = request.safeParse(JSON.parse(line));
  if (!checked.success) {
    throw new Error(checked.error.issues.map(({ path, message }) => [...path, message].join(': ')).join('; '));
  }
  const { text, now, locale, people, me } = checked.data;
  const stored = indexPeople(people.map((name, position) => ({ id: String(position), name })));
  const context = { now: readWallTime(now, 'now'), locale, week: DEFAULT_SETTINGS, people: stored };
  const { rows } = readRows(text, createReader(context, me ? [me] : []));
  const [first, ...more] = promisesAmong(rows).map(({ promise }) => printed(promise));
  return `${JSON.stringify({ ...first, more })}\n`;
}

/** Answers every line, or none if one of them is bad. */
export function answersTo(input: string): string {
  const answers = input.split(/\r\n?|\n/).map((line, index) => {
    try {
      return line.trim() && answer(line);
    } catch (error) {
      throw new Error(`line ${index + 1}: ${messageOf(error)}`);
    }
  });
  return answers.join('');
}

export async function run(args: string[]): Promise<void> {
  if (args.length > 0) throw new Error(`parse reads standard input and takes no arguments, but got ${args.join(' ')}`);
  process.stdout.write(answersTo(textOf(await buffer(process.stdin))));
}
