import fc from 'fast-check';
import { addDays, HOUR, instantAt, MINUTE, type Day, type Instant } from '@/domain/time/days';
import { makeDue } from '@/domain/time/due';
import { LIMITS } from '@/domain/records/limits';
import { DIRECTIONS, LANGUAGES, URGENCIES } from '@/domain/records/types';
import type { Snapshot } from '@/domain/widgets/snapshotFormat';
import { ALERT_ACTIONS, type Alert } from '@/platform/scheduler/types';
import { createCore } from '@/services/core/createCore';
import { createMemoryPlatform } from '@/services/core/memory';
import { finishItems } from '@/services/items/changes';
import { changeSettings } from '@/services/settings';
import { notificationsOf } from '@/services/widgets/notifications';
import { snapshotOf } from '@/services/widgets/snapshot';
import { anItem, aPerson } from '@/testing/records';
import { anAlert, REPEATS, repeating } from '@/testing/widgets';

/** Something the user does while the app is closed. With `alertId` it is an alert's button; with `text`, Siri. */
export interface Step {
  at: Instant;
  kind: string;
  itemId?: string;
  alertId?: string;
  text?: string;
}

export interface Story {
  snapshot: Snapshot;
  steps: Step[];
  /** When to look at the widgets and ask Siri. The first is just after the last step. */
  moments: Instant[];
}

/** Each is shortly before the clocks change in at least one of the zones. */
const FIRST_DAYS: Day[] = ['2027-01-06', '2027-03-24', '2027-04-25', '2027-09-01', '2027-09-20', '2027-10-25'];
const TEXTS = ['Send the "final" file', 'إرسال العقد ٣', '100% {count} \\ %@ 👩‍👩‍👧', 'Review\u00a0CV'];

const recipe = fc.record({
  today: fc.constantFrom(...FIRST_DAYS),
  uiLanguage: fc.constantFrom(...LANGUAGES),
  arabicDigits: fc.boolean(),
  hideInWidgets: fc.boolean(),
  items: fc.array(
    fc.record({
      title: fc.constantFrom(...TEXTS),
      direction: fc.constantFrom(...DIRECTIONS),
      dueIn: fc.option(fc.oneof(fc.integer({ min: -1, max: 2 }), fc.integer({ min: -9, max: 16 }))),
      time: fc.option(fc.constantFrom('00:10', '15:00', '23:50'), { freq: 2 }),
      urgency: fc.constantFrom(...URGENCIES),
      repeat: fc.option(fc.constantFrom(...REPEATS), { freq: 2 }),
      done: fc.constantFrom(false, false, false, true),
    }),
    { minLength: 1, maxLength: 60, size: 'max' },
  ),
  steps: fc.array(
    fc.record({
      wait: fc.constantFrom(1, 700, 4999, 5000, 20 * MINUTE, 15 * HOUR),
      source: fc.constantFrom('widget', 'widget', 'alert', 'alert', 'siri'),
      widgetButton: fc.constantFrom('done', 'done', 'undo'),
      alertButton: fc.constantFrom(...ALERT_ACTIONS),
      item: fc.nat(5),
      /** Of a series, its turn after so many others. */
      turn: fc.constantFrom(0, 0, 1, 2),
      text: fc.constantFrom(...TEXTS, 'x'.repeat(LIMITS.capturedTextLength + 1)),
    }),
    { maxLength: 12, size: 'max' },
  ),
});

type Recipe = typeof recipe extends fc.Arbitrary<infer Value> ? Value : never;

// Imported backups may hold any id.
const idOf = (index: number): string => `وعد/${index} ?`;

function alertsFor(ids: string[], now: Instant): Alert[] {
  const groups = [[], ids.slice(0, 2), ...ids.map((id) => [id])];
  return groups.map((itemIds, index) => {
    const fireAt = now + (index + 1) * 7 * HOUR;
    return anAlert(`alert-${index}`, itemIds, fireAt, index % 3 ? undefined : fireAt);
  });
}

async function snapshotFor({ today, items, uiLanguage, arabicDigits, hideInWidgets }: Recipe, now: Instant) {
  const core = createCore(createMemoryPlatform(() => now));
  const person = aPerson({ name: 'Dana دانة' });
  const records = items.map(({ title, direction, dueIn, time, urgency, repeat }, index) => {
    const dueAt = dueIn === null ? null : makeDue(addDays(today, dueIn), time);
    const item = anItem({ id: idOf(index), title, direction, urgency, dueAt, personId: index % 3 ? person.id : null });
    return repeat && dueAt ? repeating(item, repeat) : item;
  });
  await core.write('app', async (writer) => {
    await writer.add('person', [person]);
    await writer.add('item', records);
    await finishItems(
      writer,
      items.flatMap(({ done }, index) => (done ? idOf(index) : [])),
    );
  });
  await changeSettings(core, { uiLanguage, arabicDigits });
  await core.setDevice({ hideInWidgets });

  const state = core.state.getState();
  const openIds = records.map(({ id }) => id).filter((_, index) => !items[index]?.done);
  const turnIds = snapshotOf(state).series.flatMap((series) =>
    openIds.slice(0, 4).includes(series.turnIds[0] ?? '') ? series.turnIds.slice(1, 3) : [],
  );
  return snapshotOf(state, {
    notifications: notificationsOf(state, alertsFor([...openIds.slice(0, 8), ...turnIds], now)),
    appliedActionIds: ['alert-0:done'],
  });
}

async function storyFrom(given: Recipe): Promise<Story> {
  let at = instantAt(given.today, '10:00');
  const snapshot = await snapshotFor(given, at);
  const steps = given.steps.map(({ wait, source, widgetButton, alertButton, item, turn, text }, index): Step => {
    at += wait;
    if (source === 'siri') return { at, kind: 'capture', text };
    const itemId = snapshot.series.find(({ turnIds }) => turnIds[0] === idOf(item))?.turnIds[turn] ?? idOf(item);
    if (source === 'widget') return { at, kind: widgetButton, itemId };
    return { at, kind: alertButton, itemId, alertId: `alert-${index}` };
  });
  const later = [0, 4999, 5000, ...[4, 14, 30, 60, 24 * 6, 24 * 13, 24 * 15].map((hours) => hours * HOUR)];
  return { snapshot, steps, moments: later.map((wait) => at + wait) };
}

/** Seeded snapshots from the app's own services, in the current time zone, with things done to them. */
export const storiesFrom = (seed: number, count: number): Promise<Story[]> =>
  Promise.all(fc.sample(recipe, { seed, numRuns: count, unbiased: true }).map(storyFrom));
