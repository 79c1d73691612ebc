import { weekdayOf, type ClockTime, type Day } from '@/domain/time/days';
import type { Language } from '@/domain/records/types';
import { isolate, toArabicDigits } from '@/domain/common/text';
import { templateOf, type StringKey } from './templates';

export type { StringKey };

interface DateStyle {
  weekday?: 'long' | 'short';
  month?: 'long' | 'short';
  year?: boolean;
}

/** All that turns data into text, for one language and digit script. Screens and background work share it. */
export interface Words {
  language: Language;
  rightToLeft: boolean;
  arabicDigits: boolean;
  /** `count` picks the plural form. Numbers take the digit script; strings are inserted untouched. */
  t(key: StringKey, values?: Record<string, string | number>): string;
  /** A number in the digit script. Never for users' text. */
  digits(value: number | string): string;
  /** `15:00` or `3:00 PM`, as the device's clock has it. */
  time(time: ClockTime): string;
  /** The same digits and clock, in another language. */
  in(language: Language): Words;
  /** Users' text, made safe to place inside a sentence of this language. */
  quote(text: string): string;
  /** "A, B and C". */
  list(parts: readonly string[]): string;
  /** 0 is Sunday. */
  weekday(weekday: number, style?: 'long' | 'short' | 'letter'): string;
  /** 1 is January. */
  month(month: number, style?: 'long' | 'short'): string;
  /** "7 Jan" unless `style` asks for more. */
  date(day: Day, style?: DateStyle): string;
}

const WEEKDAY_KEYS = { long: 'weekdays', short: 'shortWeekdays', letter: 'weekdayLetters' } as const;
const MONTH_KEYS = { long: 'months', short: 'shortMonths' } as const;

function createWords(language: Language, wantsArabicDigits: boolean, twelveHours: boolean): Words {
  const arabicDigits = wantsArabicDigits && language === 'ar';
  const names = (key: StringKey): string[] => templateOf(language, key).split(' ');
  const rightToLeft = language === 'ar';
  const digits: Words['digits'] = (value) => (arabicDigits ? toArabicDigits(String(value)) : String(value));
  const weekday: Words['weekday'] = (index, style = 'long') => names(`calendar.${WEEKDAY_KEYS[style]}`)[index] ?? '';
  const month: Words['month'] = (index, style = 'long') => names(`calendar.${MONTH_KEYS[style]}`)[index - 1] ?? '';

  // Values go in in one pass, so that braces in users' text stay text.
  const t: Words['t'] = (key, values = {}) => {
    const count = typeof values.count === 'number' ? values.count : undefined;
    return templateOf(language, key, count).replace(/\{\{(\w+)\}\}/g, (_, name: string) => {
      const value = values[name] ?? '';
      return typeof value === 'number' ? digits(value) : value;
    });
  };

  return {
    language,
    rightToLeft,
    arabicDigits,
    t,
    digits,
    weekday,
    month,
    time(time) {
      if (!twelveHours) return digits(time);
      const hour = Number(time.slice(0, 2)) % 24;
      return digits(`${hour % 12 || 12}${time.slice(2)} ${t(hour < 12 ? 'calendar.am' : 'calendar.pm')}`);
    },
    in: (other) => wordsFor(other, wantsArabicDigits, twelveHours),
    quote: (text) => isolate(text, rightToLeft ? 'rtl' : 'ltr'),
    list(parts) {
      // Arabic joins every part in the same way.
      if (rightToLeft && parts.length > 2) return parts.join(`${t('common.comma')}و`);
      const [first, last = ''] = [parts.slice(0, -1).join(t('common.comma')), parts.at(-1)];
      return first ? t('common.and', { first, last }) : last;
    },
    date: (day, style = {}) =>
      [
        style.weekday && weekday(weekdayOf(day), style.weekday),
        digits(Number(day.slice(8))),
        month(Number(day.slice(5, 7)), style.month ?? 'short'),
        style.year && digits(day.slice(0, 4)),
      ]
        .filter(Boolean)
        .join(' '),
  };
}

const made = new Map<string, Words>();

/** Arabic-Indic digits apply to Arabic only. */
export function wordsFor(language: Language, arabicDigits = false, twelveHours = false): Words {
  const key = `${language} ${arabicDigits} ${twelveHours}`;
  const words = made.get(key) ?? createWords(language, arabicDigits, twelveHours);
  made.set(key, words);
  return words;
}
