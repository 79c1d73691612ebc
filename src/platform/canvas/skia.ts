// The package's index throws as it loads unless Reanimated is installed, so only the parts in use are taken. They come
// from its source, which React Native's codegen needs, and by `require`, which keeps that source out of our type check.
/* eslint-disable @typescript-eslint/no-require-imports */
type Library = typeof import('@shopify/react-native-skia');

require('@shopify/react-native-skia/src/skia/NativeSetup');

export const { Skia } = require('@shopify/react-native-skia/src/skia/Skia') as Library;
export const { ClipOp, FilterMode, MipmapMode, PaintStyle, StrokeCap, StrokeJoin } =
  require('@shopify/react-native-skia/src/skia/types') as Library;
export const { SkiaPictureView } = require('@shopify/react-native-skia/src/views/SkiaPictureView') as Library;
