import { z } from 'zod';
import { clockTime, day, id, withDefault } from '../backup/fieldSchemas';
import { DIRECTIONS, LANGUAGES, URGENCIES } from '../records/types';
import { MOST_TIMES } from './choices';
import type { Turn } from './types';

const every = z.int().min(1).max(MOST_TIMES);
const weekday = z.int().min(0).max(6);
const dayOfMonth = z.int().min(1).max(31);
const hijri = z.boolean().optional();

const pattern = z.discriminatedUnion('unit', [
  z.object({ unit: z.literal('day'), every }),
  z.object({ unit: z.literal('workingDay') }),
  z.object({ unit: z.literal('week'), every, weekdays: z.array(weekday).min(1).max(7) }),
  z.object({
    unit: z.literal('month'),
    every,
    day: dayOfMonth,
    hijri,
    working: z.boolean().optional(),
    secondDay: dayOfMonth.optional(),
  }),
  z.object({ unit: z.literal('monthWeekday'), every, weekday, nth: z.literal([1, 2, 3, 4, -1]) }),
  z.object({ unit: z.literal('year'), every, month: z.int().min(1).max(12), day: dayOfMonth, hijri }),
]);

const inherited = z.object({
  title: z.string().min(1),
  language: z.enum(LANGUAGES),
  personId: id.nullable(),
  direction: z.enum(DIRECTIONS),
  urgency: z.enum(URGENCIES),
});

export const turnSchema: z.ZodType<Turn> = z.object({
  seriesId: id,
  repeat: z.object({ pattern, until: withDefault(day, null), count: withDefault(z.int().min(1), null) }),
  time: withDefault(clockTime, null),
  day,
  number: z.int().min(1),
  reminder: z.object({ daysBefore: z.int().min(0), time: clockTime }).optional(),
  passedOver: z.int().min(1).optional(),
  edition: z.int().min(2).optional(),
  usual: inherited.partial().optional(),
  settledDays: z.array(day).optional(),
  endedAt: z.int().optional(),
});
