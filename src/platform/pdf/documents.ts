import {
  concatTransformationMatrix,
  drawSvgPath,
  LineCapStyle,
  LineJoinStyle,
  PageSizes,
  ParseSpeeds,
  PDFArray,
  PDFDict,
  PDFDocument,
  PDFName,
  popGraphicsState,
  pushGraphicsState,
  rgb,
  setLineJoin,
  type PDFPage,
} from 'pdf-lib/cjs';
import type { Pen } from '@/domain/notes/page';
import { NoteError } from '@/domain/notes/problems';
import { geometryOf } from './geometry';

export interface Marking {
  /** SVG paths in page units, on the page as it is shown. */
  paths: readonly string[];
  pen: Pen;
}

export const pageHeights = (pdf: PDFDocument): number[] => pdf.getPages().map((page) => geometryOf(page).height);

/** Throws a `NoteError` for a file that cannot be written on. */
export async function readPdf(bytes: Uint8Array): Promise<PDFDocument> {
  const refuse = (cause: unknown): never => {
    throw new NoteError('damaged', { cause });
  };
  const options = { ignoreEncryption: true, updateMetadata: false, parseSpeed: ParseSpeeds.Fast };
  const pdf = await PDFDocument.load(bytes, options).catch(refuse);
  if (pdf.isEncrypted) throw new NoteError('encrypted');
  try {
    if (pageHeights(pdf).length === 0) throw new RangeError('There are no pages.');
  } catch (error) {
    refuse(error);
  }
  return pdf;
}

export async function emptyPdf(title: string, pageCount: number): Promise<PDFDocument> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(title);
  for (let page = 0; page < pageCount; page++) pdf.addPage(PageSizes.A4);
  return pdf;
}

export function markPage(page: PDFPage, { paths, pen }: Marking): void {
  if (paths.length === 0) return;
  const channel = (start: number): number => parseInt(pen.color.slice(start, start + 2), 16) / 255;
  const style = {
    x: 0,
    y: 0,
    scale: undefined,
    color: undefined,
    borderColor: rgb(channel(1), channel(3), channel(5)),
    borderWidth: pen.width,
    borderLineCap: LineCapStyle.Round,
  };
  page.pushOperators(
    pushGraphicsState(),
    concatTransformationMatrix(...geometryOf(page).matrix),
    setLineJoin(LineJoinStyle.Round),
  );
  for (const path of paths) page.pushOperators(...drawSvgPath(path, style));
  page.pushOperators(popGraphicsState());
}

/** One page as a PDF of its own, which any viewer fits exactly. It takes the page's links out of `pdf`. */
export async function pageAlone(pdf: PDFDocument, index: number): Promise<Uint8Array> {
  // A link would bring the page that it points to into the copy.
  const annotations = pdf.getPage(index).node.lookup(PDFName.Annots);
  if (annotations instanceof PDFArray) {
    for (let place = annotations.size() - 1; place >= 0; place--) {
      const annotation = annotations.lookup(place);
      if (annotation instanceof PDFDict && annotation.get(PDFName.of('Subtype')) === PDFName.of('Link'))
        annotations.remove(place);
    }
  }
  const single = await PDFDocument.create({ updateMetadata: false });
  for (const page of await single.copyPages(pdf, [index])) single.addPage(page);
  return single.save({ useObjectStreams: false });
}
