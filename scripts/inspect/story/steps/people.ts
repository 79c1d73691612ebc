import { z } from 'zod';
import { fold } from '@/domain/common/text';
import { fieldsOf } from '@/domain/people/contactDetails';
import type { Person } from '@/domain/records/types';
import type { Core } from '@/services/core/types';
import { deletePerson, mergePeople } from '@/services/people/changes';
import { editPerson } from '@/services/people/editing';
import { step } from '../step';

/** By their name, or else by one that a merge left them. */
function personCalled(core: Core, name: string, other?: Person): Person {
  const people = [...core.state.getState().people.values()].filter((person) => person !== other);
  const isName = (each: string): boolean => fold(each) === fold(name);
  const person = people.find((each) => isName(each.name)) ?? people.find(({ aliases }) => aliases.some(isName));
  if (!person) throw new Error(`no one ${other ? 'else ' : ''}is called "${name}" on this device`);
  return person;
}

const name = z.string();
const detail = z.string().nullable();
const details = z.strictObject({ name, aliases: z.array(name), phone: detail, email: detail }).partial();

export const peopleSteps = {
  editPerson: step({ name, set: details }, ({ core }, given) => {
    const person = personCalled(core, given.name);
    return editPerson(core, person.id, fieldsOf({ ...person, ...given.set }));
  }),
  deletePerson: step({ name }, async ({ core, device }, given) => {
    device.lastUndo = await deletePerson(core, personCalled(core, given.name).id);
  }),
  mergePeople: step({ name, into: name }, async ({ core, device }, given) => {
    const merged = personCalled(core, given.name);
    device.lastUndo = await mergePeople(core, merged.id, personCalled(core, given.into, merged).id);
  }),
};
