// This module brings in pdf-lib, so screens reach it only through `import()`.
import { fromByteArray, toByteArray } from 'base64-js';
import type { PDFDocument } from 'pdf-lib/cjs';
import { findRecords } from '@/data/records/storage';
import { LIMITS } from '@/domain/records/limits';
import { boxAround } from '@/domain/notes/boxes';
import { INK, pagesIn, paperMarks } from '@/domain/notes/page';
import { NoteError } from '@/domain/notes/problems';
import { pathOf, readStrokes } from '@/domain/notes/strokes';
import type { PickedFile } from '@/platform/files/types';
import { sinkAnnotationsUnder } from '@/platform/pdf/annotations';
import { emptyPdf, markPage, pageAlone, pageHeights, readPdf } from '@/platform/pdf/documents';
import type { Core } from '../core/types';

export interface OpenPdf {
  /** In page units, as each page is shown. */
  heights: number[];
  page(index: number): Promise<Uint8Array>;
}

/** An import is opened at once, so its document is handed over in place of being read back. */
const justImported = new Map<string | null, PDFDocument>();

export async function importPdf(core: Core, file: Omit<PickedFile, 'text'>, folderId: string | null): Promise<string> {
  if (file.size > LIMITS.pdfBytes) throw new NoteError('tooLarge');
  const bytes = await file.bytes();
  const pdf = await readPdf(bytes);
  const pageCount = pdf.getPageCount();
  const title = (file.name.replace(/\.pdf$/i, '').trim() || file.name).slice(0, LIMITS.titleLength);
  const strokesJson = Array<string>(pageCount).fill('[]');
  const [id, pdfPath] = [core.newId(), core.newId()];
  await core.write('app', async (writer) => {
    await writer.add('pdf', [{ id: pdfPath, base64: fromByteArray(bytes) }]);
    await writer.add('note', [{ id, folderId, kind: 'pdf', paper: null, title, pageCount, strokesJson, pdfPath }]);
  });
  justImported.clear();
  justImported.set(pdfPath, pdf);
  return id;
}

async function storedPdf(core: Core, pdfPath: string | null): Promise<PDFDocument> {
  const [file] = await core.read((db) => findRecords(db, 'pdf', pdfPath === null ? [] : [pdfPath]));
  if (!file) throw new NoteError('pdfMissing');
  return readPdf(toByteArray(file.base64));
}

export async function openPdf(core: Core, pdfPath: string | null): Promise<OpenPdf> {
  const pdf = justImported.get(pdfPath) ?? (await storedPdf(core, pdfPath));
  justImported.clear();
  return { heights: pageHeights(pdf), page: (index) => pageAlone(pdf, index) };
}

/** Safe on any file system, and within its 255 bytes. */
const fileNameOf = (title: string): string =>
  `${[...title.replace(/[\p{Cc}\p{Cf}\s/\\:*?"<>|%#.]+/gu, ' ').trim()].slice(0, 60).join('') || 'note'}.pdf`;

/** The note as a PDF, with its strokes as lines in place. Null when the note is gone. */
export async function exportNote(core: Core, id: string): Promise<{ name: string; bytes: Uint8Array } | null> {
  const [note] = await core.read((db) => findRecords(db, 'note', [id]));
  if (!note) return null;
  const pdf = note.kind === 'pdf' ? await storedPdf(core, note.pdfPath) : await emptyPdf(note.title, pagesIn(note));
  const marks = note.kind === 'notebook' && paperMarks(note.paper);
  for (const [index, page] of pdf.getPages().entries()) {
    if (marks) markPage(page, { paths: [marks.path], pen: marks.pen });
    const strokes = readStrokes(note.strokesJson[index]);
    sinkAnnotationsUnder(
      page,
      strokes.map((stroke) => boxAround([stroke])),
    );
    markPage(page, { paths: strokes.map(pathOf), pen: INK });
  }
  return { name: fileNameOf(note.title), bytes: await pdf.save({ updateFieldAppearances: false }) };
}
