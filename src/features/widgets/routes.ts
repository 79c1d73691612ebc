import { lazyView } from '@/components/layout/lazyView';
import type { Route } from '@/components/layout/routes';

declare module '@/components/layout/routes' {
  interface RouteParams {
    Widgets: undefined;
    WidgetGallery: undefined;
  }
}

export const widgetRoutes: Route[] = [
  {
    name: 'Widgets',
    path: 'widgets',
    screen: lazyView(() => import('./screens/WidgetsScreen').then((m) => m.WidgetsScreen)),
  },
];

// A release build drops this branch, and with it all of the gallery.
if (__DEV__) {
  widgetRoutes.push({
    name: 'WidgetGallery',
    path: 'widget-gallery',
    screen: lazyView(() => import('./screens/GalleryScreen').then((m) => m.GalleryScreen)),
  });
}
