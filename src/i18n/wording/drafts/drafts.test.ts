import fc from 'fast-check';
import { makeDue } from '@/domain/time/due';
import { DIRECTIONS, DRAFT_TONES, LANGUAGES } from '@/domain/records/types';
import { at, SEEDED, WEDNESDAY_10AM } from '@/testing/clock';
import { anItem } from '@/testing/records';
import { wordsFor } from '../../words';
import { draftMessage } from '.';

const chronicle = ({ from = [], chased = [], ...fields }) => ({
  item: anItem({ direction: 'owed_to_me', ...fields }),
  moves: from.map((fromDueAt) => ({ fromDueAt })),
  followUps: chased.map((time) => ({ at: at(time) })),
});
const message = (language, tone, promises, name?, aliases = []) =>
  draftMessage(
    { words: wordsFor(language), tone, reader: name && { name, aliases } },
    promises.map(chronicle),
    at(WEDNESDAY_10AM),
  );
const draft = (language, tone, fields, ...reader) => message(language, tone, [fields], ...reader).body;

test.each(LANGUAGES)('every %s draft differs, holds the title and leaves no blank', (language) => {
  const states = [{}, { dueAt: '2027-01-01' }, { dueAt: '2027-01-14' }, { status: 'done' }, { status: 'cancelled' }];
  const drafts = DRAFT_TONES.flatMap((tone) =>
    DIRECTIONS.flatMap((direction) =>
      states.flatMap((state) =>
        ['Sam', undefined].map((name) => draft(language, tone, { direction, title: 'The file', ...state }, name)),
      ),
    ),
  );
  expect(new Set(drafts).size).toBe(60);
  for (const text of drafts) {
    expect(text).toMatch(/the file/i);
    expect(text).not.toMatch(/\{\{|undefined|drafts| {2}| [.,،]/);
  }
});

test.each([
  ['Give Lina the keys', 'Lina', 'Hi Lina! I haven’t forgotten that I promised to give you the keys.'],
  ['Call Mom', 'Mom', 'Hi Mom! I haven’t forgotten that I promised to call you.'],
  ['Send my boss the report', 'my boss', 'Hi! I haven’t forgotten that I promised to send you the report.'],
  ['Give HR my passport copy', 'HR', 'Hi! I haven’t forgotten that I promised to give you my passport copy.'],
  ['Feedback on her portfolio', 'Carla Diaz', 'Hi Carla! I haven’t forgotten about the feedback on your portfolio.'],
  ['Return Dr. Patel’s book', 'Dr. Patel', 'Hi Dr. Patel! I haven’t forgotten that I promised to return your book.'],
  ['Send Sam Omar’s number and his CV', 'Sam', 'to send you Omar’s number and his CV.'],
  ['Have the mockups ready', 'Beth', 'I haven’t forgotten about the mockups.'],
  [
    'Dropping off dr. patel’s trays',
    'dr. patel',
    'Hi Dr. Patel! I haven’t forgotten that I promised to drop off your trays.',
  ],
  ['Pay the water bill', 'Bill', 'to pay the water bill.'],
  ['Ask Victor for the ladder back', 'Victor', 'Hi Victor! Just checking in about the ladder.'],
  ['Chase the roofer if he hasn’t called', 'the roofer', 'Hi! Just checking in about what we discussed.'],
  ['Never sent Paolo the wedding video', 'Paolo', 'about the wedding video.'],
  ['اكلم ماما', 'ماما', 'Hi Mom! I haven’t forgotten that I promised to call you.'],
])('"%s" speaks to %s in English', (title, name, wanted) => {
  expect(draft('en', 'friendly', { title, direction: 'i_owe' }, name)).toContain(wanted);
});

test.each([
  ['إرسال العقد لأحمد', 'أحمد العتيبي', 'friendly', 'أهلًا أحمد، لم أنسَ وعدي بإرسال العقد لك.'],
  ['إرسال العقد إلى أحمد', 'Ahmed', 'formal', 'التزامي بإرسال العقد إليكم.'],
  ['إعطاء منيرة الكتب', 'منيرة', 'firm', 'ما زلت عند وعدي بإعطائك الكتب.'],
  ['الاتصال بأمي بخصوص الوليمة', 'أمي', 'friendly', 'أهلًا أمي، لم أنسَ وعدي بالاتصال بك بشأن الوليمة.'],
  ['أمر على ام سعد اعطيها الدوا', 'ام سعد', 'friendly', 'بالمرور عليك لإعطائك الدوا.'],
  ['تسليم التقرير للمدير', 'المدير', 'friendly', 'أهلًا، لم أنسَ وعدي بتسليم التقرير لك.'],
  ['مراجعة سيرتها الذاتية', 'الدكتورة ليلى', 'friendly', 'أهلًا دكتورة ليلى، لم أنسَ وعدي بمراجعة سيرتك الذاتية.'],
  ['Call Mom', 'Mom', 'friendly', 'أهلًا أمي، لم أنسَ وعدي بالاتصال بك.'],
  ['Give Lina the keys', 'Lina', 'friendly', 'لم أنسَ موضوع «\u2068the keys\u2069».'],
])('"%s" speaks to %s in Arabic', (title, name, tone, wanted) => {
  expect(draft('ar', tone, { title, direction: 'i_owe' }, name)).toContain(wanted);
});

test.each([
  ['ترجع لي القدر', 'إرجاع القدر.'],
  ['يرجعلي كنان الشاحن', 'إرجاع الشاحن.'],
  ['يكلمني عشان الشحنة', 'الاتصال بي بشأن الشحنة.'],
  ['تفرجيني الصور', 'موضوع الصور.'],
])('no verb of "%s" is left to show the reader’s gender', (title, wanted) => {
  expect(draft('ar', 'firm', { title }, 'كنان')).toContain(wanted);
});

test.each([
  ['Send me the org chart', 'i_owe', 'promised to send you the org chart.'],
  ['Check my slides for me', 'i_owe', 'promised to check your slides for you.'],
  ['Send you my CV', 'owed_to_me', 'send me your CV'],
  ['Let you know about the tickets', 'owed_to_me', 'let me know about the tickets'],
  ['Send me your CV', 'owed_to_me', 'send me your CV'],
  ['Send you my CV', 'i_owe', 'send you my CV'],
  ['Bring the passport with me', 'i_owe', 'bring the passport with me'],
  ['Ask Karen to send it to me', 'i_owe', 'send it to me'],
])('"%s" in %s is said from the user’s side', (title, direction, wanted) => {
  expect(draft('en', 'friendly', { title, direction, dueAt: '2027-01-04' }, 'Karen')).toContain(wanted);
});

test.each([
  ['أراجعها', 'بمراجعتها'],
  ['أرسلها', 'بإرسالها'],
  ['أزورها', 'بزيارتك'],
])('the pronoun of "%s" is the reader only where a person fits', (title, wanted) => {
  expect(draft('ar', 'friendly', { title, direction: 'i_owe' }, 'هند')).toContain(wanted);
});

test('dates that no longer hold are never called yesterday or tomorrow', () => {
  expect(draft('en', 'friendly', { dueAt: '2027-01-10', from: ['2027-01-05', '2027-01-07'] })).toContain(
    'Tuesday 5 January, then Thursday 7 January',
  );
});

test('a formal Arabic draft holds the title, in its own direction', () => {
  expect(draft('ar', 'formal', { title: 'إرسال العقد' }, 'أحمد')).toContain('إرسال العقد');
  expect(draft('ar', 'formal', { title: 'Send report (v2)' }, 'Sam')).toContain('«\u2068Send report (v2)\u2069»');
  expect(draft('en', 'firm', { title: 'إرسال ملف PDF إلى Sam' })).toContain('“\u2068إرسال ملف PDF إلى Sam\u2069”');
});

test('a greeting takes the name in its own script, whole when formal', () => {
  expect(draft('en', 'formal', {}, 'زاهر قاسم', ['Zaher Qasim'])).toMatch(/^Dear Zaher Qasim,/);
  expect(draft('ar', 'friendly', {}, 'Zaher Qasim', ['زاهر قاسم'])).toMatch(/^أهلًا زاهر،/);
  expect(draft('en', 'friendly', {}, 'abu fahad')).toMatch(/^Hi Abu Fahad!/);
  expect(draft('en', 'formal', {}, 'Sam from accounts')).toMatch(/^Dear Sam,/);
  expect(draft('ar', 'friendly', {}, 'نور الدين حسن')).toMatch(/^أهلًا نور الدين،/);
});

test('a draft says when, and turns to the past once the time has gone', () => {
  expect(draft('en', 'firm', { dueAt: makeDue('2027-01-07', '15:00') })).toContain('is due tomorrow at 15:00.');
  expect(draft('en', 'firm', { dueAt: makeDue('2027-01-06', '09:00') })).toContain('was due today at 09:00.');
  expect(draft('en', 'formal', { dueAt: '2027-01-07' })).toContain('is due on Thursday 7 January.');
  expect(draft('ar', 'formal', { dueAt: '2026-12-31' })).toContain('يوم الخميس 31 ديسمبر 2026');
});

test('after slips, a draft cites the dates and the chases, but not itself', () => {
  const slipped = {
    title: 'The signed contract',
    dueAt: '2027-01-10',
    from: ['2027-01-01', '2027-01-04'],
    chased: ['2027-01-03T09:00', WEDNESDAY_10AM],
  };
  expect(draft('en', 'firm', slipped, 'Ahmed')).toBe(
    'Hello Ahmed. I am following up on the signed contract. This was first due on Friday 1 January, then on Monday 4 January, and is now due on Sunday 10 January. I already asked on Sunday 3 January. It cannot move again, so please confirm that you will keep to that date.',
  );
});

test('a promise that was kept gets thanks', () => {
  const kept = { title: 'Print and sign the lease', status: 'done', dueAt: '2027-01-01' };
  expect(message('en', 'friendly', [kept], 'Sam')).toEqual({
    subject: 'Thank you',
    body: 'Hi Sam! Thanks so much for printing and signing the lease. I really appreciate it!',
  });
  expect(draft('en', 'firm', { ...kept, title: 'Drop off the keys' })).toContain('for dropping off the keys.');
});

test('any title and any name give a whole draft', () => {
  const piece = fc.constantFrom(
    ...'Sam you Abu Dr. the my have call about ’s , - ( 😀 3 أبو لأحمد ال على يكلمني إرسال {{what}} constructor'.split(
      ' ',
    ),
  );
  const text = (maxLength) => fc.array(piece, { minLength: 1, maxLength }).map((pieces) => pieces.join(' '));
  const manner = fc.tuple(
    fc.constantFrom(...LANGUAGES),
    fc.constantFrom(...DRAFT_TONES),
    fc.constantFrom('open', 'done'),
  );
  fc.assert(
    fc.property(text(6), text(3), manner, (title, name, [language, tone, status]) => {
      expect(draft(language, tone, { title, status }, name)).not.toMatch(/undefined|null|«»|“”|\u2068\u2069| {2}/);
    }),
    { ...SEEDED, numRuns: 400 },
  );
});

test('one message lists several promises, theirs first', () => {
  const promises = [
    { title: 'Give Ahmed the keys', direction: 'i_owe' },
    { title: 'Signed contract', dueAt: '2027-01-05', from: ['2027-01-03'] },
  ];
  expect(message('en', 'friendly', promises, 'Ahmed').body).toBe(`Hi Ahmed! Just checking in about these:
• The signed contract (was due yesterday; first due on Sunday 3 January)

And on my side, I haven’t forgotten:
• Give you the keys

Could you let me know where they stand? Thanks!`);
});
