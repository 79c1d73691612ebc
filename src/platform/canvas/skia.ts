export {
  ClipOp,
  FilterMode,
  MipmapMode,
  PaintStyle,
  Skia,
  SkiaPictureView,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';
