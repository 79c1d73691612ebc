export { ClipOp, PaintStyle, Skia, SkiaPictureView, StrokeCap, StrokeJoin } from '@shopify/react-native-skia';
