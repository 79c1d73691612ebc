import { lazyView } from '@/components/layout/lazyView';

export { SettingsScreen } from './screens/SettingsScreen';

/** A release build drops this, and with it all of the gallery. */
export const KitGallery = __DEV__
  ? lazyView(async () => (await import('./screens/KitGalleryScreen')).KitGalleryScreen)
  : null;
