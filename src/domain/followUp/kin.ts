import { fold } from '../common/text';
import type { Language } from '../records/types';

/** The relatives whom people greet by their relation. The first word in each language stands in for the other's. */
const KIN: Record<Language, string>[] = [
  { en: 'Mom Mum Mama Mummy Mommy Mam Mother', ar: 'أمي ماما يمه والدتي الوالدة' },
  { en: 'Dad Daddy Baba Papa Father', ar: 'أبي بابا أبوي أبويا يبه والدي الوالد' },
  { en: 'Grandma Granny Gran Nan Nana Teta Grandmother', ar: 'جدتي تيتا تيتة ستي نينة' },
  { en: 'Grandpa Grandad Granddad Grandfather', ar: 'جدي جدو سيدي' },
  { en: 'Uncle', ar: 'عمي عمو' },
  { en: 'Uncle', ar: 'خالي خالو' },
  { en: 'Auntie Aunt Aunty', ar: 'خالتي خالتو' },
  { en: 'Auntie', ar: 'عمتي عمتو' },
];

/** Nobody says "Hi Mother". */
const TOO_STIFF = /(mother|father|^aunt|^الوالده?)$/;

const keyOf = (name: string): string => fold(name).replace(/^my /, '');

const kinOf = (name: string): Record<Language, string> | undefined =>
  KIN.find(({ en, ar }) => fold(`${en} ${ar}`).split(' ').includes(keyOf(name)));

/** The other words for the same relative, in both languages. */
export const kinSpellings = (name: string): string[] =>
  Object.values(kinOf(name) ?? {}).flatMap((words) => words.split(' '));

/** What such a relative is called to their face. */
export function kinAddress(name: string, language: Language): string | undefined {
  const words = kinOf(name)?.[language].split(' ');
  return words?.find((word) => fold(word) === keyOf(name) && !TOO_STIFF.test(fold(word))) ?? words?.[0];
}
