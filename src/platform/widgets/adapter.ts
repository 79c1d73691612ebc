import { Platform } from 'react-native';
import { requestPinWidget } from 'react-native-android-widget';
import { WIDGET_NAMES, type WidgetHost } from './types';

export const widgetHost: WidgetHost | null =
  Platform.OS === 'android'
    ? { system: 'android', pin: () => requestPinWidget({ widgetName: WIDGET_NAMES.list }) }
    : { system: 'ios' };
