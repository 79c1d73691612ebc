import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.promises.tracker';

const config: ExpoConfig = {
  name: 'Promises',
  slug: 'promises',
  scheme: 'promises',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
      backgroundColor: '#5A3CEB',
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: { reactCompiler: true },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: '#F3F3F8',
        dark: { backgroundColor: '#0B0B0E' },
      },
    ],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  ],
};

export default config;
