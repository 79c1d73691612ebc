import { SkiaPictureView, type SkPicture } from '@shopify/react-native-skia';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { pathOf, type Stroke } from '@/domain/notes/strokes';
import { placePage, WHOLE_PAGE, type Zoom } from '@/domain/notes/viewport';
import { createDryInk, type DryInk, type InkLook } from './dryInk';
import { drawPaths, placeOn, record } from './painting';

interface Props extends InkLook {
  strokes: readonly Stroke[];
  /** The stroke under the pen. */
  growing?: Stroke;
  pinching: boolean;
}

function useDryInk(): DryInk {
  const [ink] = useState(createDryInk);
  useEffect(() => ink.release, [ink]);
  return ink;
}

function useDisposal(picture: SkPicture): void {
  useEffect(() => () => picture.dispose(), [picture]);
}

/** A see-through sheet of ink. Each picture must live exactly as long as its inputs, so they are memoised by hand. */
export function Ink({ frame, zoom, pen, paper, strokes, growing, pinching }: Props): ReactElement {
  'use no memo';
  const [whole, closeUp] = [useDryInk(), useDryInk()];
  // While two fingers move, the whole page is only stretched. It is painted sharp again when they lift.
  const sharpAt: Zoom = pinching || zoom.factor === 1 ? WHOLE_PAGE : zoom;
  const dry = useMemo(
    () => (sharpAt === WHOLE_PAGE ? whole : closeUp).paint(strokes, { frame, zoom: sharpAt, pen, paper }),
    [whole, closeUp, strokes, frame, sharpAt, pen, paper],
  );
  const picture = useMemo(
    () =>
      record(frame.width, frame.height, (canvas) => {
        placeOn(canvas, frame, placePage(frame, zoom));
        canvas.drawPicture(dry);
        if (growing) drawPaths(canvas, [pathOf(growing)], pen);
      }),
    [dry, growing, pen, frame, zoom],
  );
  useDisposal(dry);
  useDisposal(picture);
  return <SkiaPictureView picture={picture} style={StyleSheet.absoluteFill} />;
}
