// The package's index also imports Reanimated and a second React renderer, which the app has no use for here.
import '@shopify/react-native-skia/lib/module/specs/NativeSkiaModule';

export { Skia } from '@shopify/react-native-skia/lib/module/skia/Skia';
export {
  ClipOp,
  FilterMode,
  MipmapMode,
  PaintStyle,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia/lib/module/skia/types';
export { SkiaPictureView } from '@shopify/react-native-skia/lib/module/views/SkiaPictureView';
