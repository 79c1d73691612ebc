import { z } from 'zod';
import type { Writer } from '@/data/records/writer';
import { due, requiredText } from '@/domain/backup/fieldSchemas';
import { LIMITS } from '@/domain/records/limits';
import { DIRECTIONS, URGENCIES } from '@/domain/records/types';
import { writeUndoably } from '@/services/core/undo';
import { applyTap } from '@/services/items/alertAndWidgetTaps';
import { cancelItems, deleteItems, finishItems, reopenItems, skipItems, snoozeItems } from '@/services/items/changes';
import { editItem } from '@/services/items/editing';
import { idOfPromiseAt } from '../stage';
import { itemStep, step, wallTime, type Step } from '../step';

const button = (change: (writer: Writer, ids: string[]) => Promise<unknown>): Step =>
  itemStep({}, async ({ core, device }, id) => {
    device.lastUndo = await writeUndoably(core, (writer) => change(writer, [id]));
  });

const edits = z
  .strictObject({
    title: requiredText(LIMITS.titleLength),
    note: z.string(),
    urgency: z.enum(URGENCIES),
    direction: z.enum(DIRECTIONS),
    dueAt: due.nullable(),
    remindAt: wallTime('remindAt').nullable(),
  })
  .partial();

const scope = z.enum(['one', 'rest']).optional();

const tap = { item: z.string(), action: z.enum(['done', 'snooze']), tappedAt: wallTime('tappedAt').optional() };

export const itemSteps = {
  done: button(finishItems),
  skip: button(skipItems),
  snooze: button(snoozeItems),
  cancel: button(cancelItems),
  delete: itemStep({ scope }, async ({ core, device }, id, given) => {
    device.lastUndo = await writeUndoably(core, (writer) => deleteItems(writer, [id], given.scope));
  }),
  reopen: button(reopenItems),
  undo: step({}, async ({ device }) => {
    await device.lastUndo?.();
    device.lastUndo = null;
  }),
  edit: itemStep({ set: edits, scope }, ({ core }, id, given) => editItem(core, id, given.set, given.scope)),
  tap: step(tap, async ({ stage, device, core }, { item, action, tappedAt: at = core.now() }) =>
    applyTap(core, {
      key: `${item}:${action}:${at}`,
      action,
      itemId: await idOfPromiseAt(stage, device, item, at),
      at,
      origin: 'notification',
    }),
  ),
};
