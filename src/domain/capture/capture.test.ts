import { parse } from '@/testing/capture';
import { moveTo, ZONES } from '@/testing/clock';
import { LIMITS } from '../records/limits';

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

test('one endless Arabic word is read like any other text', () => {
  expect(parse('ها'.repeat(LIMITS.capturedTextLength / 2)).title).toMatch(/^(ها)+/);
});

describe('marks', () => {
  const marked = (text, setting) =>
    parse(text, setting).marks.map(({ field, start, end }) => [field, text.slice(start, end)]);
  const declining = (text, field) =>
    parse(text, { declined: parse(text).marks.filter((mark) => mark.field === field) });

  test('cover the words that filled each field', () => {
    expect(marked('Urgent: on Thursday send Dr. Patel the file by 3pm EST')).toEqual([
      ['urgency', 'Urgent'],
      ['due', 'on Thursday'],
      ['person', 'Dr. Patel'],
      ['due', 'by 3pm EST'],
    ]);
    expect(marked('سأرسل العقد لأحمد غداً')).toEqual([
      ['person', 'لأحمد'],
      ['due', 'غداً'],
    ]);
  });

  test.each([
    ['Prepare Friday demo', 'due', { title: 'Prepare Friday demo', day: null }],
    ["Friday, I'll send Sam the deck", 'due', { title: "Friday, I'll send Sam the deck", day: null }],
    ['Book the critical review asap', 'urgency', { title: 'Book the critical review asap', urgency: 'normal' }],
    ['Rose will bloom in May', 'person', { title: 'Rose will bloom', person: null }],
    ['سأشتري جريدة اليوم', 'due', { title: 'شراء جريدة اليوم', day: null }],
  ])('in %j, a declined %s goes back to the title and fills nothing', (text, field, reading) => {
    expect(declining(text, field)).toMatchObject(reading);
    expect(declining(text, field).marks.map((mark) => mark.field)).not.toContain(field);
  });

  test('another date still counts once one is declined', () => {
    const declined = parse('Prepare Friday demo').marks;
    expect(parse('Prepare Friday demo tomorrow', { declined })).toMatchObject({
      title: 'Prepare Friday demo',
      day: '2027-01-07',
    });
  });
});

test.each([
  ['Lent Faisal my drill', 'owed_to_me', 'My drill'],
  ["lent my drill to Faisal, he'll return it Friday", 'owed_to_me', 'My drill'],
  ['Faisal borrowed my drill', 'owed_to_me', 'My drill'],
  ["I borrowed Faisal's ladder", 'i_owe', "Faisal's ladder"],
  ['borrowed a ladder from Faisal', 'i_owe', 'A ladder'],
  ['Faisal lent me his ladder', 'i_owe', 'His ladder'],
  ['سلفت فيصل الدريل', 'owed_to_me', 'الدريل'],
  ['أعرت كتابي لفيصل', 'owed_to_me', 'كتابي'],
  ['استعرت السلم من فيصل', 'i_owe', 'السلم'],
  ['سلفني فيصل السلم', 'i_owe', 'السلم'],
])('whoever holds a lent thing owes it: %s', (text, direction, title) => {
  expect(parse(text, { people: ['Faisal'] })).toMatchObject({ direction, title, person: { id: 'p0' } });
});
