import { at } from '@/testing/clock';
import { wordsFor } from '../words';
import { briefSentence, daySentences } from './today';

const brief = (toDeliver, toCollect, late) => ({ counts: { toDeliver, toCollect, late }, late: Array(late) });

test.each([
  [[1, 1, 1], '1 to deliver, 1 to collect and 1 late.', 'وعد عليك، ووعد لك ووعد متأخر.'],
  [[2, 0, 2], '2 to deliver and 2 late.', 'وعدان عليك ووعدان متأخران.'],
  [[0, 3, 11], '3 to collect and 11 late.', '٣ وعود لك و١١ وعدًا متأخرًا.'],
  [[100, 0, 0], '100 to deliver.', '١٠٠ وعد عليك.'],
  [[0, 0, 0], 'Nothing is due today.', 'لا شيء مستحق اليوم.'],
])('the brief words %j in both languages', (counts, english, arabic) => {
  expect(briefSentence(wordsFor('en'), brief(...counts))).toBe(english);
  expect(briefSentence(wordsFor('ar', true), brief(...counts))).toBe(arabic);
});

test('the second sentence gives the free gap, or what comes next', () => {
  const now = at('2027-01-06T10:00');
  const day = { brief: brief(1, 0, 0), mood: 'busy', next: null, gap: null, now, today: '2027-01-06' };
  const said = (facts) => daySentences(wordsFor('en'), { ...day, ...facts }).join(' ');
  const end = at('2027-01-06T13:00');
  expect(said({ gap: { start: at('2027-01-06T12:00'), end } })).toBe('1 to deliver. Your next free gap is at 12:00.');
  expect(said({ gap: { start: now, end } })).toBe('1 to deliver. You are free until 13:00.');
  expect(said({ mood: 'dayOff', brief: brief(0, 0, 2) })).toBe('It’s your day off. 2 late.');
  expect(said({ mood: 'finished', next: { day: '2027-01-10', count: 2 } })).toBe(
    'All done for today. Next up: 2 promises, due Sunday.',
  );
});
