import { at, moveTo, WEDNESDAY_10AM, ZONES } from '@/testing/clock';
import { LIMITS } from '../records/limits';
import { DEFAULT_SETTINGS } from '../records/settings';
import { indexPeople, parsePromise } from '.';

function parse(text, { now = WEDNESDAY_10AM, locale = 'en-GB', week = DEFAULT_SETTINGS, people = [] } = {}) {
  const stored = people.map((name, position) => ({ id: `p${position}`, name }));
  return parsePromise(text, { now: at(now), locale, week, people: indexPeople(stored) });
}

describe.each(ZONES)('in %s', (zone) => {
  beforeEach(() => moveTo(zone));

  test('acceptance check 1: an English promise gives its person, ledger and day', () => {
    expect(parse("I'll send Sam the file tomorrow")).toEqual({
      title: 'Send Sam the file',
      person: { id: null, name: 'Sam' },
      personFound: null,
      personChoices: [],
      direction: 'i_owe',
      directionGuessed: false,
      cue: 'stated',
      day: '2027-01-07',
      time: null,
      zone: null,
      otherDay: null,
      repeat: null,
      remindAt: null,
      saidInHijri: false,
      urgency: 'normal',
      language: 'en',
      note: '',
      marks: [
        { field: 'person', start: 10, end: 13 },
        { field: 'due', start: 23, end: 31 },
      ],
    });
  });

  test('acceptance check 2: an Arabic promise by someone else is owed to me', () => {
    expect(parse('سيرسل لي أحمد العقد يوم الخميس', { people: ['احمد'] })).toMatchObject({
      title: 'إرسال العقد',
      person: { id: 'p0', name: 'احمد' },
      direction: 'owed_to_me',
      day: '2027-01-07',
      language: 'ar',
    });
  });

  test.each(['09:00', '14:00'])('a weekday said at %s is the coming one, never today or the last', (time) => {
    const now = `2027-01-06T${time}`;
    expect(parse("I'll call Sam Wednesday", { now }).day).toBe('2027-01-13');
    expect(parse("I'll call Sam Monday", { now }).day).toBe('2027-01-11');
  });

  test('days are counted on the calendar across a change of the clocks', () => {
    expect(parse('call Sam in 3 days at 9', { now: '2027-04-28T23:30' })).toMatchObject({
      day: '2027-05-01',
      time: '09:00',
    });
    expect(parse('call Sam in 2 weeks', { now: '2027-03-20T00:30' }).day).toBe('2027-04-03');
  });
});

describe('dates and times', () => {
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
    ['pay on 31 February', 'Pay on 31 February'],
  ])('no due date is seen, and no content lost, in: %s', (text, title) => {
    expect(parse(text)).toMatchObject({ title, day: null, time: null });
  });
});

describe('people', () => {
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

  test.each(['upload it to Dropbox', 'send the May figures', 'ارد على الايميل', 'حقوق الملكية'])(
    'no one is named in: %s',
    (text) => {
      expect(parse(text, { people }).person).toBeNull();
    },
  );
});

describe('titles', () => {
  test.each([
    ['Farah is sending me the signed contract', 'Sending me the signed contract'],
    ['I owe Dana a call', 'A call'],
    ['هبعت لمحمود الرسومات', 'إرسال الرسومات'],
    ['سأقوم بمراجعة العقد', 'مراجعة العقد'],
    ['سأرد على الدعوة', 'الرد على الدعوة'],
    ['خالد بيجيب بيتزا', 'إحضار بيتزا'],
    ['منبعتلك العرض', 'إرسال العرض'],
    ['بعلف الغنم', 'أعلف الغنم'],
    ['حزمه الكتب', 'حزمه الكتب'],
    [
      'write to sam@example.com about https://example.com/3/4',
      'Write to sam@example.com about https://example.com/3/4',
    ],
    ['买牛奶 👨‍👩‍👧', '买牛奶 👨‍👩‍👧'],
    ['tomorrow', 'tomorrow'],
    [' \n ', ''],
  ])('%j gives %j', (text, title) => {
    expect(parse(text).title).toBe(title);
  });

  test('the direction is a guess only when nothing gave it', () => {
    expect(parse('passport copy')).toMatchObject({ direction: 'i_owe', directionGuessed: true });
    expect(parse('need to copy my passport').directionGuessed).toBe(false);
  });

  test('a long message gives its promise sentence, and is kept whole in the note', () => {
    const text = `Hi all, thanks for coming in today. Let me know if anything was unclear.
I had a long talk with Dr. Patel about the lease. He will send the signed contract. It's due Friday. Speak soon!`;
    expect(parse(text)).toMatchObject({
      title: 'Send the signed contract',
      person: { name: 'Dr. Patel' },
      direction: 'owed_to_me',
      day: '2027-01-08',
      note: text,
    });
  });

  test.each(['x', 'word ', '😀'])('endless %j is cut for the title and kept in the note', (unit) => {
    const text = unit.repeat(LIMITS.capturedTextLength / unit.length);
    const { title, note } = parse(text);
    expect(title.length).toBeLessThanOrEqual(LIMITS.titleLength);
    expect(title).toMatch(/^(x|word|😀)/iu);
    expect(title.isWellFormed()).toBe(true);
    expect(note).toBe(text.trim());
  });
});
