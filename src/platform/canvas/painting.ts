import {
  ClipOp,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkPicture,
  type SkSurface,
} from '@shopify/react-native-skia';
import { PAGE_WIDTH, type Pen } from '@/domain/notes/page';
import type { Frame, Placement } from '@/domain/notes/viewport';

// Skia's objects are not collected on the web, so each is disposed of by hand.

export function drawPaths(canvas: SkCanvas, svgPaths: readonly string[], pen: Pen): void {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  paint.setStrokeWidth(pen.width);
  paint.setColor(Skia.Color(pen.color));
  for (const svgPath of svgPaths) {
    const path = Skia.Path.MakeFromSVGString(svgPath);
    if (path) canvas.drawPath(path, paint);
    path?.dispose();
  }
  paint.dispose();
}

export function record(width: number, height: number, draw: (canvas: SkCanvas) => void): SkPicture {
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording({ x: 0, y: 0, width, height }));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

/** Pixels in ordinary memory, which any thread can draw from. */
export function newSurface(width: number, height: number): SkSurface {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Skia gave no surface of ${width} by ${height} pixels.`);
  return surface;
}

/** What is drawn next is in page units, and stays on the page. */
export function placeOn(canvas: SkCanvas, { pageHeight }: Frame, { x, y, scale }: Placement): void {
  canvas.translate(x, y);
  canvas.scale(scale, scale);
  canvas.clipRect({ x: 0, y: 0, width: PAGE_WIDTH, height: pageHeight }, ClipOp.Intersect, false);
}
