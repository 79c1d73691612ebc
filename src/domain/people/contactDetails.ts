import { LIMITS } from '../records/limits';
import type { Person } from '../records/types';
import { toWesternDigits, withoutUnseen } from '../common/text';

export type PersonFields = Record<'name' | 'phone' | 'email', string>;
export type PersonFault = 'nameMissing' | 'nameTooLong' | 'phoneInvalid' | 'emailInvalid';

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

export const personFrom = ({ name, phone, email }: PersonFields): Pick<Person, keyof PersonFields> => ({
  name: name.trim(),
  phone: toWesternDigits(withoutUnseen(phone)) || null,
  email: withoutUnseen(email) || null,
});

export function personFaults(fields: PersonFields): Partial<Record<keyof PersonFields, PersonFault>> {
  const { name, phone, email } = personFrom(fields);
  return {
    ...(!name && { name: 'nameMissing' }),
    ...(name.length > LIMITS.nameLength && { name: 'nameTooLong' }),
    ...(phone && !dialled(phone) && { phone: 'phoneInvalid' }),
    ...(email && !isEmail(email) && { email: 'emailInvalid' }),
  };
}
