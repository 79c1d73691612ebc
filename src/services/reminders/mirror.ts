import { localValue } from '@/data/database/localValues';
import { findMarkers, findRecords } from '@/data/records/storage';
import type { Writer } from '@/data/records/writer';
import { groupBy, idsOf } from '@/domain/common/collections';
import { LANGUAGES, type Item } from '@/domain/records/types';
import { linkIn, linkText } from '@/domain/reminders/link';
import { belongsInReminders, changeFromReminders, needsNewReminder, type Agreed } from '@/domain/reminders/mirror';
import { partyText } from '@/i18n/wording/item';
import { wordsFor } from '@/i18n/words';
import type { Reminder, ReminderFields, ReminderList, Reminders } from '@/platform/reminders/types';
import type { Core } from '../core/types';
import { wordsIn } from '../core/words';
import { finishItems, reopenItems } from '../items/changes';

interface Memory {
  /** Finds the list again after the user renames it. */
  listIds: string[];
  agreed: [itemId: string, Agreed][];
}

type Copy = Reminder & { copy: string };
/** By item id. The first of an item's reminders is the one to keep. */
type Copies = Map<string, Copy[]>;

export const mirrorMemory = localValue<Memory>('reminders-mirror', { listIds: [], agreed: [] });

const COPY_LENGTH = 8;

/** There are several when two devices each made one before hearing of the other's. */
async function ourLists(reminders: Reminders, knownIds: readonly string[]): Promise<ReminderList[]> {
  const titles = LANGUAGES.map((language) => wordsFor(language).t('reminders.listName'));
  return (await reminders.lists()).filter(({ id, title }) => knownIds.includes(id) || titles.includes(title));
}

async function readCopies(lists: readonly ReminderList[]): Promise<Copies> {
  const reminders = (await Promise.all(lists.map((list) => list.read()))).flat();
  const linked = reminders.flatMap((reminder) => {
    const link = linkIn(reminder.notes);
    return link ? { ...reminder, ...link } : [];
  });
  linked.sort((a, b) => (a.copy < b.copy ? -1 : 1));
  return groupBy(linked, ({ itemId }) => itemId);
}

async function takeTicks(writer: Writer, copies: Copies, agreed: Map<string, Agreed>): Promise<void> {
  for (const item of await findRecords(writer.db, 'item', [...copies.keys()])) {
    const tickedAt = copies.get(item.id)?.find(({ completedAt }) => completedAt !== null)?.completedAt ?? null;
    const before = agreed.get(item.id);
    const change = changeFromReminders(item, tickedAt, before);
    if (!change) continue;
    if (change.kind === 'finish') await finishItems(writer, [item.id], Math.min(change.at, writer.now));
    else await reopenItems(writer, [item.id]);
    agreed.set(item.id, { content: '', ...before, done: change.kind === 'finish' });
  }
}

/** Resolves to how the two now stand, or to nothing once the item needs no reminder. */
async function showItem(
  core: Core,
  list: ReminderList,
  item: Item,
  [kept, ...spare]: readonly Copy[],
  agreed?: Agreed,
): Promise<Agreed | undefined> {
  const state = core.state.getState();
  const { title, direction, dueAt, completedAt } = item;
  const name = state.people.get(item.personId ?? '')?.name;
  const wanted = { done: completedAt !== null, content: JSON.stringify([title, direction, dueAt, name]) };
  const fields = (copy: string): ReminderFields => {
    const notes = `${partyText(wordsIn(state), direction, name)}\n${linkText({ itemId: item.id, copy })}`;
    return { title, notes, dueAt, completedAt };
  };

  const belongs = belongsInReminders(item, core.now());
  if (!belongs) await kept?.remove();
  else if (!kept) {
    if (needsNewReminder(wanted, agreed)) await list.add(fields(core.newId().slice(-COPY_LENGTH)));
  } else if (spare.length || agreed?.content !== wanted.content) await kept.update(fields(kept.copy));
  else if (wanted.done !== (kept.completedAt !== null)) await kept.update({ completedAt });
  for (const reminder of spare) await reminder.remove();
  return belongs ? wanted : undefined;
}

/**
 * Takes ticks and unticks from Reminders, then makes the list show the items. Every reminder names its item, so a run
 * that is cut short anywhere is finished by the next one, with no duplicate.
 */
export async function mirrorReminders(core: Core, reminders: Reminders): Promise<void> {
  const memory = await core.read(mirrorMemory.read);
  const found = await ourLists(reminders, memory.listIds);
  const list = found[0] ?? (await reminders.addList(wordsIn(core.state.getState()).t('reminders.listName')));
  const listIds = idsOf([list, ...found.slice(1)]);
  // What was agreed with a list that is gone says nothing of this one.
  const agreed = new Map(listIds.some((id) => memory.listIds.includes(id)) ? memory.agreed : []);
  const copies = await readCopies(found);

  const { items, deleted } = await core.write('reminders', async (writer) => {
    await takeTicks(writer, copies, agreed);
    await mirrorMemory.write(writer.db, { listIds, agreed: [...agreed] });
    const ids = [...new Set([...copies.keys(), ...idsOf(core.state.getState().open)])];
    return { items: await findRecords(writer.db, 'item', ids), deleted: await findMarkers(writer.db, 'item', ids) };
  });

  // A reminder whose item is neither here nor deleted belongs to another device, and is left alone.
  for (const { id } of deleted) for (const reminder of copies.get(id) ?? []) await reminder.remove();
  const shown: Memory['agreed'] = [];
  for (const item of items) {
    const standing = await showItem(core, list, item, copies.get(item.id) ?? [], agreed.get(item.id));
    if (standing) shown.push([item.id, standing]);
  }
  await core.write('reminders', ({ db }) => mirrorMemory.write(db, { listIds, agreed: shown }));
}
