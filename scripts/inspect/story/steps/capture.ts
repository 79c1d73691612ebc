import { z } from 'zod';
import { indexPeople, parsePromise } from '@/domain/capture';
import { LIMITS } from '@/domain/records/limits';
import { makeDue } from '@/domain/time/due';
import { captureItem } from '@/services/items/saving';
import { namePromise } from '../stage';
import { step } from '../step';

const text = z.string().trim().min(1).max(LIMITS.capturedTextLength);

export const captureSteps = {
  capture: step({ text, as: z.string().optional() }, async ({ stage, device, core }, given) => {
    const { locale, settings, people } = core.state.getState();
    const { title, person, direction, day, time, urgency, note } = parsePromise(given.text, {
      now: core.now(),
      locale,
      week: settings,
      people: indexPeople([...people.values()]),
    });
    const id = await captureItem(core, {
      title,
      person,
      direction,
      dueAt: day && makeDue(day, time),
      urgency,
      note,
      repeat: null,
      remindAt: null,
    });
    if (given.as) await namePromise(stage, device, given.as, id);
  }),
};
