import type { WithAndroidWidgetsParams } from 'react-native-android-widget';
import { WIDGET_NAMES } from '../src/platform/widgets/types';
import { SYSTEM_TEXT } from './systemText';

const FONTS = './node_modules/@expo-google-fonts/ibm-plex-sans-arabic';
const text = SYSTEM_TEXT.en.android;

const shared = {
  resizeMode: 'horizontal|vertical',
  widgetFeatures: 'reconfigurable|configuration_optional',
  // The shortest that Android allows. It is what turns a widget over after midnight.
  updatePeriodMillis: 30 * 60 * 1000,
} as const;

// The library stores each description as the string `widget_<name>_description`, which systemText.ts translates.
export const androidWidgets: WithAndroidWidgetsParams = {
  fonts: [
    `${FONTS}/400Regular/IBMPlexSansArabic_400Regular.ttf`,
    `${FONTS}/600SemiBold/IBMPlexSansArabic_600SemiBold.ttf`,
  ],
  widgets: [
    {
      ...shared,
      name: WIDGET_NAMES.list,
      label: '@string/app_name',
      description: text.widget_promiselist_description,
      minWidth: '130dp',
      minHeight: '110dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
      previewImage: './assets/widgets/list.png',
    },
    {
      ...shared,
      name: WIDGET_NAMES.counts,
      label: '@string/widget_counts',
      description: text.widget_promisecounts_description,
      minWidth: '110dp',
      minHeight: '60dp',
      targetCellWidth: 2,
      targetCellHeight: 1,
      previewImage: './assets/widgets/counts.png',
    },
  ],
};
