import type { Unversioned } from '../records/kinds';
import { LIMITS } from '../records/limits';
import type { Person } from '../records/types';
import type { Instant } from '../time/days';
import { fold, toWesternDigits, withoutUnseen } from '../common/text';

export const PERSON_LISTS = ['names', 'phones', 'emails'] as const;

export type PersonList = (typeof PERSON_LISTS)[number];
/** As typed. The first of each list is the one in use, and a blank one counts for nothing. */
export type PersonFields = Record<PersonList, readonly string[]>;
type PersonFault = 'nameMissing' | 'nameTooLong' | 'phoneInvalid' | 'emailInvalid';

const LONGEST_EMAIL = 254;

/** Only the digits and a leading plus. Null when the text is not a phone number. */
export function dialled(phone: string): string | null {
  const number = toWesternDigits(withoutUnseen(phone))
    .replace(/^(\+[\d ]{1,4})\(0\)/, '$1')
    .replace(/[\s().\-\u2010-\u2015]/g, '');
  return /^\+?\d{3,17}$/.test(number) ? number : null;
}

export const isEmail = (text: string): boolean =>
  text.length <= LONGEST_EMAIL && /^[^\s@,;]+@[^\s@,;.]+(\.[^\s@,;.]+)+$/.test(text);

export type Details = Pick<Person, 'name' | 'aliases' | 'phone' | 'otherPhones' | 'email' | 'otherEmails'>;

export const fieldsOf = (person: Details): PersonFields => ({
  names: [person.name, ...person.aliases],
  phones: [person.phone ?? '', ...person.otherPhones],
  emails: [person.email ?? '', ...person.otherEmails],
});

const TIDY: Record<PersonList, (text: string) => string> = {
  names: (name) => name.trim(),
  phones: (phone) => toWesternDigits(withoutUnseen(phone)),
  emails: withoutUnseen,
};

function distinct(fields: PersonFields, list: PersonList): string[] {
  const keyOf = (text: string): string => (list === 'phones' && dialled(text)) || fold(text);
  const texts = fields[list].map(TIDY[list]).filter(Boolean);
  return texts.filter((text, at) => texts.findIndex((other) => keyOf(other) === keyOf(text)) === at);
}

export function personFrom(fields: PersonFields): Details {
  const [name = '', ...aliases] = distinct(fields, 'names');
  const [phone = null, ...otherPhones] = distinct(fields, 'phones');
  const [email = null, ...otherEmails] = distinct(fields, 'emails');
  return { name, aliases, phone, otherPhones, email, otherEmails };
}

export const newPerson = (id: string, name: string, createdAt: Instant): Unversioned<'person'> => ({
  id,
  name,
  phone: null,
  email: null,
  aliases: [],
  otherPhones: [],
  otherEmails: [],
  createdAt,
});

function faultIn(list: PersonList, text: string, at: number): PersonFault | null {
  if (!text) return list === 'names' && at === 0 ? 'nameMissing' : null;
  if (list === 'names') return text.length > LIMITS.nameLength ? 'nameTooLong' : null;
  if (list === 'phones') return dialled(text) ? null : 'phoneInvalid';
  return isEmail(text) ? null : 'emailInvalid';
}

export interface FieldFault {
  list: PersonList;
  at: number;
  fault: PersonFault;
}

export const personFaults = (fields: Partial<PersonFields>): FieldFault[] =>
  PERSON_LISTS.flatMap((list) =>
    (fields[list] ?? []).flatMap((text, at) => {
      const fault = faultIn(list, TIDY[list](text), at);
      return fault ? [{ list, at, fault }] : [];
    }),
  );
