import {
  AnnotationFlags,
  concatTransformationMatrix,
  drawObject,
  PDFAcroTerminal,
  PDFAnnotation,
  PDFArray,
  PDFBool,
  PDFDict,
  PDFName,
  PDFNumber,
  PDFRef,
  PDFStream,
  popGraphicsState,
  pushGraphicsState,
  type PDFPage,
} from 'pdf-lib/cjs';
import { overlap, type Box } from '@/domain/notes/boxes';
import { geometryOf, transformed, type Matrix } from './geometry';

const name = PDFName.of;

/** Form fields, and the other kinds that can be opaque. Links, highlights and sticky notes are left to work. */
const COVERING = ['Widget', 'FreeText', 'Stamp', 'Square', 'Circle', 'Polygon', 'Ink', 'Watermark'].map(name);
const UNSEEN = AnnotationFlags.Hidden | AnnotationFlags.NoView;
const AS_IT_IS: Matrix = [1, 0, 0, 1, 0, 0];

// A file may hold anything under any key, so nothing here trusts a type.

function dictIn(dict: PDFDict | undefined, key: string): PDFDict | undefined {
  const value = dict?.lookup(name(key));
  return value instanceof PDFDict ? value : undefined;
}

const numberOf = (value: unknown): number => (value instanceof PDFNumber ? value.asNumber() : 0);

function entriesIn(dict: PDFDict, key: string): unknown[] {
  const list = dict.lookup(name(key));
  return list instanceof PDFArray ? list.asArray().map((entry) => dict.context.lookup(entry)) : [];
}

function boxIn(dict: PDFDict, key: string, matrix = AS_IT_IS): Box {
  const [x = 0, y = 0, right = 0, top = 0] = entriesIn(dict, key).map(numberOf);
  return transformed({ x, y, width: right - x, height: top - y }, matrix);
}

/** The stored picture of an annotation, in the state that it is in. */
function appearanceOf(annotation: PDFDict): PDFRef | undefined {
  const appearances = dictIn(annotation, 'AP');
  const [states, state] = [dictIn(appearances, 'N'), annotation.lookup(name('AS'))];
  const picture = states && state instanceof PDFName ? states.get(state) : appearances?.get(name('N'));
  return picture instanceof PDFRef ? picture : undefined;
}

/** Some forms leave it to the viewer to write what was typed, so the stored picture may lack it. */
function isWrittenByViewer(page: PDFPage, annotation: PDFDict): boolean {
  const value = PDFAcroTerminal.fromDict(annotation, page.ref).V();
  const isTyped = value !== undefined && !(value instanceof PDFName || value instanceof PDFDict);
  return isTyped && dictIn(page.doc.catalog, 'AcroForm')?.lookup(name('NeedAppearances')) === PDFBool.True;
}

/** Draws the annotation's picture as part of the page, fitted as viewers fit it. False when it has none. */
function printOnPage(page: PDFPage, annotation: PDFDict): boolean {
  const ref = appearanceOf(annotation);
  const picture = page.doc.context.lookup(ref);
  if (!ref || !(picture instanceof PDFStream)) return false;
  const matrix = entriesIn(picture.dict, 'Matrix').map(numberOf);
  const from = boxIn(picture.dict, 'BBox', matrix.length === AS_IT_IS.length ? (matrix as Matrix) : AS_IT_IS);
  if (!from.width || !from.height) return false;

  const to = boxIn(annotation, 'Rect');
  const [across, up] = [to.width / from.width, to.height / from.height];
  picture.dict.set(name('Subtype'), name('Form'));
  page.pushOperators(
    pushGraphicsState(),
    concatTransformationMatrix(across, 0, 0, up, to.x - from.x * across, to.y - from.y * up),
    drawObject(page.node.newXObject('Annotation', ref)),
    popGraphicsState(),
  );
  return true;
}

/**
 * Viewers draw form fields and stamps over all of a page's own content, and some draw fields over any annotation too.
 * So each one that `ink` touches becomes part of the page, or else loses its background. The rest stay fillable.
 */
export function sinkAnnotationsUnder(page: PDFPage, ink: readonly Box[]): void {
  const { matrix } = geometryOf(page);
  const inked = ink.map((box) => transformed({ ...box, y: -box.y - box.height }, matrix));
  for (const annotation of entriesIn(page.node, 'Annots')) {
    if (!(annotation instanceof PDFDict)) continue;
    const [kind, flags] = [annotation.lookup(name('Subtype')), numberOf(annotation.lookup(name('F')))];
    const place = boxIn(annotation, 'Rect');
    const covers = COVERING.some((covering) => covering === kind) && inked.some((box) => overlap(box, place));
    if (!covers || flags & UNSEEN) continue;

    if (!isWrittenByViewer(page, annotation) && printOnPage(page, annotation)) {
      // Hidden and not removed, so that the form keeps the field's value.
      PDFAnnotation.fromDict(annotation).setFlags(flags | AnnotationFlags.Hidden);
    } else {
      dictIn(annotation, 'MK')?.delete(name('BG'));
      annotation.delete(name('IC'));
      if (kind === name('FreeText')) annotation.delete(name('C'));
    }
  }
}
