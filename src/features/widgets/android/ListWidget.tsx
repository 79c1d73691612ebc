'use no memo';

import type { ReactElement } from 'react';
import { space, TOUCH } from '@/theme/metrics';
import { isAllClear, NarrowHeading, opensToday, WideHeading, type Showing } from './headings';
import { forHeading, type Look, type Footprint } from './look';
import { Down, Gap, opens, Picture, Surface, Label } from './parts';
import { checkedCircle } from './pictures';
import { leastRowHeight, PromiseRow } from './PromiseRow';

const NARROW_UNDER = 230;
const MOST_ROWS = 10;
const NARROW_HEADING = { least: 64, most: 108 };
const CENTRED = { alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.md } as const;

type Props = Showing & Footprint;

/** As many rows as fit, spread a little to use what is left. */
function rowsIn({ look, view, width }: Props, room: number): ReactElement[] {
  const least = leastRowHeight(look.textScale);
  const count = Math.min(MOST_ROWS, Math.max(1, Math.floor(room / least)));
  const height = Math.min(Math.floor(room / count), least + space.md);
  const narrow = width / look.textScale < NARROW_UNDER;
  return view.rows.slice(0, count).map((row) => <PromiseRow key={row.id} {...{ look, row, height, narrow }} />);
}

function AllClear({ height, ...showing }: Showing & Footprint): ReactElement {
  const { look, view, captions } = showing;
  const { labels, links } = look.snapshot;
  const next = view.rows[0]?.due;
  const note = view.openCount === 0 ? labels.empty : next && labels.nextPrefix + next;
  return (
    <Surface
      look={look}
      {...(view.openCount ? opensToday(showing) : opens(links.capture, labels.empty))}
      style={CENTRED}
    >
      {height >= 140 && <Picture svg={checkedCircle(look.colors.owedToMe)} size={32} />}
      <Gap size={space.sm} />
      <Label look={look} text={labels.allClear} size={16} strong />
      <Gap size={space.xs} />
      {!!note && <Label look={look} text={note} size={12} tone="muted" lines={2} />}
      <Gap size={space.xs} />
      {captions.map((text) => (
        <Label key={text} look={look} text={text} size={11} tone="muted" />
      ))}
    </Surface>
  );
}

function Narrow({ look: asked, ...props }: Props): ReactElement {
  const { view, width, height } = props;
  // Text grows only as far as leaves room for the heading and a few words of one row.
  const fits = Math.min(width / 115, (height - NARROW_HEADING.least) / TOUCH);
  const look = { ...asked, textScale: Math.min(asked.textScale, Math.max(1, fits)) };
  const heading = { ...props, look: forHeading(look) };
  if (isAllClear(view) && !view.rows.some(({ ticked }) => ticked)) return <AllClear {...heading} />;
  const spare = height - leastRowHeight(look.textScale) - space.sm;
  const headingHeight = Math.min(Math.max(spare, NARROW_HEADING.least), NARROW_HEADING.most);
  return (
    <Surface look={look} style={{ justifyContent: 'center' }}>
      <NarrowHeading {...heading} height={headingHeight} />
      {rowsIn({ ...props, look }, Math.max(TOUCH, height - headingHeight - space.sm))}
    </Surface>
  );
}

function Wide(props: Props): ReactElement {
  const { look, view, captions, height } = props;
  const { labels, links } = look.snapshot;
  const padding = height >= 4 * TOUCH + 2 * space.xs ? space.xs : 0;
  return (
    <Surface look={look} style={{ paddingVertical: padding }}>
      <WideHeading look={forHeading(look)} view={view} captions={captions} width={props.width} />
      {view.rows.length ? (
        rowsIn(props, height - TOUCH - 2 * padding)
      ) : (
        <Down
          look={look}
          {...opens(links.capture, labels.empty)}
          style={{ ...CENTRED, width: 'match_parent', height: 0, flex: 1, paddingBottom: space.lg }}
        >
          <Label look={look} text={labels.empty} size={14} tone="muted" lines={2} />
        </Down>
      )}
    </Surface>
  );
}

/** Small, medium or large, by the size that the user drags it to. */
export const ListWidget = (props: Props): ReactElement =>
  props.width < NARROW_UNDER ? <Narrow {...props} /> : <Wide {...props} />;

/** In place of figures that could be wrong. A tap opens the app. */
export const MessageWidget = ({ look, text }: { look: Look; text: string }): ReactElement => (
  <Surface look={look} clickAction="OPEN_APP" accessibilityLabel={text} style={CENTRED}>
    <Label look={forHeading(look)} text={text} size={13} tone="muted" lines={6} />
  </Surface>
);
