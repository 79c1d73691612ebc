import type { Pattern } from '@/domain/repeats/types';
import { anItem } from '@/testing/records';
import { DAILY, repeatOf } from '@/testing/repeats';
import { wordsFor } from '../words';
import { repeatText, seriesNews } from './repeats';

const TODAY = '2027-01-06';
const [english, arabic] = [wordsFor('en'), wordsFor('ar', true)];

test.each<[Pattern, string, string]>([
  [{ unit: 'day', every: 2 }, 'Every 2 days', 'كل يومين'],
  [
    { unit: 'week', every: 3, weekdays: [0, 2] },
    'Every 3 weeks on Sunday and Tuesday',
    'كل ٣ أسابيع في يوم الأحد والثلاثاء',
  ],
  [{ unit: 'month', every: 1, day: 22 }, 'Every month on the 22nd', 'كل شهر في يوم ٢٢'],
  [{ unit: 'month', every: 1, day: 12 }, 'Every month on the 12th', 'كل شهر في يوم ١٢'],
  [
    { unit: 'monthWeekday', every: 1, weekday: 4, nth: -1 },
    'Every month on the last Thursday',
    'كل شهر في يوم الخميس الأخير',
  ],
  [{ unit: 'year', every: 1, month: 9, day: 1, hijri: true }, 'Every year on 1 Ramadan', 'كل سنة في ١ رمضان'],
])('%j in words', (pattern, ...texts) => {
  expect([english, arabic].map((words) => repeatText(words, repeatOf(pattern), TODAY))).toEqual(texts);
});

test('a notice says what became of a series', () => {
  const turn = { seriesId: 'a', repeat: DAILY, time: null, day: '2027-01-03', number: 1 };
  const before = anItem({ turn });
  const edit = (fields) => ({ kind: 'item' as const, id: before.id, before, after: { ...before, ...fields } });
  const [done, cancelled] = [edit({ status: 'done' }), edit({ status: 'cancelled', turn: { ...turn, endedAt: 1 } })];
  const opened = { ...edit({ dueAt: TODAY, turn: { ...turn, passedOver: 2 } }), before: null };
  expect(seriesNews(english, [done, opened], TODAY)).toEqual(['Next: Wed 6 Jan', '2 missed days were passed over']);
  expect(seriesNews(english, [done], TODAY)).toEqual(['That was the last one']);
  expect(seriesNews(english, [cancelled, cancelled], TODAY)).toEqual(['2 series have ended']);
});
