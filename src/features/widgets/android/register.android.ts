import { registerWidgetConfigurationScreen, registerWidgetTaskHandler } from 'react-native-android-widget';
import { createElement } from 'react';
import { lazyView } from '@/components/layout/lazyView';
import { core } from '@/services/core/live';

// Android may start the app's code for a widget alone, so this runs from the entry file.

const LedgerChoice = lazyView(() => import('./LedgerChoice').then((m) => m.LedgerChoice));

registerWidgetTaskHandler(async (task) => (await import('./tasks')).handleWidgetTask(task));
registerWidgetConfigurationScreen((props) => createElement(LedgerChoice, props));
core.follow(
  ({ type }) => type !== 'plan',
  async () => (await import('./tasks')).redrawWidgets(),
);
