import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { FieldSheet } from '@/components/forms/FieldSheet';
import { toWesternDigits } from '@/domain/common/text';
import type { EditorModel } from '../hooks/useNoteEditor';

interface Props extends Pick<EditorModel, 'pageCount' | 'turnTo'> {
  onClose: () => void;
}

const pageIn = (typed: string): number => Number(toWesternDigits(typed)) - 1;

export function GoToPageSheet({ pageCount, turnTo, onClose }: Props): ReactElement {
  const { t } = useWords();
  const exists = (page: number): boolean => Number.isInteger(page) && page >= 0 && page < pageCount;
  return (
    <FieldSheet
      title={t('notes.goToPage')}
      label={t('notes.pageNumber')}
      submitLabel={t('notes.go')}
      inputMode="numeric"
      refuse={(typed) => (exists(pageIn(typed)) ? null : t('notes.pageRange', { first: 1, last: pageCount }))}
      onSubmit={(typed) => turnTo(pageIn(typed))}
      onClose={onClose}
    />
  );
}
