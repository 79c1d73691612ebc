import type { WidgetHost } from './types';

export const widgetHost: WidgetHost | null = null;
