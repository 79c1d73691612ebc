import fc from 'fast-check';
import { groupBy } from '@/domain/common/collections';
import { HOUR } from '@/domain/time/days';
import { moveTo, SEEDED, ZONES } from '@/testing/clock';
import { anyPattern, DAILY, repeatOf } from '@/testing/repeats';
import { startHousehold } from '@/testing/syncing';
import { writeUndoably } from '../core/undo';
import { cancelItems, deleteItems, finishItems, reopenItems, skipItems, snoozeItems } from './changes';
import { editItem } from './editing';

const BUTTONS = { finishItems, skipItems, snoozeItems, deleteItems, cancelItems };
const ACTIONS = [
  ...Object.keys(BUTTONS),
  'finishItems',
  'finishItems',
  'undone',
  'reopen',
  'note',
  'title',
  'sync',
  'sync',
];

const anyStep = fc.record({ on: fc.nat(1), action: fc.constantFrom(...ACTIONS), hours: fc.constantFrom(1, 1, 30, 80) });

test.each(ZONES)(
  'whatever two devices do, a series ends up with one open turn unless cancelled, in %s',
  async (zone) => {
    moveTo(zone);
    const anyRepeat = fc.oneof(
      fc.constant(DAILY),
      anyPattern.map((pattern) => repeatOf(pattern)),
    );
    await fc.assert(
      fc.asyncProperty(anyRepeat, fc.array(anyStep, { maxLength: 10, size: 'max' }), async (repeat, steps) => {
        const { devices, syncAll } = await startHousehold();
        await devices[0].capture({ repeat });
        await syncAll();
        const notes = new Map<string, string>();
        for (const [index, { on, action, hours }] of steps.entries()) {
          for (const { clock } of devices) clock.now += hours * HOUR;
          const { core, state, change, sync, all } = devices[on];
          await core.wake();
          const id = state().open.find(({ turn }) => turn)?.id ?? '';
          if (action === 'sync') await sync();
          else if (action === 'undone') await (await writeUndoably(core, (writer) => finishItems(writer, [id])))?.();
          else if (action === 'title') await editItem(core, id, { title: `Title ${index}` });
          else if (action === 'note') await editItem(core, id, { note: notes.set(id, 'kept').get(id) });
          else if (action === 'reopen') {
            const closed = (await all('item')).filter(({ status }) => status !== 'open').slice(-1);
            await change((writer) =>
              reopenItems(
                writer,
                closed.map((item) => item.id),
              ),
            );
          } else await change((writer) => BUTTONS[action](writer, [id]));
        }
        await syncAll();

        const [items, others] = await Promise.all(devices.map(({ all }) => all('item')));
        const did = (action: string): boolean => steps.some((step) => step.action === action);
        expect(others).toEqual(items);
        const open = items.filter(({ status, turn }) => status === 'open' && turn);
        expect(did('cancelItems') ? [0, 1] : [1]).toContain(open.length);
        const byDay = groupBy(
          items.flatMap(({ turn }) => turn ?? []),
          ({ day }) => day,
        );
        expect([...byDay.values()].filter((turns) => turns.length > 1)).toEqual([]);
        notes.delete('');
        if (!did('deleteItems'))
          for (const id of notes.keys()) expect(items.find((item) => item.id === id)?.note).toBe('kept');
      }),
      { ...SEEDED, numRuns: 4 },
    );
  },
);
