import fc from 'fast-check';
import type { Pattern, Repeat } from '@/domain/repeats/types';

export const repeatOf = (pattern: Pattern, end: Partial<Repeat> = {}): Repeat => ({
  pattern,
  until: null,
  count: null,
  ...end,
});

export const DAILY = repeatOf({ unit: 'day', every: 1 });

const between = (min: number, max: number) => fc.integer({ min, max });
const every = between(1, 3);

export const anyPattern: fc.Arbitrary<Pattern> = fc.oneof(
  fc.record({ unit: fc.constant('day'), every }),
  fc.record({ unit: fc.constant('workingDay') }),
  fc.record({ unit: fc.constant('week'), every, weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }) }),
  fc.record({ unit: fc.constant('month'), every, day: between(1, 31) }),
  fc.record({ unit: fc.constant('month'), every, day: between(1, 31), hijri: fc.constant(true) }),
  fc.record({ unit: fc.constant('month'), every, day: fc.constantFrom(1, 31), working: fc.constant(true) }),
  fc.record({ unit: fc.constant('month'), every, day: between(1, 30), secondDay: between(1, 31) }),
  fc.record({ unit: fc.constant('monthWeekday'), every, weekday: between(0, 6), nth: fc.constantFrom(1, 2, 4, -1) }),
  fc.record({ unit: fc.constant('year'), every, month: between(1, 12), day: between(1, 31) }),
);
