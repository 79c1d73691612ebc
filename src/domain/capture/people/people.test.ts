import { parse } from '@/testing/capture';
import { inOtherScript } from './scripts';

const people = ['Sara Qasim', 'Sara Whitfield', 'د. نجلاء', 'عبد الله', 'أبو حازم', 'علي'];

test('a name that two stored people fit offers both', () => {
  const { person, personChoices } = parse('send sara the link', { people });
  expect(person).toEqual({ id: null, name: 'sara' });
  expect(personChoices.map(({ id }) => id)).toEqual(['p0', 'p1']);
});

test.each([
  ['call sara qasim', 'p0'],
  ['بسلم البحث للدكتورة نجلاء', 'p2'],
  ['هبعت لعبدالله الملف', 'p3'],
  ['سأتصل بأبي حازم', 'p4'],
  ['اكلم علي بكرة', 'p5'],
  ['Sara Jones promised the brief', null],
])('%s finds %s', (text, id) => {
  expect(parse(text, { people })).toMatchObject({ person: { id }, personChoices: [] });
});

test.each([
  'upload it to Dropbox',
  'send the May figures',
  'ارد على الايميل',
  'حقوق الملكية',
  'Add reminder to swim',
  'may need to send the forms',
  'the BOQ will be ready',
  'pay the water bill',
  'book a table for two',
  'send the report for May',
  'buy dates for Ramadan',
  'سأذهب معك',
  'سأذهب لشراء الخبز',
  'سأغسل يدي',
  'سأزور المتحف',
  'تأكد من وجود مساحة',
  'سأصل بسلام',
  'سيصل القطار',
  'ضبط تذكير لموعد الأسنان',
])('no one is named in: %s', (text) => {
  expect(parse(text, { people }).person).toBeNull();
});

test.each([
  ['john miller to send the deck', 'John Smith', 'john miller'],
  ['call john okafor tomorrow', 'John Smith', 'john okafor'],
  ['email John Baker about the roof', 'John Smith', 'John Baker'],
  ['اكلم خالد الحربي', 'خالد العتيبي', 'خالد الحربي'],
  ['أحمد زويل بيرسل العقد', 'أحمد سالم', 'أحمد زويل'],
  ['عبدالرحمن بن عبدالعزيز المهيدب بيرسل الخطاب', 'عبدالرحمن سالم', 'عبدالرحمن بن عبدالعزيز المهيدب'],
  ['خالد محمد سعد العتيبي بيرسل العقد', 'خالد الحربي', 'خالد محمد سعد العتيبي'],
  ['كلم محمد حسن', 'Mohammed Ali', 'محمد حسن'],
])('another family name is another person: %s', (text, stored, name) => {
  expect(parse(text, { people: [stored] }).person).toEqual({ id: null, name });
});

test.each([
  ['سيرسل أحمد العقد', ['Ahmed'], 'script', 'أحمد'],
  ['هبعت لسارة الملف', ['Sarah Jones'], 'script', 'سارة'],
  ['call abdullah', ['عبد الله الحربي'], 'script', 'abdullah'],
  ['سيرسل أحمد العتيبي العقد', ['Ahmed Al Otaibi', 'Ahmed Saleh'], 'script', 'أحمد العتيبي'],
  ['call Bobby', [['Robert King', 'Bobby']], 'alias', 'Bobby'],
])('%s finds the stored person, and says how', (text, stored, by, typed) => {
  expect(parse(text, { people: stored })).toMatchObject({ person: { id: 'p0' }, personFound: { by, typed } });
});

test('a name in its own script comes before one in the other', () => {
  expect(parse('call Ahmed', { people: ['أحمد', 'Ahmed Saleh'] })).toMatchObject({
    person: { id: 'p1' },
    personFound: null,
  });
});

test('a person whose name and alias start alike is one choice', () => {
  expect(parse('call Tom', { people: [['Tom Baker', 'Tom B']] })).toMatchObject({
    person: { id: 'p0' },
    personChoices: [],
  });
});

test('a common name has a spelling in the other script', () => {
  expect(['احمد', 'Mohamed', 'عبد الله', 'Zebulon'].map(inOtherScript)).toEqual(['Ahmed', 'محمد', 'Abdullah', null]);
});
