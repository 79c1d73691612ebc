import { lazyView } from '@/components/lazyView';
import type { Route } from '@/components/routes';

declare module '@/components/routes' {
  interface RouteParams {
    KitGallery: undefined;
  }
}

export const settingsRoutes: Route[] = __DEV__
  ? [
      {
        name: 'KitGallery',
        path: 'kit-gallery',
        screen: lazyView(() => import('./screens/KitGalleryScreen').then((m) => m.KitGalleryScreen)),
      },
    ]
  : [];
