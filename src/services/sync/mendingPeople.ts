import { findItemsNaming, findNamedPeople } from '@/data/records/personLinks';
import { selectGone, selectLiving, type Stored } from '@/data/records/revisions';
import { markersFor, selectRecords } from '@/data/records/storage';
import type { Writer } from '@/data/records/writer';
import { byId, idsOf } from '@/domain/common/collections';
import { fold } from '@/domain/common/text';
import { changed, withFate } from '@/domain/merge/changing';
import { registerOf } from '@/domain/merge/parts';
import { ORIGINAL, standing } from '@/domain/merge/register';
import { lineageOf, livesOf, recordOf, type Revision } from '@/domain/merge/revision';
import { newPerson } from '@/domain/people/contactDetails';
import { joinedDetails, lineOfHeirs, ringKeepers, twinsAmong } from '@/domain/people/merging';
import type { Instant } from '@/domain/time/days';

const findGone = async ({ db }: Writer): Promise<Map<string, Revision>> =>
  byId(await selectGone(db, markersFor('person')));

const wasNotChosen = (gone: Revision): boolean =>
  standing(lineageOf(gone).life).every(({ restored, value }) => restored || value?.fate === 'unmade');

/** One of a ring stays. So does a person who went only with a Replace or an Undo, if an item still names them. */
async function bringBackNeeded(writer: Writer): Promise<void> {
  const gone = await findGone(writer);
  const unchosen = [...gone.values()].filter(wasNotChosen).map(({ id }) => id);
  const needed = [...ringKeepers(gone), ...(await findNamedPeople(writer.db, unchosen))];
  await writer.revise('person', needed, (was, id) =>
    was?.fields ? changed('person', id, was, {}, writer.author) : was,
  );
}

/** A change to someone who was merged meanwhile goes to their heir. */
async function handOnChanges(writer: Writer): Promise<void> {
  const gone = await findGone(writer);
  for (const person of gone.values()) {
    const { id, heirId, fields } = person;
    const { living } = lineOfHeirs(id, gone);
    if (!heirId || !fields || !living || livesOf(lineageOf(person).life).length < 2) continue;
    const [heir] = await writer.update('person', [living], (kept) => joinedDetails(kept, recordOf('person', person)));
    if (heir) await writer.revise('person', [id], () => withFate(person, { fate: 'merged', heirId }, writer.author));
  }
}

function personChosenAt({ revision, record }: Stored<'item'>): Instant {
  const { by, at = 0 } = standing(registerOf(lineageOf(revision), 'personId')).at(-1) ?? {};
  return by === ORIGINAL ? Math.min(at, record?.createdAt ?? at) : at;
}

/** A promise that was given to someone after they were deleted elsewhere keeps their name, as a new person. */
async function nameAnew(writer: Writer): Promise<void> {
  for (const person of (await findGone(writer)).values()) {
    if (person.heirId || !person.fields) continue;
    const { id, name, updatedAt: deletedAt } = recordOf('person', person);
    const since = (await findItemsNaming(writer.db, id, deletedAt)).filter((item) => personChosenAt(item) > deletedAt);
    if (!since.length) continue;
    const namesake = (await selectRecords(writer.db, 'person')).find((other) => fold(other.name) === fold(name));
    const personId = namesake?.id ?? `${id}-anew`;
    if (!namesake) await writer.derive('person', newPerson(personId, name, deletedAt), id);
    await writer.update('item', idsOf(since.map(({ revision }) => revision)), () => ({ personId }));
  }
}

/** A person whom the user renamed is left alone: the user may mean two people of one name. */
async function mergeTwins(writer: Writer): Promise<void> {
  const asFirstNamed = (await selectLiving(writer.db, 'person')).flatMap(({ record, revision }) => {
    const lineage = lineageOf(revision);
    const wasRenamed = standing(registerOf(lineage, 'name')).some(({ by }) => by !== ORIGINAL);
    return record && !wasRenamed ? { ...record, madeBy: lineage.madeBy } : [];
  });
  for (const [kept, ...twins] of twinsAmong(asFirstNamed)) {
    if (!kept) continue;
    for (const twin of twins) await writer.update('person', [kept.id], (person) => joinedDetails(person, twin));
    await writer.remove('person', idsOf(twins), kept.id);
    // A deletion of the kept one that had not seen the others must not take them along.
    await writer.revise('person', [kept.id], (was) => was && withFate(was, { fate: 'changed' }, writer.author));
  }
}

export async function mendPeople(writer: Writer): Promise<void> {
  await bringBackNeeded(writer);
  await handOnChanges(writer);
  await nameAnew(writer);
  await mergeTwins(writer);
}
