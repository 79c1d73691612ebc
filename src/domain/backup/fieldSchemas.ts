import { z } from 'zod';
import { toWesternDigits } from '../common/text';
import type { FieldFault } from './faults';
import { dueFrom, readIsoText, type WrittenTime } from './isoText';

/** A schema's error message is the name of the problem, which the screen puts into words. */
export const problem = (name: FieldFault['problem']): string => name;

export const id = z.string().min(1, problem('missing'));

const timeAs = <T>(take: (time: WrittenTime) => T): z.ZodType<T> =>
  z.string().transform((text, context) => {
    const time = readIsoText(text);
    if (!time) context.addIssue(problem('date'));
    return time ? take(time) : z.NEVER;
  });

export const writtenTime = timeAs((time) => time);

export const instant = timeAs((time) => time.instant);

export const due = timeAs(dueFrom);

export const day = timeAs((time) => time.day);

export const clockTime = z
  .string()
  .transform((text) => toWesternDigits(text).padStart('HH:mm'.length, '0'))
  .pipe(z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, problem('clockTime')));

export const count = z.int().nonnegative();

export const requiredText = (longest: number): z.ZodType<string> =>
  z
    .string()
    .trim()
    .min(1, problem('missing'))
    .refine(
      (text) => text.length <= longest || [...text.slice(0, 2 * longest + 1)].length <= longest,
      problem('tooLong'),
    );

/** A field that may be left out or null. */
export const withDefault = <T, const Default>(schema: z.ZodType<T>, fallback: Default): z.ZodType<T | Default> =>
  schema.nullish().transform((value) => value ?? fallback);
