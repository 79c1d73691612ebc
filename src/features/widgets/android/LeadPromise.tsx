'use no memo';

import type { ReactElement } from 'react';
import { space, TOUCH } from '@/theme/metrics';
import { Across, Down, FILL, Gap, Paragraph } from './parts';
import { Check, Details, opensItem, TITLE_SIZE, Undo, type RowProps } from './rowParts';

/** The small widget's one promise. Its title has the whole width and `titleHeight`, and the done button goes below. */
export function LeadPromise({ titleHeight, ...props }: RowProps & { titleHeight: number }): ReactElement {
  const { look, row } = props;
  const details = { ...props, look: { ...look, textScale: 1 } };
  const hasSecondLine = row.due !== '' || row.turn !== '';
  return (
    <Down look={look} style={{ width: 'match_parent' }}>
      <Paragraph
        look={look}
        click={opensItem(props)}
        text={row.title}
        size={TITLE_SIZE}
        height={titleHeight}
        place="flex-end"
        tone={row.ticked ? 'muted' : 'text'}
        strong
      />
      <Across look={look} style={{ width: 'match_parent', height: TOUCH, paddingHorizontal: 2 }}>
        <Check {...props} height={TOUCH} />
        {row.ticked ? (
          <Undo {...details} height={TOUCH} />
        ) : (
          <Down look={look} {...opensItem(props)} style={{ ...FILL, height: TOUCH, justifyContent: 'center' }}>
            <Details {...details} parts={['party']} repeat="none" />
            {hasSecondLine && <Details {...details} parts={['due']} repeat={row.due ? 'mark' : 'words'} />}
          </Down>
        )}
        <Gap size={space.xs} />
      </Across>
    </Down>
  );
}
