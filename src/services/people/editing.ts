import { fieldsOf, personFaults, personFrom, type PersonFields } from '@/domain/people/contactDetails';
import type { Person } from '@/domain/records/types';
import type { Core } from '../core/types';

/** Saves only the given fields, so that a change made elsewhere meanwhile is kept. */
export const editPerson = (core: Core, id: string, edits: Partial<PersonFields>): Promise<Person[]> =>
  core.write('app', (writer) =>
    writer.update('person', [id], (person) => {
      const [fault] = personFaults(edits);
      if (fault) throw new RangeError(fault.fault);
      const { name, aliases, phone, otherPhones, email, otherEmails } = personFrom({ ...fieldsOf(person), ...edits });
      return {
        ...(edits.names && { name, aliases }),
        ...(edits.phones && { phone, otherPhones }),
        ...(edits.emails && { email, otherEmails }),
      };
    }),
  );
