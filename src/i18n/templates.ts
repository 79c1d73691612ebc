import type { Language } from '@/domain/records/types';
import { ar } from './ar';
import { en } from './en';

type KeysOf<T> = {
  [K in keyof T & string]: T[K] extends string
    ? K extends `${infer Base}_${'zero' | 'one' | 'other'}`
      ? Base
      : K
    : `${K}.${KeysOf<T[K]>}`;
}[keyof T & string];

export type StringKey = KeysOf<typeof en>;

interface Strings {
  readonly [key: string]: Strings | string | undefined;
}

/** Unicode's plural rules for the two languages. Hermes has no `Intl.PluralRules`. */
function pluralForm(language: Language, count: number): string {
  if (count === 0) return 'zero';
  if (count === 1) return 'one';
  if (language === 'en') return 'other';
  if (count === 2) return 'two';
  const lastTwoDigits = count % 100;
  return lastTwoDigits < 3 ? 'other' : lastTwoDigits <= 10 ? 'few' : 'many';
}

/** A string with its `{{blanks}}` still in it, in the form that `count` calls for. */
export function templateOf(language: Language, key: StringKey, count?: number): string {
  const path = key.split('.');
  const name = path.pop() ?? key;
  const group = path.reduce<Strings>((outer, part) => outer[part] as Strings, language === 'ar' ? ar : en);
  const counted =
    count === undefined ? undefined : (group[`${name}_${pluralForm(language, count)}`] ?? group[`${name}_other`]);
  return (counted ?? group[name] ?? key) as string;
}
