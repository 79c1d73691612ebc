import { PAPER_COLOR } from '@/domain/notes/page';
import { pathOf, type Stroke } from '@/domain/notes/strokes';
import { frameWriting } from '@/domain/scan/handwriting';
import { drawPaths, newSurface } from './painting';
import { Skia } from '@shopify/react-native-skia';

/** The strokes in black on white, as a PNG in base64, for the text reader. */
export function photographWriting(strokes: readonly Stroke[]): string {
  const { width, height, scale, x, y, penWidth } = frameWriting(strokes);
  const surface = newSurface(width, height);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(PAPER_COLOR));
  canvas.translate(x, y);
  canvas.scale(scale, scale);
  drawPaths(canvas, strokes.map(pathOf), { color: 'black', width: penWidth });
  const image = surface.makeImageSnapshot();
  const base64 = image.encodeToBase64();
  image.dispose();
  surface.dispose();
  return base64;
}
