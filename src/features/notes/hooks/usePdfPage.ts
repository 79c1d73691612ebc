import { useEffect, useState } from 'react';
import { NoteError, type NoteProblem } from '@/domain/notes/problems';
import { core } from '@/services/core/live';
import type { OpenPdf } from '@/services/notes/pdfs';
import { loadPdfs } from './useNoteTask';

interface PdfPageModel {
  /** Known once the PDF is open. */
  height?: number;
  bytes?: Uint8Array;
  failure: NoteProblem | 'unknown' | null;
  fail(error: unknown): void;
  retry(): void;
}

/** Not `useStored`, which would read the whole file again after every stroke. */
export function usePdfPage(pdfPath: string | null, page: number): PdfPageModel {
  const [tries, setTries] = useState(0);
  const [pdf, setPdf] = useState<OpenPdf | null>(null);
  const [cut, setCut] = useState<{ page: number; bytes: Uint8Array } | null>(null);
  const [failed, setFailed] = useState<{ error: unknown; page?: number } | null>(null);

  useEffect(() => {
    loadPdfs()
      .then(({ openPdf }) => openPdf(core, pdfPath))
      .then(setPdf, (error: unknown) => setFailed({ error }));
  }, [pdfPath, tries]);

  useEffect(() => {
    let wanted = true;
    pdf?.page(page).then(
      (bytes) => wanted && setCut({ page, bytes }),
      (error: unknown) => setFailed({ error, page }),
    );
    return () => void (wanted = false);
  }, [pdf, page]);

  const current = failed && (failed.page ?? page) === page ? failed : null;
  return {
    height: pdf?.heights[page],
    bytes: cut?.page === page ? cut.bytes : undefined,
    failure: current && (current.error instanceof NoteError ? current.error.problem : 'unknown'),
    fail: (error) => setFailed({ error, page }),
    retry() {
      setFailed(null);
      setPdf(null);
      setCut(null);
      setTries(tries + 1);
    },
  };
}
