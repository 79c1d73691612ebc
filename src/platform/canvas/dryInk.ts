import {
  ClipOp,
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkPicture,
  type SkSurface,
} from '@shopify/react-native-skia';
import { PixelRatio } from 'react-native';
import { remembering } from '@/domain/common/collections';
import { boxAround, overlap, type Box } from '@/domain/notes/boxes';
import { PAGE_WIDTH, paperMarks, type Pen } from '@/domain/notes/page';
import type { Paper } from '@/domain/notes/records';
import { pathOf, type Stroke } from '@/domain/notes/strokes';
import { placePage, type Frame, type Zoom } from '@/domain/notes/viewport';
import { drawPaths, newSurface, placeOn, record } from './painting';

export interface InkLook {
  frame: Frame;
  zoom: Zoom;
  pen: Pen;
  paper?: Paper | null;
}

export interface DryInk {
  /** What the frame shows of the page, as a picture in page units. */
  paint(strokes: readonly Stroke[], look: InkLook): SkPicture;
  release(): void;
}

interface Sheet {
  key: string;
  surface: SkSurface;
  canvas: SkCanvas;
  /** The part of the page that the surface covers. */
  view: Box;
  painted: readonly Stroke[];
}

const pathFor = remembering(pathOf, new WeakMap());
const boxFor = remembering((stroke: Stroke) => boxAround([stroke]), new WeakMap());

function drawWithin(box: Box, canvas: SkCanvas, strokes: readonly Stroke[], pen: Pen): void {
  drawPaths(canvas, strokes.filter((stroke) => overlap(box, boxFor(stroke))).map(pathFor), pen);
}

function repaint(box: Box, { canvas }: Sheet, strokes: readonly Stroke[], { pen, paper = null }: InkLook): void {
  const marks = paperMarks(paper);
  canvas.save();
  canvas.clipRect(box, ClipOp.Intersect, false);
  canvas.clear(Skia.Color('transparent'));
  if (marks) drawPaths(canvas, [marks.path], marks.pen);
  drawWithin(box, canvas, strokes, pen);
  canvas.restore();
}

function newSheet(key: string, look: InkLook): Sheet {
  const { frame, zoom } = look;
  const { x, y, scale } = placePage(frame, zoom);
  const ratio = PixelRatio.get();
  const [width, height] = [Math.ceil(frame.width * ratio), Math.ceil(frame.height * ratio)];
  const surface = newSurface(width, height);
  const canvas = surface.getCanvas();
  canvas.scale(ratio, ratio);
  placeOn(canvas, frame, { x, y, scale });
  const view = { x: -x / scale, y: -y / scale, width: width / ratio / scale, height: height / ratio / scale };
  const sheet = { key, surface, canvas, view, painted: [] };
  repaint(view, sheet, [], look);
  return sheet;
}

/** Keeps finished strokes as pixels and paints only what changes, so a full page is as quick as an empty one. */
export function createDryInk(): DryInk {
  let sheet: Sheet | undefined;

  function release(): void {
    sheet?.surface.dispose();
    sheet = undefined;
  }

  function paint(strokes: readonly Stroke[], look: InkLook): SkPicture {
    const key = JSON.stringify(look);
    if (sheet?.key !== key) release();
    const { surface, canvas, view, painted } = (sheet ??= newSheet(key, look));

    const [wanted, had] = [new Set(strokes), new Set(painted)];
    const erased = painted.filter((stroke) => !wanted.has(stroke));
    const kept = painted.filter((stroke) => wanted.has(stroke));
    const added = strokes.filter((stroke) => !had.has(stroke));
    if (erased.length) repaint(boxAround(erased), sheet, kept, look);
    drawWithin(view, canvas, added, look.pen);
    sheet.painted = strokes;

    const image = surface.makeImageSnapshot();
    const pixels = { x: 0, y: 0, width: image.width(), height: image.height() };
    const picture = record(PAGE_WIDTH, look.frame.pageHeight, (page) =>
      page.drawImageRectOptions(image, pixels, view, FilterMode.Linear, MipmapMode.None, null),
    );
    image.dispose();
    return picture;
  }

  return { paint, release };
}
