import { isSupportedCountry, parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/core';
import mobileNumbers from 'libphonenumber-js/metadata.mobile.json';
import { dialled } from './contactDetails';

/**
 * The digits from the country code on. A number that is written without one takes that of the locale's region, but
 * only if it is a mobile number there. Otherwise it gives null.
 */
export function international(phone: string, locale: string): string | null {
  const number = dialled(phone) ?? '';
  const written = /^(?:\+|00)([1-9]\d{6,14})$/.exec(number)?.[1];
  if (written) return written;
  const region = (/-([A-Z]{2})\b/.exec(locale)?.[1] ?? '') as CountryCode;
  if (!isSupportedCountry(region, mobileNumbers)) return null;
  const local = parsePhoneNumberFromString(number, region, mobileNumbers);
  return local?.isValid() ? local.number.slice(1) : null;
}
