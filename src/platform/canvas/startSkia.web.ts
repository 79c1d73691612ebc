/** Skia's modules need its WebAssembly to be running before they are imported. */
export async function startSkia(): Promise<void> {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
  await LoadSkiaWeb({ locateFile: (file) => `/vendor/${file}` });
}
