import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/Appearance';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { toWesternDigits } from '@/domain/text';
import type { EditorModel } from '../hooks/useNoteEditor';

export function GoToPageSheet({
  pageCount,
  turnTo,
  onClose,
}: Pick<EditorModel, 'pageCount' | 'turnTo'> & { onClose: () => void }): ReactElement {
  const { t } = useWords();
  const [typed, setTyped] = useState('');
  const [refused, setRefused] = useState(false);
  function go(): void {
    const number = Number(toWesternDigits(typed));
    if (!Number.isInteger(number) || number < 1 || number > pageCount) return setRefused(true);
    turnTo(number - 1);
    onClose();
  }
  return (
    <Sheet title={t('notes.goToPage')} onClose={onClose} footer={<Button label={t('notes.go')} onPress={go} />}>
      <Field
        label={t('notes.pageNumber')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={go}
        inputMode="numeric"
        autoFocus
        error={refused ? t('notes.pageRange', { first: 1, last: pageCount }) : null}
      />
    </Sheet>
  );
}
