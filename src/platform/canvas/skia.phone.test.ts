jest.mock('@shopify/react-native-skia/src/specs/NativeSkiaModule', () => ({
  install() {
    Object.assign(globalThis, { SkiaApi: { installed: true }, SkiaViewApi: {} });
    return true;
  },
}));

test('Skia loads on a phone without Reanimated', () => {
  const library = jest.requireActual('./skia');
  expect(library.Skia).toEqual({ installed: true });
  expect(Object.keys(library).filter((name) => library[name] === undefined)).toEqual([]);
});
