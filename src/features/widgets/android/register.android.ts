import { createElement } from 'react';
import { registerWidgetConfigurationScreen, registerWidgetTaskHandler } from 'react-native-android-widget';
import { core } from '@/services/core/live';
import { LedgerChoice } from './LedgerChoice';
import { handleWidgetTask, redrawWidgets } from './tasks';

// Android may start the app's code for a widget alone, so this runs from the entry file.

registerWidgetTaskHandler((task) => handleWidgetTask(task));
registerWidgetConfigurationScreen((props) => createElement(LedgerChoice, props));
core.follow(
  ({ type }) => type !== 'plan' && type !== 'local',
  () => redrawWidgets(),
);
