import type { Day } from '@/domain/time/days';
import { dueDay } from '@/domain/time/due';
import type { Phrase } from '@/features/item';
import { partyText, rowDueText } from '@/i18n/wording/item';
import { repeatText } from '@/i18n/wording/repeats';
import type { Words } from '@/i18n/words';
import type { PreviewRow } from '@/services/capture/preview';
import { DIRECTION_HUE } from '@/theme/colors';

/** What a row would save, and what about it needs a look. */
export function rowSummary(
  words: Words,
  { draft, reading, news, isNews, row, isGuessed }: PreviewRow,
  today: Day,
): Phrase[] {
  const { t } = words;
  const { person, dueAt, urgency, repeat } = draft;
  const direction = news && isNews ? news.item.direction : draft.direction;
  const party: Phrase = { text: partyText(words, direction, person?.name), tone: DIRECTION_HUE[direction] };
  if (isNews) return [party];
  const isUnchosen = !person && (reading.personChoices.length > 0 || (!!row.message && !row.message.isMine));
  const phrases: (Phrase | false | null | '')[] = [
    party,
    person && !person.id && { text: t('capture.newPerson'), tone: 'accent' },
    dueAt && {
      text: rowDueText(words, dueAt, today) || t('calendar.today'),
      tone: dueDay(dueAt) < today ? 'warning' : 'muted',
    },
    repeat && { text: repeatText(words, repeat, today), tone: 'muted' },
    urgency === 'high' && { text: t('item.urgent'), tone: 'late' },
    isUnchosen && { text: t('capture.rows.who'), tone: 'warning' },
    isGuessed && !isUnchosen && !!person && { text: t('capture.rows.guessed'), tone: 'warning' },
  ];
  return phrases.flatMap((phrase) => phrase || []);
}
