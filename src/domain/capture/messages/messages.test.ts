import fc from 'fast-check';
import { at, moveTo, SEEDED, ZONES } from '@/testing/clock';
import { indexPeople } from '..';
import { DEFAULT_SETTINGS } from '../../records/settings';
import { createReader, promisesAmong, readRows } from '.';
import { choiceKeysOf, declinedIn } from './choices';
import { isReplaced, withTranscript } from './editing';
import { shareTypedText } from './typedTexts';

const people = indexPeople(['Dana', 'Sam', 'Priya', 'خالد', 'دانة'].map((name) => ({ id: name, name })));

/** It is Monday 11 January, and chats call the user Idris or يزيد. */
function read(text, { locale = 'en-GB', ownNames = ['Idris', 'يزيد'], ...options } = {}) {
  const context = { now: at('2027-01-11T10:00'), locale, week: DEFAULT_SETTINGS, people };
  return readRows(text, createReader(context, ownNames), options);
}

/** "→Sam 14 15:00" is owed to Sam on the 14th, and "←Sam" owed by him. */
const briefly = ({ promise: { direction, person, day, time } }) =>
  [(direction === 'i_owe' ? '→' : '←') + (person?.name ?? ''), day?.slice(8), time].filter(Boolean).join(' ');
const promisesIn = (text, options) => promisesAmong(read(text, options).rows).map(briefly).join(', ');
const titlesIn = (text, options) => promisesAmong(read(text, options).rows).map(({ promise }) => promise.title);

const STAMPED = [
  "[10/01/2027, 19:02:11] Dana: I'll send the lease tomorrow",
  "\u200e[10.01.27, 7:02:11\u202fPM] ~ Dana: I'll send the lease tomorrow",
  "[19:02, 10/01/2027] Dana: I'll send the lease tomorrow",
  "[2027-01-10, 7:02 p.m.] Dana: I'll send the lease tomorrow",
  "1/10/27, 7:02\u202fPM - Dana: I'll send the lease tomorrow",
  "Dana, [10.01.2027 19:02]\nI'll send the lease tomorrow",
  "Dana, [10 Jan 2027 at 19:02:11]:\nI'll send the lease tomorrow",
  "Dana  Yesterday at 7:02 PM\nI'll send the lease tomorrow",
  "Dana\n  7:02 PM\nI'll send the lease tomorrow",
  "Dana [7:02 PM]\nI'll send the lease tomorrow",
  "From: Dana <d@example.com>\nSent: Sunday, January 10, 2027 7:02 PM\nSubject: Lease\n\nI'll send the lease tomorrow.",
];

test.each(STAMPED)('the stamp of %j is no part of the title', (text) => {
  expect(titlesIn(text)).toEqual(['Send the lease']);
});

test.each(ZONES)('"tomorrow" counts from the stamp in %s', (zone) => {
  moveTo(zone);
  expect(STAMPED.filter((text) => promisesIn(text) !== '←Dana 11')).toEqual([]);
});

test('the locale orders a stamp that could be either, unless that puts it in the future', () => {
  const text = '1/5/27, 7:02\u202fPM - Dana: I will send you the lease tomorrow';
  expect([promisesIn(text, { locale: 'en-US' }), promisesIn(text)]).toEqual(['←Dana 06', '←Dana 06']);
  expect(read(text.replace('27', '26')).rows[0].promise.day).toBe('2026-05-02');
});

const chat = (...lines) => lines.map((line, minute) => `[11/01, 09:0${minute}] ${line}`).join('\n');

const CASES = [
  // A pronoun stands for the person named before.
  ["Sam will send the contract tomorrow and he'll call the notary on thursday", '←Sam 12, ←Sam 14'],
  ['asked Dana for the logo by wed, will send her the brief tomorrow', '←Dana 13, →Dana 12'],
  ['وعدني خالد بالعقد غداً، ووعدته بالدفعة يوم الخميس', '←خالد 12, →خالد 14'],
  // Chats.
  [chat('Sam: would be great if you could send the invoice by friday'), '→Sam 15'],
  [chat('Sam: reminder to submit your timesheet by thursday'), '→Sam 14'],
  [chat('Sam: invoice coming tomorrow'), '←Sam 12'],
  [chat("Sam: I'll bring the cables tomorrow", 'Sam: actually make that thursday'), '←Sam 14'],
  [chat('خالد: يا ابو محمد ابيك ترسل الموقع اليوم'), '→خالد 11'],
  [chat('دانة: لو سمحتي ابعتيلي الجدول بكرة'), '→دانة 12'],
  [chat('دانة: يا بنتي جيبي الخبز بكرا'), '→دانة 12'],
  ['٥\u200f/١\u200f/٢٠٢٧، ٧:٠٢ م - دانة: برسل لك العقد بكرة', '←دانة 06'],
  ['[٢/٨/١٤٤٨ هـ، ٧:٠٢ م] خالد: برسل لك العقد بكرة', '←خالد 11'],
  [chat('Sam: can you send the deck by Thursday?'), '→Sam 14'],
  [chat('Sam: send me the address tomorrow pls'), '→Sam 12'],
  [chat('Sam: I need the report by Thursday'), '→Sam 14'],
  [chat('Sam: Priya will send you the contract on Wednesday'), '←Priya 13'],
  [chat('Sam: Priya, can you book the room today?'), '←Priya 11'],
  [chat("Sam: I'll send the deck tomorrow, can you book the room by Thursday?"), '←Sam 12, →Sam 14'],
  [chat("Sam: Hi! Hope you're well. I'll send the budget tomorrow. Thanks"), '←Sam 12'],
  [chat("Sam: I'll send the deck", 'Sam: tomorrow morning'), '←Sam 12 09:00'],
  [chat('Sam: can you call tomorrow?', 'Me: sure, at 4'), '→Sam 12 16:00'],
  [chat('Idris: when will you send the report?', 'Sam: Thursday'), '←Sam 14'],
  [chat('Sam: can you check it by Tuesday', "Idris: sorry can't Tuesday, will do it Wednesday"), '→Sam 13'],
  [chat('Sam: can you cover Friday?', 'Me: no sorry', "Sam: ok, I'll swap my shift tomorrow"), '←Sam 12'],
  [chat('خالد: ممكن ترسل لي الكشف الخميس؟', 'يزيد: ابشر'), '→خالد 14'],
  [chat('أنا: متى بترسل التقرير؟', 'خالد: بكرة ان شاء الله'), '←خالد 12'],
  [chat('خالد: ابعتلي الملف بكرة لو سمحت'), '→خالد 12'],
  ['Priya: call me tomorrow', '→Priya 12'],
  // E-mails.
  ['Could you send me the report by Thursday? Thanks, Dana', '→Dana 14'],
  ["Hi Sam,\nI'll send the draft tomorrow.\nCheers,\nIdris", '→Sam 12'],
  [
    "Could you sign the form by Thursday? I'll post it on Friday.\n\nRegards,\nMaria Gomez\nSales",
    '→Maria Gomez 14, ←Maria Gomez 15',
  ],
  ["From: Dana\n\nI'll send it tomorrow.\n\nOn Friday, Idris wrote:\n> can you book the room today?", '←Dana 12'],
  ['أرجو إرسال العقد قبل الخميس.\nمع التحية،\nخالد', '→خالد 14'],
  // Two in a sentence.
  ["Sam will send the deck Tuesday and I'll review it by Thursday", '←Sam 12, → 14'],
  ['Sam will send the deck Tuesday and review the budget Thursday', '←Sam 12, ←Sam 14'],
  ["I'll call Sam today and print and sign the lease tomorrow", '→Sam 11, → 12'],
  ['I promised Sam the slides by Friday and he promised me the data by Wednesday', '→Sam 15, ←Sam 13'],
  ['tomorrow collect the suit at 3 and wash the car at 5', '→ 12 15:00, → 12 17:00'],
  ['gym tomorrow 7am, haircut thursday 4pm', '→ 12 07:00, → 14 16:00'],
  ['خالد بيرسل العقد الأحد وبيراجع الميزانية الاثنين', '←خالد 17, ←خالد 18'],
  ['لازم اجدد الاقامة الاحد واحجز التذاكر الثلاثاء', '→ 17, → 12'],
  // One in a sentence.
  ["I'll print and sign the lease tomorrow", '→ 12'],
  ['collect the suit and post the parcel tomorrow', '→ 12'],
  ['Meet Sam at 3 and bring the laptop', '→Sam 11 15:00'],
  ["I asked Sam for the report, he'll send it Tuesday", '←Sam 12'],
  ["I'll send Sam the file tomorrow. It's due at 3pm. Urgent!", '→Sam 12 15:00'],
  ['send the "read today and sign tomorrow" memo on Friday', '→ 15'],
  ['ask Sam and Priya to sign the card by Friday', '→Sam 15'],
  ['هطبع الورق وامضيه وابعته بكرة', '→ 12'],
  // Lists and minutes.
  ['Kubernetes:\n- rotate the keys\n- patch the nodes', '→, →'],
  ['- Zorba: update the log\n- Me: share the minutes', '←Zorba, →'],
  ['16. Feb. 2027 renew the lease', '→ 16'],
  ['Supplier call\nPrices going up in March\nSam will send the list tomorrow', '←Sam 12'],
  ['shopping for gifts tomorrow\npay rent Friday', '→ 12, → 15'],
  ['Groceries\n- milk\n- eggs', '→, →'],
  ['[ ] renew insurance Friday\n[x] pay the gas\n[ ] call Sam', '→ 15, →Sam'],
  ['1) send the report 2) call Sam tomorrow', '→, →Sam 12'],
  ['Tomorrow:\n- gym at 6pm\nFriday:\n- pay rent', '→ 12 18:00, → 15'],
  ["Waiting on:\n- quote from Priya\n- Sam's signature", '←Priya, ←Sam'],
  ['Call with Dana\nshe will send the quote by Friday\nshe seemed happy', '←Dana 15'],
  [
    'Sync 11 Jan\nPresent: Sam, Idris\nNotes\n- budget looks fine\nActions\n- Sam: send the deck\n- Idris to book the room\n- Review the contract (Dana)\nNext meeting: Monday',
    '←Sam, →, ←Dana',
  ],
  [
    'محضر الاجتماع\nالحضور: خالد، يزيد\nتمت مناقشة الخطة\nخالد سيرسل الميزانية الأربعاء\nسأحجز القاعة غداً',
    '←خالد 13, → 12',
  ],
];

test.each(CASES)('%j holds %s', (text, promises) => {
  expect(promisesIn(text)).toBe(promises);
});

test('"I’ll send you" was received if it was shared, and is a guess either way', () => {
  const [shared, typed] = [true, false].map(
    (isReceived) => read("I'll send you the lease", { isReceived }).rows[0].promise,
  );
  expect(shared).toMatchObject({ direction: 'owed_to_me', directionGuessed: true, person: null });
  expect(typed).toMatchObject({ direction: 'i_owe', directionGuessed: true });
});

test('two speakers are offered as the user, unless the chat says "Me"', () => {
  const text = chat("Sam: I'll send it", "Omar: I'll check the figures");
  expect(read(text).speakers.map(({ name }) => name)).toEqual(['Sam', 'Omar']);
  expect([promisesIn(text), promisesIn(text, { ownNames: ['Omar Ali'] })]).toEqual(['←Sam, ←Omar', '←Sam, →Sam']);
  expect(read(text.replace('Omar', 'Me')).speakers).toEqual([]);
});

test('joined rows are read as one', () => {
  const text = '- send Sam the deck\n- and the notes by Friday';
  const joined = [read(text).rows[1].key];
  expect(titlesIn(text, { joined })).toEqual(['Send Sam the deck and the notes']);
  expect(promisesIn(text, { joined })).toBe('→Sam 15');
});

test('whatever the text and the ticks, each typed character is stored exactly once', () => {
  const pieces = [...STAMPED, ...CASES.map(([text]) => text)].flatMap((text) => text.split('\n'));
  const anyText = fc
    .array(
      fc.tuple(
        fc.oneof(fc.constantFrom(...pieces), fc.string({ maxLength: 6 })),
        fc.constantFrom('\n', '\r\n\n', ' ', '. '),
      ),
      { maxLength: 6 },
    )
    .map((parts) => parts.flat().join(''));
  const letters = (text) => [...text.replace(/\s/g, '')].sort().join('');
  fc.assert(
    fc.property(anyText, fc.infiniteStream(fc.boolean()), (text, coins) => {
      const joined = read(text).rows.flatMap(({ key }) => (coins.next().value && coins.next().value ? key : []));
      const { rows } = read(text, { joined });
      const ticks = rows.map(({ typed }, place) => ({
        typed,
        isSaved: place === rows.length - 1 || coins.next().value,
      }));
      expect(letters(shareTypedText(ticks).join(''))).toBe(letters(text));
      for (const { promise, start, sentence } of rows) {
        for (const mark of promise.marks) expect(start + mark.start).toBeLessThan(text.length);
        expect(promise.title === '').toBe(sentence.trim() === '');
      }
    }),
    { ...SEEDED, numRuns: 120 },
  );
});

test.each([
  ["Sam will send the deck today and I'll review it by Thursday", 'the deck', true],
  ['خالد بيرسل العرض اليوم وأنا براجعه الخميس', 'العرض', true],
  ["Sam will send the deck today and I'll book the room by Thursday", 'the deck', false],
])('a promise keeps the words that its "it" stands for: %s', (text, thing, isKept) => {
  const rows = read(text).rows.map(({ typed, promise }) => ({ typed, isSaved: true, title: promise.title }));
  expect(shareTypedText(rows).map((typed) => typed.includes(thing))).toEqual([true, isKept]);
});

test('a choice follows its sentence as it is reworded, but not into another', () => {
  const [row] = read("I'll call Sam tomorrow").rows;
  const choices = { [row.key]: { about: row.promise.title, edits: { title: 'Ring him' } } };
  const holds = (text) => choiceKeysOf(read(text).rows, choices)[0] === row.key;
  expect(["I'll call Sam on Friday at 3", "I'll call Dana tomorrow", 'Pay the rent'].map(holds)).toEqual([
    true,
    false,
    false,
  ]);
});

test('a declined phrase is found again after the text before it grew', () => {
  const [row] = read('Please prepare Friday demo').rows;
  const declined = declinedIn(row.sentence, { declined: [{ field: 'due', start: 8, end: 14, words: 'Friday' }] });
  expect(row.readWithout(declined)).toMatchObject({ title: 'Prepare Friday demo', day: null });
});

test('dictation keeps what was typed while it listened', () => {
  expect(withTranscript('Urgent: I will', 'I will', "I'll call Sam")).toBe("Urgent: I'll call Sam");
  expect(withTranscript('I will tomorrow', 'I will', 'I will call Sam')).toBe('I will call Sam tomorrow');
  expect(withTranscript('call Sami', 'call Sammy', 'call Sammy at 3')).toBe('call Sami at 3');
});

test('editing a text is not replacing it', () => {
  const edits = ['Call Dana tomorrow at 9', 'Ring Dana tomorrow', 'Call Dana', 'P', 'Pay the rent tomorrow', ''];
  expect(edits.map((edit) => isReplaced('Call Dana tomorrow', edit))).toEqual([false, false, false, true, true, true]);
});
