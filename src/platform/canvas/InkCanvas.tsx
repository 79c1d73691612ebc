import { useState, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View, type ViewStyle } from 'react-native';
import { PAGE_WIDTH, PAPER_COLOR } from '@/domain/notes/page';
import { confine, placePage, WHOLE_PAGE, type Frame, type Zoom } from '@/domain/notes/viewport';
import { Ink } from './Ink';
import type { InkCanvasProps } from './types';
import { useTouches } from './useTouches';

/** The backdrop is drawn once, with its longer side this long in points, and is then only scaled. */
const BACKDROP_LENGTH = Math.min(1200, 2600 / PixelRatio.get());

/** A page to draw on, which fills the room that it is given. */
export function InkCanvas(props: InkCanvasProps): ReactElement {
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const frame = { ...room, pageHeight: props.pageHeight };
  return (
    <View
      style={styles.room}
      onLayout={({ nativeEvent: { layout } }) => setRoom({ width: layout.width, height: layout.height })}
    >
      {room.width > 0 && room.height > 0 && <Page {...props} frame={frame} />}
    </View>
  );
}

function Page({
  label,
  frame,
  strokes,
  tool,
  pen,
  paper,
  backdrop,
  onChange,
}: InkCanvasProps & { frame: Frame }): ReactElement {
  const [wantedZoom, setZoom] = useState(WHOLE_PAGE);
  const zoom = confine(frame, wantedZoom);
  const { handlers, underWay, pinching } = useTouches({ frame, zoom, tool, strokes }, setZoom, onChange);
  const erased = tool === 'eraser' ? underWay?.removed : undefined;
  const shown = erased?.length ? strokes.filter((stroke) => !erased.includes(stroke)) : strokes;

  return (
    <>
      <View style={[StyleSheet.absoluteFill, styles.layers]}>
        <View style={[styles.paper, paperLayout(frame, zoom)]}>{backdrop}</View>
        <Ink {...{ frame, zoom, pen, paper, pinching }} strokes={shown} growing={underWay?.added[0]} />
      </View>
      <View accessible role="img" aria-label={label} style={[StyleSheet.absoluteFill, OWN_TOUCHES]} {...handlers} />
    </>
  );
}

function paperLayout(frame: Frame, zoom: Zoom): ViewStyle {
  const unit = BACKDROP_LENGTH / Math.max(PAGE_WIDTH, frame.pageHeight);
  return {
    width: PAGE_WIDTH * unit,
    height: frame.pageHeight * unit,
    transform: [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: placePage(frame, zoom).scale / unit }],
  };
}

/** Keeps a browser from scrolling, zooming or selecting under the pen. */
const OWN_TOUCHES = { touchAction: 'none', userSelect: 'none' } as ViewStyle;

const styles = StyleSheet.create({
  room: { flex: 1, overflow: 'hidden' },
  layers: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  paper: { backgroundColor: PAPER_COLOR },
});
