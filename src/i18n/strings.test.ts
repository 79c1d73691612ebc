import { ar } from './ar';
import { en } from './en';
import { wordsFor } from './words';

const PLURAL = /_(zero|one|two|few|many|other)$/;
const flatten = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
const [english, arabic] = [new Map(flatten(en)), new Map(flatten(ar))];
const bases = (strings) => [...new Set([...strings.keys()].map((key) => key.replace(PLURAL, '')))].sort();
const blanksIn = (strings, base) => {
  const texts = [...strings].filter(([key]) => key.replace(PLURAL, '') === base).map(([, text]) => text);
  return [...new Set(texts.join().match(/\{\{(?!count)\w+\}\}/g))].sort();
};

test('every string exists in both languages, with the same blanks', () => {
  expect(bases(arabic)).toEqual(bases(english));
  for (const base of bases(english)) expect([base, blanksIn(arabic, base)]).toEqual([base, blanksIn(english, base)]);
});

test('every counted string has all six Arabic forms', () => {
  const counted = [...english.keys()].filter((key) => key.endsWith('_other')).map((key) => key.replace(PLURAL, ''));
  const wanted = counted.flatMap((base) =>
    ['zero', 'one', 'two', 'few', 'many', 'other'].map((form) => `${base}_${form}`),
  );
  expect(wanted.filter((key) => !arabic.has(key))).toEqual([]);
});

test('Arabic counts by its last two digits', () => {
  const counted = [0, 10, 99, 102, 103, 111].map((count) => wordsFor('ar').t('common.days', { count }));
  expect(counted).toEqual(['0 يوم', '10 أيام', '99 يومًا', '102 يوم', '103 أيام', '111 يومًا']);
});

test('waits read correctly in Arabic, the dual included', () => {
  const { t } = wordsFor('ar', true);
  const waits = [1, 2, 3, 11, 100].map((count) => t('common.days', { count }));
  expect(waits).toEqual(['يوم واحد', 'يومان', '٣ أيام', '١١ يومًا', '١٠٠ يوم']);
  expect(t('common.daysAgo', { count: 2 })).toBe('منذ يومين');
});

test('users’ text stays as typed inside a string', () => {
  const title = '{{action}} $t(common.save) $& <b>12</b>';
  expect(wordsFor('ar', true).t('item.actionOn', { action: '{{title}}', title })).toBe(`{{title}}: ${title}`);
});

test('dates are Gregorian, in the chosen digits', () => {
  const style = { weekday: 'long', month: 'long', year: true };
  expect(wordsFor('ar', true).date('2027-01-06', style)).toBe('الأربعاء ٦ يناير ٢٠٢٧');
  expect(wordsFor('en', true).date('2027-01-06', style)).toBe('Wednesday 6 January 2027');
});

test('text that runs the other way is isolated', () => {
  expect(wordsFor('ar').quote('Send report (v2)')).toBe('\u2068Send report (v2)\u2069');
  expect(wordsFor('en').quote('إرسال ملف PDF إلى Sam')).toBe('\u2068إرسال ملف PDF إلى Sam\u2069');
  expect(wordsFor('en').quote('Sam')).toBe('Sam');
});
