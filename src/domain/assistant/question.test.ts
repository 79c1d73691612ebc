import fc from 'fast-check';
import { SEEDED } from '@/testing/clock';
import { anItem, aPerson } from '@/testing/records';
import { DEFAULT_SETTINGS } from '../records/settings';
import { itemsFor, readMessage } from './question';

const NAMES = {
  sam: 'Sam Hill',
  lee: 'Sam Lee',
  will: 'Will',
  ahmed: 'أحمد',
  ali: 'علي',
  layla: 'ليلى',
  abd: 'عبد الله',
};
const people = new Map(Object.entries(NAMES).map(([id, name]) => [id, aPerson({ id, name })]));
const context = { open: [], people, today: '2027-01-06', settings: DEFAULT_SETTINGS };

function meaningOf(text) {
  const meaning = readMessage(text, context);
  if (typeof meaning === 'string') return meaning;
  const { direction, period, personIds } = meaning;
  return [direction, period?.name === 'day' ? period.last : period?.name, ...personIds].filter(Boolean).join(' ');
}

const MEANINGS = {
  '2027-01-06': [
    "What's due today?",
    'what is owed today',
    'today',
    'Anything due today?',
    'ما المستحق اليوم؟',
    'وش عندي اليوم',
  ],
  'i_owe 2027-01-06': [
    'What do I owe today?',
    'what do I have to do today',
    'ماذا عليّ اليوم؟',
    'ايه اللي عليا النهارده',
  ],
  '2027-01-07': ['what’s due tomorrow', 'What is due on Thursday?', 'ما المستحق غدًا؟', 'ماذا لدي يوم الخميس'],
  byToday: ['What is due?', 'ما المستحق؟'],
  thisWeek: ["what's due this week", 'ما المستحق هذا الأسبوع؟'],
  nextWeek: ['what is due next week?', 'ماذا لدي الأسبوع القادم'],
  late: [
    'What is late?',
    'overdue',
    'show me everything overdue',
    'is anything past due?',
    'ما المتأخر؟',
    'اعرض لي الوعود المتأخرة',
  ],
  'owed_to_me late': ['Who is late?', 'من المتأخر؟', 'مين متأخر'],
  owed_to_me: [
    'Who owes me?',
    'what am I waiting for',
    'what am I owed',
    'من يدين لي؟',
    'من وعدني بشيء؟',
    'مين مديون لي',
    'ماذا لي؟',
  ],
  i_owe: ['What do I owe?', 'who do I owe', 'who is waiting on me?', 'ماذا عليّ؟', 'ما المطلوب مني؟', 'لمن أنا مدين؟'],
  'sam lee': ['What stands with Sam?', 'sam', 'where do I stand with Sam?', "Sam's promises"],
  'owed_to_me lee': ['What does Sam Lee owe me?', 'what did Lee promise?', 'what am I waiting for from Sam Lee'],
  'i_owe will': ['what do I owe Will?'],
  ahmed: ['ما الوضع مع احمد؟', 'ماذا بيني وبين أحمد', 'What stands with \u2068أحمد\u2069?'],
  'i_owe ahmed': ['ماذا عليّ لأحمد؟', 'بماذا وعدت أحمد؟'],
  'owed_to_me ahmed': ['ماذا على أحمد؟', 'ماذا لي عند أحمد؟', 'بماذا وعدني أحمد'],
  'owed_to_me ali': ['ماذا لي عند علي؟', 'ماذا على علي؟'],
  'i_owe ali': ['ماذا عليّ لعلي؟'],
  layla: ['ما الوضع مع ليلى'],
  abd: ['كيف الوضع مع عبد الله؟'],
  unclear: [
    'What does Zed owe me?',
    'Which should I do first?',
    'what is due in March?',
    'ماذا لي عند خالد؟',
    'كيف حالك؟',
  ],
  promise: [
    "I'll send Sam the file tomorrow",
    'Sam owes me the report',
    'I owe Sam a call',
    'When I land, call Sam',
    'Can you send Sam the file?',
    'see Sam tomorrow',
    'Give Sam the list today',
    'tell Will tomorrow',
    'سيرسل لي أحمد العقد يوم الخميس',
    'من فضلك ذكرني بالتقرير',
    'عليّ إرسال الملف اليوم',
    '',
  ],
};

test.each(Object.entries(MEANINGS))('these mean: %s', (meaning, texts) => {
  expect(texts.map((text) => [text, meaningOf(text)])).toEqual(texts.map((text) => [text, meaning]));
});

test('a period picks the items due in it, and never an undated one', () => {
  const open = ['2027-01-05', '2027-01-06T20:30:00.000Z', '2027-01-09', '2027-01-10', null].map((dueAt) =>
    anItem({ dueAt }),
  );
  const picked = (text) => itemsFor(readMessage(text, context), open).map((item) => open.indexOf(item));
  expect(['late', 'today', 'due', 'this week', 'next week', 'what do I owe'].map(picked)).toEqual([
    [0],
    [1],
    [0, 1],
    [1, 2],
    [3],
    [0, 1, 2, 3, 4],
  ]);
});

test('a question with a word that is not understood is never answered as if the word were not there', () => {
  const questions = fc.constantFrom(...MEANINGS.late, ...MEANINGS.owed_to_me, ...MEANINGS.ahmed);
  fc.assert(
    fc.property(questions, fc.stringMatching(/^[xzq]{2,8}$/), (text, word) => {
      expect(['unclear', 'promise']).toContain(meaningOf(`${text} ${word}`));
    }),
    SEEDED,
  );
});
