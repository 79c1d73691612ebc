import type { CalendarEvent } from '@/domain/nudges/gaps';
import { clockTimeOf, dayOf } from '@/domain/time/days';
import { createMemoryCalendar } from '@/platform/calendar/memory';
import { createMemoryScheduler } from '@/platform/scheduler/memory';
import { createNudger } from '@/services/nudges/nudger';
import { createPlanStore } from '@/services/nudges/planStore';
import { at } from './clock';
import { startDevice } from './device';

/** `01-06 10:00`, in the current zone. */
export const shown = (instant: number) => `${dayOf(instant).slice(5)} ${clockTimeOf(instant)}`;

export const meeting = (day: string, from: string, to: string, marks = {}): CalendarEvent => ({
  start: at(`${day}T${from}`),
  end: at(`${day}T${to}`),
  ...marks,
});

/** A device that nudges, on the scheduler and calendar stand-ins. `events` grants calendar access. */
export async function startNudgingDevice({
  events,
  ...options
}: Parameters<typeof startDevice>[0] & { events?: CalendarEvent[] } = {}) {
  const device = await startDevice(options);
  const scheduler = createMemoryScheduler(() => device.clock.now);
  const calendar = createMemoryCalendar(events);
  const plan = createPlanStore();
  const phone = Object.assign(device, {
    scheduler,
    calendar,
    plan,
    nudger: createNudger(device.core, { scheduler, calendar }, plan),
    /** Does something, and waits for the plan to follow. */
    async after<T>(change: Promise<T>) {
      const result = await change;
      await device.core.settled();
      return result;
    },
    async relaunch() {
      await device.restart();
      phone.nudger = createNudger(device.core, { scheduler, calendar }, plan);
      await phone.after(device.core.wake('launch'));
    },
    nudges: () => plan.getState().nudges.map(({ kind, fireAt }) => `${kind} ${shown(fireAt)}`),
    singles: () => scheduler.pending().filter(({ data }) => data.kind === 'single'),
  });
  await phone.after(device.core.wake('launch'));
  return phone;
}
