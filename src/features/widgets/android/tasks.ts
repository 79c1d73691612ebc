import { PixelRatio } from 'react-native';
import {
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
  type WidgetTaskHandlerProps,
} from 'react-native-android-widget';
import { UNDO_MILLISECONDS } from '@/domain/widgets/buildSnapshot';
import { WIDGET_NAMES } from '@/platform/widgets/types';
import { core } from '@/services/core/live';
import { startFollowers } from '@/services/startup';
import { drawnWidgets } from '@/services/widgets/live';
import { widgetTrees } from './widgetTrees';

/** Reads the data once, for any number of widgets. */
export async function prepareDrawing(): Promise<(widget: WidgetInfo) => WidgetRepresentation> {
  const content = await drawnWidgets.content();
  return (widget) =>
    widgetTrees(content, { ...widget, scope: content.scopes[widget.widgetId], textScale: PixelRatio.getFontScale() });
}

export async function redrawWidgets(): Promise<void> {
  const renderWidget = await prepareDrawing();
  await Promise.all(Object.values(WIDGET_NAMES).map((widgetName) => requestWidgetUpdate({ widgetName, renderWidget })));
}

async function press(button: 'done' | 'undo', itemId: string): Promise<void> {
  // First, so that the item's alerts follow the change. If the data cannot be opened, the press says so.
  startFollowers();
  await drawnWidgets.press(button, itemId);
  const undoOver = new Promise((resolve) => setTimeout(resolve, UNDO_MILLISECONDS));
  await redrawWidgets();
  await Promise.all([undoOver.then(redrawWidgets), core.settled()]);
}

/** Android calls this with the app open or killed, and may end the process as soon as it resolves. */
export async function handleWidgetTask(task: WidgetTaskHandlerProps): Promise<void> {
  const { widgetAction, widgetInfo, clickAction, clickActionData, renderWidget } = task;
  const itemId = clickActionData?.itemId;
  if (widgetAction === 'WIDGET_DELETED') await drawnWidgets.setScope(widgetInfo.widgetId, undefined);
  else if (widgetAction !== 'WIDGET_CLICK') renderWidget((await prepareDrawing())(widgetInfo));
  else if ((clickAction === 'done' || clickAction === 'undo') && typeof itemId === 'string')
    await press(clickAction, itemId);
}
