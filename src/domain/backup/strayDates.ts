import { addDays, clockTime, isRealDay, isoTextOf, type Day } from '../time/days';
import { readIsoText } from './isoText';

// Version 1 let a phone store a month or a minute that is out of range. Such a date is mended. One that no phone could
// have stored, such as 30 February, is left for the schema to refuse.

const DUE_FIELDS = ['dueAt', 'fromDueAt', 'toDueAt'];
const STRAY_MONTH = /^(\d{4})-(00|1[3-9]|[2-9]\d)-(0[1-9]|[12]\d|3[01])(?:T|$)/;
const STRAY_MINUTE = /^(\d{4}-\d\d-\d\d)T([01]\d|2[0-3]):([6-9]\d)/;
/** In its last year, a date runs out of digits once it is moved or read in another zone. */
const LAST_DUE_DAY = '9998-12-31';

/** "25/1" was read month first, so it meant the next 25 January. What is no date either way round was none. */
function swappedRound(year: string, month: string, day: string, madeOn: Day): Day | null {
  const since = addDays(madeOn, -1);
  const inYear = (number: number): Day => `${number}-${day}-${month}`;
  const first = Math.max(Number(year), Number(since.slice(0, 4)));
  const swapped = inYear(first) < since ? inYear(first + 1) : inYear(first);
  return isRealDay(swapped) ? swapped : null;
}

function withMinutesCarried(text: string): string {
  const [stray, day = '', hour, minute] = STRAY_MINUTE.exec(text) ?? [];
  if (!stray || !isRealDay(day)) return text;
  const hours = Number(hour) + 1;
  return `${addDays(day, Math.floor(hours / 24))}T${clockTime(hours % 24, Number(minute) - 60)}${text.slice(stray.length)}`;
}

function mendedDue(due: string, record: Record<string, unknown>): string | null {
  if (due.startsWith('9999-') && isRealDay(due.slice(0, 10))) return LAST_DUE_DAY;
  const [stray, year = '', month = '', day = ''] = STRAY_MONTH.exec(due) ?? [];
  return stray ? swappedRound(year, month, day, madeOn(record) ?? `${year}-01-02`) : withMinutesCarried(due);
}

function madeOn({ createdAt, at }: Record<string, unknown>): Day | undefined {
  const made = readIsoText(String(createdAt ?? at));
  return made ? isoTextOf(made.instant).slice(0, 10) : undefined;
}

/** A record as a version 1 file spells it, with its due dates in range. */
export function withDatesMended(record: Record<string, unknown>): Record<string, unknown> {
  let mended = record;
  for (const field of DUE_FIELDS) {
    const due = record[field];
    const sound = typeof due === 'string' ? mendedDue(due, record) : due;
    // A postponement must have gone somewhere.
    if (sound !== due) mended = { ...mended, [field]: sound ?? (field === 'toDueAt' ? madeOn(record) : null) };
  }
  return mended;
}
