'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget, type ClickActionProps } from 'react-native-android-widget';
import type { ViewRow } from '@/domain/widgets/view';
import { DIRECTION_HUE } from '@/theme/colors';
import { space, TOUCH } from '@/theme/metrics';
import { LINE, type Look } from './look';
import { Across, Down, FILL, Gap, opens, Picture, Pill, Shrinking, trimmed, Label } from './parts';
import { arrow, filledCircle, openCircle } from './pictures';

const TITLE_SIZE = 14;
const DETAIL_SIZE = 12;

export const leastRowHeight = (textScale: number): number =>
  Math.max(TOUCH, Math.ceil((TITLE_SIZE + DETAIL_SIZE) * textScale * LINE) + space.sm);

interface Props {
  look: Look;
  row: ViewRow;
  height: number;
  /** Has room for the person or the date but not both, and none for Undo beside them. */
  narrow: boolean;
}

function Details({ look, row, narrow }: Omit<Props, 'height'>): ReactElement {
  const hue = DIRECTION_HUE[row.direction];
  const text = { look, size: DETAIL_SIZE, inRow: true };
  const dueTone = row.late && !row.ticked ? 'late' : 'muted';
  const onlyDue = narrow && row.due !== '';
  // Punctuation alone has no direction, so a mark gives it one.
  const separator = (look.snapshot.rightToLeft ? '\u200f' : '') + look.snapshot.labels.separator;
  return (
    <Across look={look} style={trimmed(look, DETAIL_SIZE)}>
      <Picture svg={arrow(row.direction, look.colors[hue])} size={DETAIL_SIZE * look.textScale} />
      <Gap size={space.xs} />
      <Shrinking {...text} text={onlyDue ? row.due : row.party} tone={onlyDue ? dueTone : hue} />
      {!narrow &&
        row.due !== '' && [
          <Label key="separator" {...text} text={separator} tone="muted" />,
          <Label key="due" {...text} text={row.due} tone={dueTone} />,
        ]}
    </Across>
  );
}

export function PromiseRow({ look, row, height, narrow }: Props): ReactElement {
  const {
    colors,
    snapshot: { labels },
  } = look;
  const color = colors[DIRECTION_HUE[row.direction]];
  const button = (name: 'done' | 'undo'): ClickActionProps => ({
    clickAction: name,
    clickActionData: { itemId: row.id },
    accessibilityLabel: `${labels[name]}: ${row.title}`,
  });
  const target = { height, justifyContent: 'center', alignItems: 'center', borderRadius: TOUCH / 2 } as const;
  const undoBelow = row.ticked && narrow;
  const open = opens(row.link, [row.title, row.party, row.due].filter(Boolean).join(labels.separator));

  // A ticked circle takes no taps, so that the second half of a double tap does nothing.
  return (
    <Across look={look} style={{ width: 'match_parent', height, paddingHorizontal: space.xs }}>
      <FlexWidget {...(!row.ticked && button('done'))} style={{ ...target, width: TOUCH }}>
        <Picture svg={row.ticked ? filledCircle(color, colors.onHue) : openCircle(color)} size={24} />
      </FlexWidget>
      <Down look={look} {...(undoBelow ? button('undo') : open)} style={{ ...FILL, height, justifyContent: 'center' }}>
        <Label look={look} text={row.title} size={TITLE_SIZE} tone={row.ticked ? 'muted' : 'text'} strong />
        {undoBelow ? (
          <Label look={look} text={labels.undo} size={DETAIL_SIZE} tone="accent" strong />
        ) : (
          <Details look={look} row={row} narrow={narrow} />
        )}
      </Down>
      {row.ticked && !narrow ? (
        <FlexWidget {...button('undo')} style={{ ...target, paddingHorizontal: space.sm }}>
          <Pill look={look} text={labels.undo} hue="accent" />
        </FlexWidget>
      ) : (
        <Gap size={space.sm} />
      )}
    </Across>
  );
}
