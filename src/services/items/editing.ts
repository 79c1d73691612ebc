import { findRecords } from '@/data/records/storage';
import { languageOf } from '@/domain/common/text';
import type { ItemDraft } from '@/domain/ledger/itemDraft';
import type { Item } from '@/domain/records/types';
import { editedTurn, type TurnEdit } from '@/domain/repeats/editing';
import { firstTurn, isTurn } from '@/domain/repeats/series';
import type { Scope } from '@/domain/repeats/types';
import { dayOf, endOfDay, type Day } from '@/domain/time/days';
import type { Core } from '../core/types';
import { moveItems } from './changes';
import { personIdsFor, refuseFaults } from './saving';
import { markEnded } from './turns';

/** A turn may have been kept on its own day, before the app got to open it. */
export function earliestCompletion({ createdAt, turn }: Item): Day {
  const madeOn = dayOf(createdAt);
  return turn && turn.number > 1 && turn.day < madeOn ? turn.day : madeOn;
}

/** For a promise that was kept on another day than it was ticked off. */
export const correctCompletion = (core: Core, id: string, day: Day): Promise<Item[]> =>
  core.write('app', (writer) =>
    writer.update('item', [id], (item) =>
      item.status === 'done' && day >= earliestCompletion(item)
        ? { completedAt: Math.min(endOfDay(day), writer.now) }
        : null,
    ),
  );

function seriesFields(core: Core, item: Item, { fields, repeat, scope }: TurnEdit): Partial<Item> {
  const { today, settings } = core.state.getState();
  const isOpen = item.status === 'open';
  if (isTurn(item))
    return { turn: editedTurn(item, isOpen ? { fields, repeat, scope } : { fields, scope: 'one' }, settings) };
  return repeat && isOpen ? firstTurn(core.newId(), { ...item, ...fields, repeat }, today, settings) : {};
}

/** Saves only the given fields, so that a change made elsewhere meanwhile is kept. */
export const editItem = (core: Core, id: string, edits: Partial<ItemDraft>, scope?: Scope): Promise<void> =>
  core.write('app', async (writer) => {
    refuseFaults(edits);
    const { person, title, repeat, ...plain } = edits;
    const fields: Partial<Item> = plain;
    if (title !== undefined) Object.assign(fields, { title: title.trim(), language: languageOf(title) });
    if (person !== undefined) fields.personId = (await personIdsFor(core, writer, [person]))[0] ?? null;
    const { dueAt } = fields;
    const [item] = await findRecords(writer.db, 'item', [id]);
    if (!item) return;
    if (dueAt !== undefined) await moveItems(writer, [id], { to: () => dueAt });
    const series = repeat === null ? { turn: null } : seriesFields(core, item, { fields, repeat, scope });
    await writer.update('item', [id], () => ({ ...fields, ...series }));
    if (repeat === null) await markEnded(writer, [item]);
  });
