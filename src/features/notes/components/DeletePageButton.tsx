import FileMinus from 'lucide-react-native/icons/file-minus';
import { useState, type ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { RoundButton } from '@/components/core/RoundButton';
import { ConfirmSheet } from '@/components/layout/Sheet';
import type { EditorModel } from '../hooks/useNoteEditor';

/** Asks first when there is ink on the page. */
export function DeletePageButton({ page, strokes, deletePage }: EditorModel): ReactElement {
  const { t } = useWords();
  const [asking, setAsking] = useState(false);
  function remove(): void {
    setAsking(false);
    deletePage();
  }
  return (
    <>
      <RoundButton
        label={t('notes.deletePage')}
        glyph={FileMinus}
        onPress={() => (strokes.length ? setAsking(true) : remove())}
      />
      {asking && (
        <ConfirmSheet
          title={t('notes.deletePageQuestion', { page: page + 1 })}
          message={t('notes.deletePageEffect')}
          confirmLabel={t('common.delete')}
          onConfirm={remove}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
