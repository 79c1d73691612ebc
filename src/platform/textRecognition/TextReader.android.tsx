import { useAssets } from 'expo-asset';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { passOnReply } from './readerReply';
import type { TextReaderProps } from './types';

// Metro's config writes this file before it bundles.
const READER_PAGE = require('../../../public/vendor/text-reader.html') as number;

/** Hermes has no WebAssembly, so Tesseract runs in a hidden web view. */
export function TextReader(props: TextReaderProps): ReactElement | null {
  const view = useRef<WebView>(null);
  const [assets, assetError] = useAssets(READER_PAGE);
  const uri = assets?.[0]?.localUri;
  const fail = useEffectEvent(props.onFailure);

  useEffect(() => {
    if (assetError) fail(assetError);
  }, [assetError]);

  if (!uri) return null;
  return (
    <View aria-hidden style={styles.hidden}>
      <WebView
        ref={view}
        source={{ uri }}
        originWhitelist={['file://*']}
        allowFileAccess
        onLoad={() => view.current?.postMessage(props.picture)}
        onMessage={({ nativeEvent }) => passOnReply(nativeEvent.data, props)}
        onError={({ nativeEvent }) => props.onFailure(new Error(nativeEvent.description))}
        onRenderProcessGone={() => props.onFailure(new Error('The web view was ended.'))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
