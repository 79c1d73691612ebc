import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Chip } from '@/components/core/Chip';
import type { PreviewRow } from '@/services/capture/preview';
import type { CaptureActions } from '../hooks/useCaptureText';
import { declineField, hueOfField, markedPhrases, restoreField } from '../marks';
import { Prompt } from './Prompt';

/** The marked phrases again, for a screen reader or a long text, and the way back for one that was declined. */
export function MarkChips({ row, actions }: { row: PreviewRow; actions: CaptureActions }): ReactElement | null {
  const { t, quote } = useWords();
  const phrases = markedPhrases(row);
  if (!phrases.length) return null;
  return (
    <Prompt message={t('capture.marks.hint')}>
      {phrases.map(({ field, words, isDeclined }) => (
        <Chip
          key={`${field} ${isDeclined}`}
          label={quote(words)}
          spokenLabel={t(isDeclined ? 'capture.marks.restore' : 'capture.marks.decline', { words: quote(words) })}
          glyph={isDeclined ? Undo2 : X}
          hue={isDeclined ? undefined : hueOfField(field, row)}
          onPress={() => (isDeclined ? restoreField : declineField)(actions, row, field)}
        />
      ))}
    </Prompt>
  );
}
