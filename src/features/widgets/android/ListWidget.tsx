'use no memo';

import type { ReactElement } from 'react';
import { isAllClear, type ViewRow } from '@/domain/widgets/view';
import { space, TOUCH } from '@/theme/metrics';
import { NARROW_HEADING, NarrowHeading, opensToday, WideHeading, type Showing } from './headings';
import { LeadPromise } from './LeadPromise';
import { forHeading, LINE, type Look, type Footprint } from './look';
import { Down, Gap, opens, Paragraph, Picture, Surface, Label } from './parts';
import { checkedCircle } from './pictures';
import { leastRowHeight, PromiseRow } from './PromiseRow';
import { TITLE_SIZE } from './rowParts';

const NARROW_UNDER = 230;
const MOST_ROWS = 10;
/** Room for the brief and three rows. */
const LARGE_FROM = 240;
const BRIEF_SIZE = 13;
const CENTRED = { alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.md } as const;

type Props = Showing & Footprint;

/** As many rows as fit, spread a little to use what is left. */
function rowsIn({ look, width }: Props, rows: readonly ViewRow[], room: number): ReactElement[] {
  const least = leastRowHeight(look.textScale);
  const count = Math.min(MOST_ROWS, Math.max(1, Math.floor(room / least)));
  const height = Math.min(Math.floor(room / count), least + space.md);
  const narrow = width / look.textScale < NARROW_UNDER;
  return rows.slice(0, count).map((row) => <PromiseRow key={row.id} {...{ look, row, height, narrow }} />);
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

/** The title comes first: the heading has what two of its lines leave, and a third line or more rows have the rest. */
function Narrow({ look: asked, ...props }: Props): ReactElement {
  const { view, width, height } = props;
  const [lead, ...others] = view.rows;
  if (!lead || (isAllClear(view) && !view.rows.some(({ ticked }) => ticked)))
    return <AllClear {...props} look={forHeading(asked)} />;

  // Text grows only as far as leaves room for two lines of a few words.
  const room = height - TOUCH - space.xs;
  const fits = Math.min(width / 125, (room - NARROW_HEADING.least - 1) / (2 * TITLE_SIZE * LINE));
  const look = { ...asked, textScale: Math.min(asked.textScale, Math.max(1, fits)) };
  const line = Math.ceil(TITLE_SIZE * look.textScale * LINE);
  const rowHeight = leastRowHeight(look.textScale);
  const rowsRoom = Math.max(0, Math.floor((room - NARROW_HEADING.most - 3 * line) / rowHeight)) * rowHeight;
  const shared = room - rowsRoom;
  const headingHeight =
    shared - 2 * line < NARROW_HEADING.withRings
      ? NARROW_HEADING.least
      : Math.min(Math.max(shared - 3 * line, NARROW_HEADING.withRings), NARROW_HEADING.most);
  return (
    <Surface look={look}>
      <NarrowHeading {...props} look={look} height={headingHeight} />
      <LeadPromise look={look} row={lead} titleHeight={shared - headingHeight} />
      {rowsRoom > 0 && rowsIn({ ...props, look }, others, rowsRoom)}
    </Surface>
  );
}

function Wide(props: Props): ReactElement {
  const { look, view, captions, height } = props;
  const { labels, links } = look.snapshot;
  const padding = height >= 4 * TOUCH + 2 * space.xs ? space.xs : 0;
  // Its height is fixed, so that no row moves when a tick changes the sentence.
  const brief = height >= LARGE_FROM && view.rows.length > 0 && view.brief;
  const briefHeight = brief ? Math.ceil(3 * BRIEF_SIZE * forHeading(look).textScale * LINE) : 0;
  return (
    <Surface look={look} style={{ paddingVertical: padding }}>
      <WideHeading look={forHeading(look)} view={view} captions={captions} width={props.width} />
      {!!brief && (
        <Paragraph
          look={forHeading(look)}
          click={opens(brief.link, brief.text)}
          text={brief.text}
          size={BRIEF_SIZE}
          height={briefHeight}
          place="center"
        />
      )}
      {view.rows.length ? (
        rowsIn(props, view.rows, height - TOUCH - briefHeight - 2 * padding)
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
