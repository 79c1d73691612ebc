'use no memo';

import type { ReactElement } from 'react';
import { space, TOUCH } from '@/theme/metrics';
import { LINE } from './look';
import { Across, Down, FILL, Gap, Label } from './parts';
import { Check, DETAIL_SIZE, Details, opensItem, rowButton, TITLE_SIZE, Undo, type RowProps } from './rowParts';

export const leastRowHeight = (textScale: number): number =>
  Math.max(TOUCH, Math.ceil((TITLE_SIZE + DETAIL_SIZE) * textScale * LINE) + space.sm);

interface Props extends RowProps {
  height: number;
  /** Has room for the person or the date but not both, and none for Undo beside them. */
  narrow: boolean;
}

export function PromiseRow({ height, narrow, ...props }: Props): ReactElement {
  const { look, row } = props;
  const undoBelow = row.ticked && narrow;
  const click = undoBelow ? rowButton(props, 'undo') : opensItem(props);
  return (
    <Across look={look} style={{ width: 'match_parent', height, paddingHorizontal: space.xs }}>
      <Check {...props} height={height} />
      <Down look={look} {...click} style={{ ...FILL, height, justifyContent: 'center' }}>
        <Label look={look} text={row.title} size={TITLE_SIZE} tone={row.ticked ? 'muted' : 'text'} strong />
        {undoBelow ? (
          <Label look={look} text={look.snapshot.labels.undo} size={DETAIL_SIZE} tone="accent" strong />
        ) : narrow ? (
          <Details {...props} parts={[row.due ? 'due' : 'party']} repeat="mark" />
        ) : (
          <Details {...props} parts={['party', 'due']} repeat={row.ticked || look.textScale > 1 ? 'mark' : 'words'} />
        )}
      </Down>
      {row.ticked && !narrow ? <Undo {...props} height={height} /> : <Gap size={space.sm} />}
    </Across>
  );
}
