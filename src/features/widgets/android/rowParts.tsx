'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget, type ClickActionProps } from 'react-native-android-widget';
import type { ViewRow } from '@/domain/widgets/view';
import { DIRECTION_HUE, type Tone } from '@/theme/colors';
import { space, TOUCH } from '@/theme/metrics';
import type { Look } from './look';
import { Across, Gap, Label, opens, Picture, Pill, Shrinking, trimmed } from './parts';
import { arrow, filledCircle, openCircle, repeatMark } from './pictures';

export const TITLE_SIZE = 14;
export const DETAIL_SIZE = 12;

export interface RowProps {
  look: Look;
  row: ViewRow;
}

export const rowButton = ({ look, row }: RowProps, name: 'done' | 'undo'): ClickActionProps => ({
  clickAction: name,
  clickActionData: { itemId: row.id },
  accessibilityLabel: `${look.snapshot.labels[name]}: ${row.title}`,
});

export const opensItem = ({ look, row }: RowProps): ClickActionProps =>
  opens(row.link, [row.title, row.party, row.due, row.turn].filter(Boolean).join(look.snapshot.labels.separator));

const target = (height: number) =>
  ({ height, justifyContent: 'center', alignItems: 'center', borderRadius: TOUCH / 2 }) as const;

/** A ticked circle takes no taps, so that the second half of a double tap does nothing. */
export function Check({ height, ...props }: RowProps & { height: number }): ReactElement {
  const { look, row } = props;
  const color = look.colors[DIRECTION_HUE[row.direction]];
  return (
    <FlexWidget {...(!row.ticked && rowButton(props, 'done'))} style={{ ...target(height), width: TOUCH }}>
      <Picture svg={row.ticked ? filledCircle(color, look.colors.onHue) : openCircle(color)} size={24} />
    </FlexWidget>
  );
}

export const Undo = ({ height, ...props }: RowProps & { height: number }): ReactElement => (
  <FlexWidget {...rowButton(props, 'undo')} style={{ ...target(height), paddingHorizontal: space.sm }}>
    <Pill look={props.look} text={props.look.snapshot.labels.undo} hue="accent" />
  </FlexWidget>
);

interface DetailsProps extends RowProps {
  /** The first is cut short where room runs out. */
  parts: readonly ('party' | 'due')[];
  /** How much of the repeat mark there is room for. */
  repeat: 'none' | 'mark' | 'words';
}

export function Details({ look, row, parts, repeat }: DetailsProps): ReactElement {
  const hue = DIRECTION_HUE[row.direction];
  const tones: Record<'party' | 'due', Tone> = { party: hue, due: row.late && !row.ticked ? 'late' : 'muted' };
  const [first, second] = parts.filter((part) => row[part] !== '');
  const text = { look, size: DETAIL_SIZE, inRow: true };
  const iconSize = DETAIL_SIZE * look.textScale;
  // Punctuation alone has no direction, so a mark gives it one.
  const separator = (look.snapshot.rightToLeft ? '\u200f' : '') + look.snapshot.labels.separator;
  return (
    <Across look={look} style={trimmed(look, DETAIL_SIZE)}>
      {first === 'party' && [
        <Picture key="arrow" svg={arrow(row.direction, look.colors[hue])} size={iconSize} />,
        <Gap key="gap" size={space.xs} />,
      ]}
      {!!first && <Shrinking {...text} text={row[first]} tone={tones[first]} />}
      {!!second && [
        <Label key="separator" {...text} text={separator} tone="muted" />,
        <Label key="second" {...text} text={row[second]} tone={tones[second]} />,
      ]}
      {repeat !== 'none' &&
        !!row.turn && [
          <Gap key="before" size={first ? space.xs + 2 : 0} />,
          <Picture key="mark" svg={repeatMark(look.colors.muted)} size={iconSize} />,
        ]}
      {repeat === 'words' &&
        !!row.turn && [
          <Gap key="after" size={space.xs} />,
          <Label key="words" {...text} text={row.turn} tone="muted" />,
        ]}
    </Across>
  );
}
