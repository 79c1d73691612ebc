'use no memo';

import type { ReactElement } from 'react';
import type { Scope } from '@/domain/widgets/snapshotFormat';
import { WIDGET_NAMES } from '@/platform/widgets/types';
import type { WidgetContent } from '@/services/widgets/drawnWidgets';
import { DARK, LIGHT, type ColorRoles } from '@/theme/colors';
import { CountsWidget } from './CountsWidget';
import { ListWidget, MessageWidget } from './ListWidget';
import type { Footprint } from './look';

/** A widget cannot scroll, and past this a medium one has room for a single row. */
const MOST_TEXT_SCALE = 1.6;

export interface Placement extends Footprint {
  widgetName: string;
  scope?: Scope;
  textScale: number;
}

/** The launcher keeps both pictures and shows the one that matches the phone. */
export function widgetTrees(
  { snapshot, dateText, failure, view: viewIn }: WidgetContent,
  { widgetName, width, height, scope = 'both', textScale }: Placement,
): Record<'light' | 'dark', ReactElement> {
  const view = viewIn(scope);
  const captions = scope === 'both' ? [dateText] : [snapshot.labels.scopes[scope], dateText];
  const tree = (colors: ColorRoles): ReactElement => {
    const look = { colors, snapshot, textScale: Math.min(textScale, MOST_TEXT_SCALE) };
    if (failure || !view) return <MessageWidget look={look} text={failure ?? snapshot.labels.outOfDate} />;
    if (widgetName === WIDGET_NAMES.counts) return <CountsWidget {...{ look, view, captions }} />;
    return <ListWidget {...{ look, view, captions, width, height }} />;
  };
  return { light: tree(LIGHT), dark: tree(DARK) };
}
