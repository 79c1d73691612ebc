import fc from 'fast-check';
import { addDays } from '@/domain/time/days';
import { WEEKDAYS } from '@/domain/time/workingTime';

export const anyDay = fc.integer({ min: 0, max: 730 }).map((offset) => addDays('2027-01-01', offset));

/** The days around each change of the clocks in the test zones, and one ordinary day. */
export const dayNearAClockChange = fc
  .tuple(
    fc.constantFrom('01-06', '03-14', '03-28', '04-04', '04-30', '09-26', '10-29', '10-31', '11-07'),
    fc.integer({ min: -2, max: 1 }),
  )
  .map(([date, offset]) => addDays(`2027-${date}`, offset));

export const anyWorkingDays = fc
  .subarray([...WEEKDAYS], { minLength: 1 })
  .map((workingDays) => ({ workingDays, timeOff: [] }));
