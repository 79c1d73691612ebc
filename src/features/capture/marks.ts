import type { Mark } from '@/domain/capture';
import type { PreviewRow } from '@/services/capture/preview';
import { DIRECTION_HUE, type Hue } from '@/theme/colors';
import type { CaptureActions } from './hooks/useCaptureText';

const wordsOf = ({ row }: PreviewRow, { start, end }: Mark): string => row.sentence.slice(start, end);

/** Each field's marked words. A day and a time that stand apart are one phrase. */
export function markedPhrases(row: PreviewRow): { field: Mark['field']; words: string; isDeclined: boolean }[] {
  return [false, true].flatMap((isDeclined) => {
    const marks = isDeclined ? row.declined : row.reading.marks;
    return [...new Set(marks.map(({ field }) => field))].map((field) => ({
      field,
      isDeclined,
      words: marks
        .filter((mark) => mark.field === field)
        .map((mark) => wordsOf(row, mark))
        .join(' '),
    }));
  });
}

/** Puts the words that filled a field back into the title. */
export function declineField(actions: CaptureActions, row: PreviewRow, field: Mark['field']): void {
  const marks = row.reading.marks.filter((mark) => mark.field === field);
  actions.choose(row, ({ declined = [], ...choice }) => ({
    ...choice,
    declined: [...declined, ...marks.map((mark) => ({ ...mark, words: wordsOf(row, mark) }))],
  }));
}

export const restoreField = (actions: CaptureActions, row: PreviewRow, field: Mark['field']): void =>
  actions.choose(row, (choice) => ({ ...choice, declined: choice.declined?.filter((mark) => mark.field !== field) }));

export function hueOfField(field: Mark['field'], { draft }: PreviewRow): Hue {
  if (field === 'person') return DIRECTION_HUE[draft.direction];
  return field === 'urgency' && draft.urgency === 'high' ? 'late' : 'accent';
}
