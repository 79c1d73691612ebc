import { useState, type ComponentProps, type ReactElement } from 'react';
import { InkLayer } from './InkLayer';

const MOST_RECENT_STROKES = 64;

/** Older strokes lie on a layer of their own, so that a full page takes a new stroke as quickly as an empty one. */
export function Ink({ strokes, growing, paper, frame, zoom, pen }: ComponentProps<typeof InkLayer>): ReactElement {
  const [settled, setSettled] = useState(strokes);
  const recent = strokes.slice(settled.length);
  const isIntact = settled.every((stroke, index) => stroke === strokes[index]);
  if (!isIntact || recent.length > MOST_RECENT_STROKES) setSettled(strokes);

  return (
    <>
      <InkLayer frame={frame} zoom={zoom} pen={pen} paper={paper} strokes={settled} />
      <InkLayer frame={frame} zoom={zoom} pen={pen} strokes={recent} growing={growing} />
    </>
  );
}
