import { parse } from '@/testing/capture';
import { at, moveTo, WEDNESDAY_10AM, ZONES } from '@/testing/clock';
import { DEFAULT_SETTINGS } from '../../records/settings';
import { instantAt, isoTextOf } from '../../time/days';
import { readTypedDue } from '../typedDue';

test.each([
  ['by Wednesday', '2027-01-06', null],
  ['by Thurdsay', '2027-01-07', null],
  ['tomrrow mornning', '2027-01-07', '09:00'],
  ['next Thursday', '2027-01-14', null],
  ['end of next week', '2027-01-14', null],
  ['this weekend', '2027-01-08', null],
  ['in 3 working days', '2027-01-11', null],
  ['on the first Friday of next month', '2027-02-05', null],
  ['Feb 29', '2028-02-29', null],
  ['on the twenty-third at half past four', '2027-01-23', '16:30'],
  ['2027-03-09 19:15', '2027-03-09', '19:15'],
  ['in an hour and a half', '2027-01-06', '11:30'],
  ['at 9', '2027-01-06', '21:00'],
  ['by Monday, no wait, Tuesday', '2027-01-12', null],
  ['was due Sunday', '2027-01-03', null],
  ['8 this evening', '2027-01-06', '20:00'],
  ['tomorrow 1430', '2027-01-07', '14:30'],
  ['Sunday 0615', '2027-01-10', '06:15'],
  ['tomorrow 15h30', '2027-01-07', '15:30'],
  ['at eight hundred am', '2027-01-07', '08:00'],
  ['half three', '2027-01-06', '15:30'],
  ['quarter past noon', '2027-01-06', '12:15'],
  ['ten to midnight', '2027-01-06', '23:50'],
  ['in 3/4 of an hour', '2027-01-06', '10:45'],
  ['after lunch', '2027-01-06', '13:00'],
  ['Thursday 7 pm', '2027-01-07', '19:00'],
  ['from two to four tomorrow', '2027-01-07', '14:00'],
  ['tomorrow 11 to 1pm', '2027-01-07', '11:00'],
  ['آخر يوم من شهر عشرة', '2027-10-31', null],
  ['ثاني أربعاء من شهر عشرة', '2027-10-13', null],
  ['١٥ شهر ٣', '2027-03-15', null],
  ['بعد ساعة إلا ربع', '2027-01-06', '10:45'],
  ['الخميس ٧ ونص المسا', '2027-01-07', '19:30'],
  ['بكرة ١١ ونص بالليل', '2027-01-07', '23:30'],
  ['بعد ٣ أيام', '2027-01-09', null],
  ['بعد بكرة العصر', '2027-01-08', '16:00'],
  ['باجر الساعة تسعة الا ربع', '2027-01-07', '08:45'],
  ['في الخامس عشر من شباط', '2027-02-15', null],
  ['الحد الجاي ٥ المغرب', '2027-01-10', '17:00'],
  ['مش اليوم بكرة', '2027-01-07', null],
])('%s', (phrase, day, time) => {
  expect(parse(`Budget ${phrase}`)).toMatchObject({ day, time, title: 'Budget' });
});

test("the user's working week and hours decide", () => {
  const week = { workingDays: [1, 2, 3, 4, 5], workStart: '08:00', workEnd: '16:30', timeOff: [] };
  expect(parse('report next week', { week }).day).toBe('2027-01-11');
  expect(parse('report end of the week', { week }).day).toBe('2027-01-08');
  expect(parse('report this weekend', { week }).day).toBe('2027-01-09');
  expect(parse('التقرير نهاية الدوام', { week }).time).toBe('16:30');
});

test('only a month-first locale reads the month first', () => {
  const days = ['en-GB', 'ar-SA', 'ar-US', 'en-US'].map((locale) => parse('report by 3/4', { locale }).day);
  expect(days).toEqual(['2027-04-03', '2027-04-03', '2027-04-03', '2027-03-04']);
});

test.each([
  ["I'll return the monitor to Marwan", 'Return the monitor to Marwan'],
  ['write to Frida', 'Write to Frida'],
  ['سأحجز الغداء', 'حجز الغداء'],
  ['سأكلم أحد العملاء', 'مكالمة أحد العملاء'],
  ['order 3/4 inch pipe for the 2nd floor', 'Order 3/4 inch pipe for the 2nd floor'],
  ['send the notes from Monday’s meeting', 'Send the notes from Monday’s meeting'],
  ['review INV-2026-11-05 and v2.1', 'Review INV-2026-11-05 and v2.1'],
  ['Sam promised on Monday to send the deck', 'Send the deck'],
  ['إرسال محضر اجتماع الأحد', 'إرسال محضر اجتماع الأحد'],
  ['Shred the box marked "keep until 30 March"', 'Shred the box marked "keep until 30 March"'],
  ['اطبع لافتة «مغلق يوم الجمعة»', 'اطبع لافتة «مغلق يوم الجمعة»'],
  ['pay 2/3 to anna', 'Pay 2/3 to anna'],
  ["I'll resend the one I sent on Monday", 'Resend the one I sent on Monday'],
  ['pay on 31 February', 'Pay on 31 February'],
])('no due date is seen, and no content lost, in: %s', (text, title) => {
  expect(parse(text)).toMatchObject({ title, day: null, time: null });
});

test.each([
  ['pay 2/3 to anna friday', 'Pay 2/3 to anna', '2027-01-08', null],
  ['send tom the 15 jan invoice today', 'Send tom the 15 jan invoice', '2027-01-06', null],
  ['file 12/1 receipts on friday', 'File 12/1 receipts', '2027-01-08', null],
  ['call dana 9 tomorrow', 'Call dana', '2027-01-07', '09:00'],
  ['buy 9 tomorrow', 'Buy 9', '2027-01-07', null],
  ['cut the 12" board friday and the 3" one', 'Cut the 12" board and the 3" one', '2027-01-08', null],
  ["tomorrow's meeting at ten", "Tomorrow's meeting", '2027-01-07', '10:00'],
  ['book a CT scan at 3pm', 'Book a CT scan', '2027-01-06', '15:00'],
])('a number or day that is part of the thing stays with it: %s', (text, title, day, time) => {
  expect(parse(text)).toMatchObject({ title, day, time });
});

test('time off is passed over', () => {
  const off = (from, to) => ({ week: { ...DEFAULT_SETTINGS, timeOff: [{ from, to }] } });
  expect(parse('report next week', off('2027-01-10', '2027-01-11')).day).toBe('2027-01-12');
  expect(parse('report end of the week', off('2027-01-06', '2027-01-07')).day).toBe('2027-01-14');
});

describe.each(ZONES)('in %s', (zone) => {
  beforeEach(() => moveTo(zone));

  test.each([
    ['7 January 3pm EST', '2027-01-07T20:00'],
    ['13 March 3pm New York time', '2027-03-13T20:00'],
    ['14 March 3pm New York time', '2027-03-14T19:00'],
    ['7 November 3pm (PT)', '2027-11-07T23:00'],
    ['27 March 3pm London time', '2027-03-27T15:00'],
    ['28 March 3pm London time', '2027-03-28T14:00'],
    ['1 July 3pm GMT', '2027-07-01T15:00'],
    ['1 July 14:00 UTC+5:30', '2027-07-01T08:30'],
    ['7 January 9am Sydney time', '2027-01-06T22:00'],
    ['٢٩ أبريل الساعة ٣ بتوقيت القاهرة', '2027-04-29T13:00'],
    ['٣٠ أبريل الساعة ٣ بتوقيت القاهرة', '2027-04-30T12:00'],
  ])('%s is one instant', (phrase, utc) => {
    const { title, day, time } = parse(`Budget ${phrase}`);
    expect([title, isoTextOf(instantAt(day, time)).slice(0, 16)]).toEqual(['Budget', utc]);
  });
});

test('a time in a named zone says where it came from', () => {
  expect(parse('Call Dana Thursday 3pm EST')).toMatchObject({
    title: 'Call Dana',
    day: '2027-01-07',
    time: '23:00',
    zone: { words: 'EST', time: '15:00' },
  });
});

test.each([
  ['tomorrow at 9am', '00:30', '2027-01-07'],
  ['بكرة', '03:59', '2027-01-07'],
  ['tomorrow at 9am', '04:00', null],
  ['tomorrow at 1am', '02:00', null],
  ['on Friday', '00:30', null],
])('%s, said on Thursday at %s, is Friday, with %s offered', (phrase, time, otherDay) => {
  expect(parse(`Call Dana ${phrase}`, { now: `2027-01-07T${time}` })).toMatchObject({ day: '2027-01-08', otherDay });
});

test.each([
  ['noon', { day: null, time: '12:00' }],
  ['next Thursday', { day: '2027-01-14', time: null }],
  ['بكرة العصر', { day: '2027-01-07', time: '16:00' }],
  ['Thursday demo', null],
])('%j typed as a due date is %j', (text, due) => {
  const read = readTypedDue(text, { now: at(WEDNESDAY_10AM), locale: 'en-GB', week: DEFAULT_SETTINGS });
  expect(read && { day: read.day, time: read.time }).toEqual(due);
});
