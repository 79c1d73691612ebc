import { at, moveTo, WEDNESDAY_10AM, ZONES } from '@/testing/clock';
import { DEFAULT_SETTINGS as week } from '../../records/settings';
import { daysAfter, firstTurn } from '../../repeats/series';
import { indexPeople, parsePromise } from '..';
import { createReader, promisesAmong, readRows } from '../messages';

const parse = (text: string, now = WEDNESDAY_10AM) =>
  parsePromise(text, { now: at(now), locale: 'en-GB', week, people: indexPeople([]) });

/** The first days without their year, and then the time. */
function daysIn(text: string): string {
  const { day, time, repeat } = parse(text);
  const following = repeat && day ? daysAfter(firstTurn('', { repeat, dueAt: day }, day, week).turn, 2, week) : [];
  return [...(day ? [day] : []), ...following]
    .map((each) => each.replace('2027-', ''))
    .concat(time ?? [])
    .join(' ');
}

describe('a repeat', () => {
  test.each([
    ['Send Sam the report every Monday at 9', 'Send Sam the report', '01-11 01-18 01-25 09:00'],
    ['Send the log every Wednesday at 9', 'Send the log', '01-13 01-20 01-27 09:00'],
    ['every monday morning call the supplier', 'Call the supplier', '01-11 01-18 01-25 09:00'],
    ['water the plants every other day', 'Water the plants', '01-06 01-08 01-10'],
    ['set a daily reminder to walk the dog at five pm', 'Walk the dog', '01-06 01-07 01-08 17:00'],
    ['ضبط تذكير يومي لشرب الماء', 'شرب الماء', '01-06 01-07 01-08'],
    ['gym mon/wed/fri 7am', 'Gym', '01-08 01-11 01-13 07:00'],
    ['change the sheets every other weekend', 'Change the sheets', '01-08 01-22 02-05'],
    ['stand up daily at 9:30am except weekends', 'Stand up', '01-07 01-10 01-11 09:30'],
    ['حلقة التحفيظ ايام الاحد والثلاثاء', 'حلقة التحفيظ', '01-10 01-12 01-17'],
    ['pay the gym monthly', 'Pay the gym', '01-06 02-06 03-06'],
    ['send the numbers every two weeks on Tuesday', 'Send the numbers', '01-12 01-26 02-09'],
    ['renew the domain every year on 5 March', 'Renew the domain', '03-05 2028-03-05 2029-03-05'],
    ['pay rent monthly on the 31st starting February', 'Pay rent', '02-28 03-31 04-30'],
    ['pay the cleaner on the 1st and 15th of every month', 'Pay the cleaner', '01-15 02-01 02-15'],
    ['run payroll on the last working day of every month', 'Run payroll', '01-31 02-28 03-31'],
    ['send the pack the last Thursday of the month', 'Send the pack', '01-28 02-25 03-25'],
    ['gym Mondays and Thursdays at 7am', 'Gym', '01-07 01-11 01-14 07:00'],
    ['check email every weekday at 9:15', 'Check email', '01-07 01-10 01-11 09:15'],
    ['check email every day except Thursday', 'Check email', '01-06 01-08 01-09'],
    ['send the count daily until Thursday', 'Send the count', '01-06 01-07'],
    ['send the count every Sunday at 3pm for 2 weeks', 'Send the count', '01-10 01-17 15:00'],
    ['send the log daily, starting Sunday, until the 11th', 'Send the log', '01-10 01-11'],
    ['log my hours at the end of each working day', 'Log my hours', '01-06 01-07 01-10 17:00'],
    ['service the car every year in March', 'Service the car', '03-01 2028-03-01 2029-03-01'],
    ['every Monday book the hall for 2 days', 'Book the hall for 2 days', '01-11 01-18 01-25'],
    ['دفع الإيجار في الخامس والعشرين من كل شهر', 'دفع الإيجار', '01-25 02-25 03-25'],
    ['send the deck tomorrow and then every Monday', 'Send the deck', '01-07 01-11 01-18'],
    ['weekly sync with Sam every tuesday at 2', 'Weekly sync with Sam', '01-12 01-19 01-26 14:00'],
    ['تسليم التقرير كل خميس الساعة ٩', 'تسليم التقرير', '01-07 01-14 01-21 09:00'],
    ['مراجعة البريد صباح كل أحد', 'مراجعة البريد', '01-10 01-17 01-24 09:00'],
    ['تحويل الراتب كل ٢٧ من الشهر', 'تحويل الراتب', '01-27 02-27 03-27'],
    ['دفع الاشتراك كل آخر شهر', 'دفع الاشتراك', '01-31 02-28 03-31'],
    ['جرد المخزن الأحد الأول من كل شهر', 'جرد المخزن', '02-07 03-07 04-04'],
    ['سقي الزرع كل تلات ايام', 'سقي الزرع', '01-06 01-09 01-12'],
    ['جلسة علاج كل حد وتلات', 'جلسة علاج', '01-10 01-12 01-17'],
    ['جلسة علاج كل سبت مرتين', 'جلسة علاج', '01-09 01-16'],
    ['قراءة جزء كل يوم في رمضان', 'قراءة جزء', '02-08 02-09 02-10'],
    ['دفع الإيجار أول كل شهر هجري', 'دفع الإيجار', '01-09 02-08 03-09'],
    ['إخراج الزكاة كل سنة في ١ رمضان', 'إخراج الزكاة', '02-08 2028-01-28 2029-01-16'],
  ])('%s', (text, title, days) => expect([parse(text).title, daysIn(text)]).toEqual([title, days]));

  test.each([
    'send the weekly report',
    'switch the plan to monthly',
    'send the totals for each month',
    'send the quote within 3 working days',
    'send the deck the last Thursday of this month',
    'take the pills every 6 hours',
    'take the pills twice daily',
    'print "every Monday" on the flyer',
    'سأرسل تقريراً أسبوعياً لخالد',
    'كل سنة وانت طيب هبعتلك الهدية',
    'آخذ الدواء كل أربع ساعات',
    'اكلم كل حد منهم',
  ])('is not in: %s', (text) => expect(parse(text).repeat).toBeNull());
});

describe('a Hijri date or a feast', () => {
  test.each([
    ['pay zakat by 15 Ramadan', '02-22'],
    ['renew it on 10 Rabi al-Awwal 1449 AH', '08-12'],
    ['visit on the 2nd day of Eid', '03-10'],
    ['sign it after Ramadan', '03-14'],
    ['sign it before Eid al-Adha', '05-13'],
    ['order gifts a week before Eid', '03-02'],
    ['تسليم العقد يوم ١٥ رجب', '12-13'],
    ['تجديد الإقامة ١٥/٩/١٤٤٨', '02-22'],
    ['تجديد الإقامة في ١٤٤٨/١٠/٥ هـ', '03-13'],
    ['دفع الزكاة آخر شعبان الساعة ١٠', '02-07 10:00'],
    ['شراء الملابس قبل العيد بأسبوع', '03-02'],
  ])('%s', (text, day) => {
    expect(daysIn(text)).toBe(day);
    expect(parse(text)).toMatchObject({ saidInHijri: true, person: null });
  });

  test('plain Eid is the one under way, and "before" looks to the next', () => {
    expect(parse('reply after Eid', '2027-03-10T12:00').day).toBe('2027-03-14');
    expect(parse('reply before Eid', '2027-03-10T12:00').day).toBe('2027-05-13');
  });

  test.each([
    'call Rajab 5 pm',
    'pay Ramadan 20 dinars',
    'buy Eid gifts',
    'اتصل برمضان',
    'احول ٢٠ لرمضان',
    'أجهز الزينة قبل العيد الوطني',
  ])('is not in: %s', (text) => expect(parse(text).saidInHijri).toBe(false));
});

describe.each(ZONES)('the user’s own reminder, in %s', (zone) => {
  beforeEach(() => moveTo(zone));

  test.each([
    ['Send the deck next Thursday, remind me Tuesday at 8pm', 'Send the deck', '01-14', '01-12T20:00'],
    ['Send the deck on Sunday at 3pm and remind me an hour before', 'Send the deck', '01-10 15:00', '01-10T14:00'],
    ['Pay the rent on the 20th remind me the day before at 6pm', 'Pay the rent', '01-20', '01-19T18:00'],
    ['Send the deck Sunday at 3, remind me at 1', 'Send the deck', '01-10 15:00', '01-10T13:00'],
    ['Remind me tomorrow at 8pm to send the deck by Sunday', 'Send the deck', '01-10', '01-07T20:00'],
    ['Send the log every Thursday, remind me the night before', 'Send the log', '01-07 01-14 01-21', '01-06T20:00'],
    ['تسليم العرض يوم الأحد وذكرني السبت بالليل', 'تسليم العرض', '01-10', '01-09T20:00'],
    ['دفع الفاتورة يوم ٢٠ ذكرني قبلها بيومين', 'دفع الفاتورة', '01-20', '01-18T09:00'],
  ])('%s', (text, title, days, reminder) => {
    expect(parse(text)).toMatchObject({ title, remindAt: at(`2027-${reminder}`) });
    expect(daysIn(text)).toBe(days);
  });

  test('is not a second promise', () => {
    const reader = createReader({ now: at(WEDNESDAY_10AM), locale: 'en-GB', week, people: indexPeople([]) }, []);
    const { rows } = readRows('Send the deck Sunday. Remind me Friday at 8pm, and call Sam on Monday', reader);
    expect(promisesAmong(rows).map(({ promise }) => promise.remindAt)).toEqual([at('2027-01-08T20:00'), null]);
  });

  test('is not a lead-in, nor what someone else is to do', () => {
    expect(parse('Remind me tomorrow at 8pm to send the deck').remindAt).toBeNull();
    expect(parse('Sam will remind me tomorrow').remindAt).toBeNull();
  });
});
