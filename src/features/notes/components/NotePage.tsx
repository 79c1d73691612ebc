import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useWords } from '@/components/core/Appearance';
import { Button } from '@/components/core/Button';
import { lazyView } from '@/components/layout/lazyView';
import { Blank, ReadFailure, Waiting } from '@/components/feedback/Placeholders';
import { INK, NOTEBOOK_HEIGHT } from '@/domain/notes/page';
import type { Note } from '@/domain/notes/records';
import { loadCanvas } from '@/platform/canvas/load';
import type { InkCanvasProps } from '@/platform/canvas/types';
import { PdfPage } from '@/platform/pdf/PdfPage';
import { problemText } from '../hooks/useNoteTask';
import { usePdfPage } from '../hooks/usePdfPage';

const InkCanvas = lazyView(() => loadCanvas().then((m) => m.InkCanvas));

interface Props extends Pick<InkCanvasProps, 'label' | 'strokes' | 'tool' | 'onChange'> {
  note: Pick<Note, 'kind' | 'paper' | 'pdfPath'>;
  page: number;
}

function PageOfPdf({ note, page, ...ink }: Props): ReactElement {
  const words = useWords();
  const { height, bytes, failure, fail, retry } = usePdfPage(note.pdfPath, page);
  if (failure === 'unknown') return <ReadFailure onRetry={retry} />;
  if (failure) {
    return (
      <Blank glyph={FileX} hue="warning" title={words.t('notes.pdfUnavailable')} hint={problemText(words, failure)}>
        <Button look="soft" label={words.t('common.tryAgain')} onPress={retry} />
      </Blank>
    );
  }
  if (height === undefined) return <Waiting />;
  return (
    <InkCanvas
      {...ink}
      pen={INK}
      pageHeight={height}
      backdrop={bytes && <PdfPage key={page} bytes={bytes} onFailure={fail} />}
    />
  );
}

export function NotePage(props: Props): ReactElement {
  const { note, page, ...ink } = props;
  if (note.kind === 'pdf') return <PageOfPdf {...props} />;
  return <InkCanvas {...ink} pen={INK} pageHeight={NOTEBOOK_HEIGHT} paper={note.paper} />;
}
