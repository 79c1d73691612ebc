import { z } from 'zod';
import { clockTime, day, problem } from '../backup/fieldSchemas';
import { LIMITS } from '../records/limits';
import { asWorkEnd, MIDNIGHT, type TimeOff } from './workingTime';

/** A file may spell midnight either way. */
export const workEndSchema = z
  .string()
  .transform((text) => (text === MIDNIGHT ? '00:00' : text))
  .pipe(clockTime)
  .transform(asWorkEnd);

const hours = z
  .object({ workStart: clockTime, workEnd: workEndSchema })
  .refine(({ workStart, workEnd }) => workStart < workEnd, problem('hours'));

// The working days on either side of a period must be dates too.
const periodDay = day.refine((value) => value >= '1900' && value < '3000', problem('date'));

const period = z
  .object({ from: periodDay, to: periodDay, hours: hours.nullish() })
  .refine(({ from, to }) => from <= to, { error: problem('date'), path: ['to'] })
  .transform(({ hours: other, ...days }): TimeOff => (other ? { ...days, hours: other } : days));

export const timeOffSchema = z.array(period).max(LIMITS.timeOffPeriods, problem('tooLong'));
