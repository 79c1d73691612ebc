import { lazyView } from '@/components/layout/lazyView';

export { WidgetsScreen } from './screens/WidgetsScreen';

/** A release build drops this, and with it all of the gallery. */
export const WidgetGallery = __DEV__
  ? lazyView(async () => (await import('./screens/GalleryScreen')).GalleryScreen)
  : null;
