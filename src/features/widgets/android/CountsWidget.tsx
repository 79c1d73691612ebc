'use no memo';

import type { ReactElement } from 'react';
import { space } from '@/theme/metrics';
import { countLines, opensToday, type Showing } from './headings';
import { forHeading } from './look';
import { Surface, Label } from './parts';

/** Never a title or a name, so it is safe on a lock screen. */
export function CountsWidget(showing: Showing): ReactElement {
  const { view, captions } = showing;
  const look = forHeading(showing.look);
  const { late, dueToday } = countLines(look.snapshot, view);
  return (
    <Surface look={look} {...opensToday(showing)} style={{ justifyContent: 'center', paddingHorizontal: space.lg }}>
      <Label look={look} text={late} size={16} tone={view.lateCount ? 'late' : 'text'} strong />
      <Label look={look} text={dueToday} size={13} />
      <Label look={look} text={captions.join(look.snapshot.labels.separator)} size={11} tone="muted" />
    </Surface>
  );
}
