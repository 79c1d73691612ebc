import type { SkPicture } from '@shopify/react-native-skia';
import { useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PAGE_WIDTH, paperMarks, type Pen } from '@/domain/notes/page';
import type { Paper } from '@/domain/notes/records';
import { pathOf, type Stroke } from '@/domain/notes/strokes';
import { placePage, type Frame, type Zoom } from '@/domain/notes/viewport';
import { drawPaths, placed, record } from './painting';
import { SkiaPictureView } from './skia';

interface Props {
  frame: Frame;
  zoom: Zoom;
  pen: Pen;
  paper?: Paper | null;
  strokes: readonly Stroke[];
  /** The stroke under the pen. */
  growing?: Stroke;
}

const paths = new WeakMap<Stroke, string>();

function rememberedPath(stroke: Stroke): string {
  const path = paths.get(stroke) ?? pathOf(stroke);
  paths.set(stroke, path);
  return path;
}

function useDisposal(picture: SkPicture): void {
  useEffect(() => () => picture.dispose(), [picture]);
}

/** Each picture must live exactly as long as its inputs, so they are memoised by hand. */
function useInk(strokes: readonly Stroke[], pen: Pen, pageHeight: number, paper: Paper | null = null): SkPicture {
  'use no memo';
  const picture = useMemo(
    () =>
      record(PAGE_WIDTH, pageHeight, (canvas) => {
        const marks = paper && paperMarks(paper);
        if (marks) drawPaths(canvas, [marks.path], marks.pen);
        drawPaths(canvas, strokes.map(rememberedPath), pen);
      }),
    [strokes, pen, pageHeight, paper],
  );
  useDisposal(picture);
  return picture;
}

/** A see-through sheet of ink, which is drawn again only when its props change. */
export function InkLayer({ frame, zoom, pen, paper, strokes, growing }: Props): ReactElement {
  'use no memo';
  const growingStrokes = useMemo(() => (growing ? [growing] : []), [growing]);
  const dry = useInk(strokes, pen, frame.pageHeight, paper);
  const wet = useInk(growingStrokes, pen, frame.pageHeight);
  const { factor, x, y } = zoom;
  const picture = useMemo(
    () => placed([dry, wet], frame, placePage(frame, { factor, x, y })),
    [dry, wet, frame, factor, x, y],
  );
  useDisposal(picture);
  return <SkiaPictureView picture={picture} style={StyleSheet.absoluteFill} />;
}
