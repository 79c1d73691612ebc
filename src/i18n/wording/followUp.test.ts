import { makeDue } from '@/domain/time/due';
import { DRAFT_TONES, DIRECTIONS, LANGUAGES } from '@/domain/records/types';
import { at, WEDNESDAY_10AM } from '@/testing/clock';
import { anItem } from '@/testing/records';
import { wordsFor } from '../words';
import { draftMessage } from './followUp';

const draft = (language, tone, fields, name?) =>
  draftMessage(wordsFor(language), {
    item: anItem({ direction: 'owed_to_me', ...fields }),
    name,
    tone,
    now: at(WEDNESDAY_10AM),
  }).body;

test.each(LANGUAGES)('every %s draft differs, holds the title and leaves no blank', (language) => {
  const drafts = DRAFT_TONES.flatMap((tone) =>
    DIRECTIONS.flatMap((direction) =>
      [null, '2027-01-01', '2027-01-14'].flatMap((dueAt) =>
        ['Sam', undefined].map((name) => draft(language, tone, { direction, dueAt }, name)),
      ),
    ),
  );
  expect(new Set(drafts).size).toBe(36);
  for (const text of drafts) {
    expect(text).toContain('Send the file');
    expect(text).not.toMatch(/\{\{|undefined|followUp| {2}| [.,،]/);
  }
});

test('a draft says when, and turns to the past once the time has gone', () => {
  expect(draft('en', 'friendly', { dueAt: makeDue('2027-01-07', '15:00') })).toContain('is due tomorrow at 15:00.');
  expect(draft('en', 'friendly', { dueAt: '2027-01-06' })).toContain('is due today.');
  expect(draft('en', 'firm', { dueAt: makeDue('2027-01-06', '09:00') })).toContain('was due today at 09:00.');
  expect(draft('en', 'formal', { dueAt: '2027-01-07' })).toContain('is due on Thursday 7 January.');
  expect(draft('ar', 'formal', { dueAt: '2026-12-31' })).toContain('كان مقررًا يوم الخميس 31 ديسمبر 2026');
});

test('a title that runs the other way keeps its own direction and punctuation', () => {
  expect(draft('en', 'firm', { title: 'إرسال ملف PDF إلى Sam' })).toContain('“\u2068إرسال ملف PDF إلى Sam\u2069”');
  expect(draft('ar', 'firm', { title: 'Send report (v2)' })).toContain('«\u2068Send report (v2)\u2069»');
});
