import { at, WEDNESDAY_10AM } from '@/testing/clock';
import { anItem } from '@/testing/records';
import { indexPeople } from '..';
import { DEFAULT_SETTINGS } from '../../records/settings';
import { makeDue } from '../../time/due';
import { createReader, readRows } from '../messages';
import { draftFrom } from '../messages/drafts';
import { findNews } from '.';

const people = indexPeople(['Ahmed', 'Sam', 'Mom', 'خالد', 'سارة'].map((name) => ({ id: name, name })));
const theirs = (personId, title, fields = {}) =>
  anItem({ id: title, title, personId, direction: 'owed_to_me', dueAt: '2027-01-05', updatedAt: 0, ...fields });
const mine = (personId, title) => theirs(personId, title, { direction: 'i_owe' });

const OPEN = [
  theirs('Ahmed', 'Send the signed contract'),
  theirs('Ahmed', 'Site photos'),
  theirs('Ahmed', 'My drill'),
  theirs('Ahmed', 'Sign the lease'),
  theirs('Ahmed', 'Send the budget appendix'),
  theirs('Ahmed', 'Pay invoice 12'),
  mine('Sam', 'Send Sam the file'),
  theirs('Sam', 'The March report'),
  theirs('Sam', 'The April report'),
  mine('Mom', 'Call Mom'),
  theirs('خالد', 'إرسال العقد الموقع'),
  theirs('خالد', 'مراجعة الميزانية'),
  mine('خالد', 'إرسال الفاتورة لخالد'),
  theirs('سارة', 'الصور'),
];

function newsIn(text, open = OPEN) {
  const reader = createReader({ now: at(WEDNESDAY_10AM), locale: 'en-GB', week: DEFAULT_SETTINGS, people }, []);
  const itemsOf = (id) => open.filter(({ personId }) => personId === id);
  return readRows(text, reader).rows.flatMap((row) => {
    const news = findNews(row, draftFrom(row.promise), itemsOf, reader);
    return news ? `${news.item.id}: ${news.kind === 'move' ? news.dueAt : 'kept'}` : [];
  });
}

test.each([
  ['Ahmed now says Thursday for the signed contract', 'Send the signed contract: 2027-01-07'],
  ['Ahmed will send the contract on Sunday', 'Send the signed contract: 2027-01-10'],
  ['ahmed pushed the site photos to sunday', 'Site photos: 2027-01-10'],
  ['Ahmed says the photos will come Sunday', 'Site photos: 2027-01-10'],
  ["Ahmed's contract is delayed until Sunday", 'Send the signed contract: 2027-01-10'],
  ['Ahmed says Sunday for the contract', 'Send the signed contract: 2027-01-10'],
  ["Ahmed can't send the contract today, will send it Sunday", 'Send the signed contract: 2027-01-10'],
  ["[06/01, 09:14] Ahmed: sorry, I'll send you the contract tomorrow", 'Send the signed contract: 2027-01-07'],
  ["I'll send Sam the file on Sunday instead", 'Send Sam the file: 2027-01-10'],
  ["I'll call Mom on Friday instead", 'Call Mom: 2027-01-08'],
  ['Ahmed sent the contract', 'Send the signed contract: kept'],
  ['Ahmed has finally delivered the site photos', 'Site photos: kept'],
  ['Ahmed sent the contract yesterday', 'Send the signed contract: kept'],
  ['got the contract from Ahmed', 'Send the signed contract: kept'],
  ["received Ahmed's contract", 'Send the signed contract: kept'],
  ['Ahmed returned my drill', 'My drill: kept'],
  ['Ahmed gave me the drill back', 'My drill: kept'],
  ['Ahmed signed the lease', 'Sign the lease: kept'],
  ['Ahmed paid invoice 12', 'Pay invoice 12: kept'],
  ['I sent Sam the file', 'Send Sam the file: kept'],
  ['sent the file to Sam', 'Send Sam the file: kept'],
  ['called Mom', 'Call Mom: kept'],
  ['Sam sent the April report', 'The April report: kept'],
  ['[06/01, 09:14] Ahmed: just sent you the contract', 'Send the signed contract: kept'],
  ['[06/01, 09:14] Sam: got the file, thanks', 'Send Sam the file: kept'],
  ['خالد أرسل العقد', 'إرسال العقد الموقع: kept'],
  ['أرسل لي خالد العقد', 'إرسال العقد الموقع: kept'],
  ['خالد بعتلي العقد', 'إرسال العقد الموقع: kept'],
  ['خالد سلم العقد', 'إرسال العقد الموقع: kept'],
  ['خالد راجع الميزانية', 'مراجعة الميزانية: kept'],
  ['استلمت العقد من خالد', 'إرسال العقد الموقع: kept'],
  ['سارة أرسلت الصور', 'الصور: kept'],
  ['أرسلت الفاتورة لخالد', 'إرسال الفاتورة لخالد: kept'],
  ['[٦/١ ٩:١٤ ص] خالد: أرسلت لك العقد', 'إرسال العقد الموقع: kept'],
  ['خالد سيرسل العقد يوم الأحد', 'إرسال العقد الموقع: 2027-01-10'],
  ['خالد أجل العقد ليوم الأحد', 'إرسال العقد الموقع: 2027-01-10'],
  ['خالد يقول العقد الخميس', 'إرسال العقد الموقع: 2027-01-07'],
  ['[٦/١ ٩:١٤ ص] خالد: معلش، برسل لك العقد بكرة', 'إرسال العقد الموقع: 2027-01-07'],
])('%s is news', (text, news) => {
  expect(newsIn(text)).toEqual([news]);
});

test.each([
  // Not kept.
  "Ahmed hasn't sent the contract",
  'Ahmed never sent the contract',
  'Ahmed sent the contract?',
  'did Ahmed send the contract',
  'check if Ahmed sent the contract',
  'Ahmed should have sent the contract',
  'Ahmed said he would have sent the contract',
  'Ahmed sent half of the site photos',
  'Ahmed sent the wrong contract',
  'Ahmed will send the contract',
  "Ahmed won't send the contract on Sunday",
  'Ahmed got the contract',
  'خالد ما أرسل العقد',
  'خالد لم يرسل العقد',
  'هل أرسل خالد العقد؟',
  'خالد استلم العقد',
  // Another thing, action or doer.
  'Ahmed sent the budget',
  'Ahmed will send the budget on Sunday',
  'Ahmed will send another contract on Sunday',
  'Ahmed will send the rental contract on Sunday',
  'Ahmed will sign the contract on Sunday',
  'Ahmed signed the contract',
  'Ahmed sent the lease',
  'Ahmed paid invoice 13',
  'Sam sent the contract',
  'Sam sent the file',
  'Sam will send the file on Sunday',
  'I sent Ahmed the contract',
  "I'll send Ahmed the contract on Sunday",
  'send the contract to Ahmed on Sunday',
  'Ahmed will send the contract to Sam on Sunday',
  'Ahmed sent the contract to the bank',
  'Ahmed sent her the contract',
  'call Ahmed about the contract on Sunday',
  'chase Ahmed for the contract tomorrow',
  'Ahmed says send the contract on Sunday',
  'Ahmed wants the contract on Sunday',
  'Mom called',
  "I'll call Mom on Friday",
  'أرسل العقد لخالد',
  'أرسل الفاتورة لخالد',
  'أرسلت العقد لخالد',
  'سأرسل العقد لخالد يوم الأحد',
  'خالد سيرسل عقد الإيجار يوم الأحد',
  'خالد أرسل الميزانية',
  '[٦/١ ٩:١٤ ص] خالد: ارسل لي العقد',
  '[06/01, 09:14] Ahmed: can you send me the contract on Sunday?',
  '[06/01, 09:14] Ahmed: got the contract',
  // Either of two.
  'Sam sent the report',
  'Sam will send the report on Sunday',
])('%s is not', (text) => {
  expect(newsIn(text)).toEqual([]);
});

test('a new day keeps the time that was set', () => {
  const timed = theirs('Ahmed', 'Site photos', { dueAt: makeDue('2027-01-07', '15:00') });
  expect(newsIn('Ahmed will send the photos on Sunday', [timed])).toEqual([
    `Site photos: ${makeDue('2027-01-10', '15:00')}`,
  ]);
});

test('an old message does not take back a later date', () => {
  const moved = theirs('Ahmed', 'Site photos', { dueAt: '2027-01-14', updatedAt: at('2027-01-06T09:00') });
  expect(newsIn("[05/01, 09:14] Ahmed: I'll send the photos on Sunday", [moved])).toEqual([]);
});
