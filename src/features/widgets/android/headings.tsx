'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget, type ClickActionProps } from 'react-native-android-widget';
import { RING_NAMES } from '@/domain/today/rings';
import { countText, figure } from '@/domain/widgets/countText';
import type { Snapshot } from '@/domain/widgets/snapshotFormat';
import { isAllClear, type WidgetView } from '@/domain/widgets/view';
import { space, TOUCH } from '@/theme/metrics';
import type { Look, Footprint } from './look';
import { Across, Down, FILL, Gap, opens, Picture, Pill, Shrinking, Label } from './parts';
import { plusCircle, ringsPicture } from './pictures';

/** A lower narrow heading has only one count and the day. */
export const NARROW_HEADING = { least: 24, withRings: 56, most: 76 };
/** In a narrower wide heading, the counts need the rings' room. */
const RINGS_FROM = 290;
/** The width that a narrow heading keeps for its words and margins. */
const BESIDE_RINGS = 106;

export interface Showing {
  look: Look;
  view: WidgetView;
  /** The day, after the ledger's name if it shows only one. */
  captions: string[];
}

export const countLines = (snapshot: Snapshot, view: WidgetView): { late: string; dueToday: string } => ({
  late: countText(snapshot, snapshot.labels.lateCount, view.lateCount),
  dueToday: countText(snapshot, snapshot.labels.dueTodayCount, view.todayCount),
});

/** A screen reader hears the counts and each ring. */
export function opensToday({ look: { snapshot }, view, captions }: Showing): ClickActionProps {
  const { late, dueToday } = countLines(snapshot, view);
  const rings = RING_NAMES.map((name) =>
    snapshot.labels.rings[name]
      .replace('{done}', figure(snapshot, view.rings[name].done))
      .replace('{total}', figure(snapshot, view.rings[name].total)),
  );
  return opens(snapshot.links.today, [...captions, dueToday, late, ...rings].join(snapshot.labels.separator));
}

export function WideHeading({ width, ...showing }: Showing & Pick<Footprint, 'width'>): ReactElement {
  const { look, view, captions } = showing;
  const { colors, snapshot } = look;
  const { labels } = snapshot;
  const title = isAllClear(view) ? labels.allClear : countText(snapshot, labels.todayCount, view.todayCount);
  const square = { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' } as const;
  return (
    <Across look={look} style={{ width: 'match_parent', height: TOUCH, paddingHorizontal: space.xs }}>
      <Across look={look} {...opensToday(showing)} style={{ ...FILL, height: TOUCH }}>
        {width / look.textScale < RINGS_FROM ? (
          <Gap size={space.sm} />
        ) : (
          <FlexWidget style={square}>
            <Picture svg={ringsPicture(view.rings, colors)} size={28} />
          </FlexWidget>
        )}
        <Across look={look} style={FILL}>
          <Across look={look}>
            <Shrinking look={look} text={title} size={16} strong />
            <Gap size={space.sm} />
            {view.lateCount > 0 && <Pill look={look} text={countLines(snapshot, view).late} hue="late" />}
          </Across>
        </Across>
        <Down look={look} style={{ alignItems: 'center' }}>
          {captions.map((text) => (
            <Label key={text} look={{ ...look, textScale: 1 }} text={text} size={11} tone="muted" />
          ))}
        </Down>
      </Across>
      <FlexWidget {...opens(snapshot.links.capture, labels.add)} style={{ ...square, borderRadius: TOUCH / 2 }}>
        <Picture svg={plusCircle(colors.accent)} size={24} />
      </FlexWidget>
    </Across>
  );
}

export function NarrowHeading({ width, height, ...showing }: Showing & Footprint): ReactElement {
  const { view, captions } = showing;
  const look = { ...showing.look, textScale: 1 };
  const { colors, snapshot } = look;
  const today = countText(snapshot, snapshot.labels.todayCount, view.todayCount);
  const late = view.lateCount > 0 && countLines(snapshot, view).late;
  const style = { width: 'match_parent', height, paddingHorizontal: space.md, paddingTop: space.sm } as const;
  if (height < NARROW_HEADING.withRings) {
    return (
      <Across look={look} {...opensToday(showing)} style={style}>
        <Shrinking look={look} text={late || today} size={11} tone={late ? 'late' : 'text'} strong />
        <Gap size={space.xs} />
        <Label look={look} text={captions.at(-1) ?? ''} size={10} tone="muted" inRow />
      </Across>
    );
  }
  return (
    <Across look={look} {...opensToday(showing)} style={style}>
      <Picture svg={ringsPicture(view.rings, colors)} size={Math.min(width - BESIDE_RINGS, TOUCH)} />
      <Gap size={space.sm} />
      <Down look={look} style={FILL}>
        <Label look={look} text={today} size={13} strong />
        {!!late && <Label look={look} text={late} size={12} tone="late" strong />}
        {captions.slice(late && height < NARROW_HEADING.most ? -1 : 0).map((text) => (
          <Label key={text} look={look} text={text} size={11} tone="muted" />
        ))}
      </Down>
    </Across>
  );
}
