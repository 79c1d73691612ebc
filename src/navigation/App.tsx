import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Appearance } from '@/components/Appearance';
import { useCore } from '@/hooks/useCore';
import { applyLanguage } from '@/platform/display/adapter';
import { core } from '@/services/core/live';
import { wordsIn } from '@/services/core/words';
import { FONT_FILES } from '@/theme/fonts';
import { Navigation } from './Navigation';

export function App(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [started, setStarted] = useState(false);
  const words = useCore(wordsIn);
  const theme = useCore(({ device }) => device.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;

  useEffect(() => void core.start().then(() => setStarted(true)), []);
  useEffect(() => {
    if (started) applyLanguage(words.language);
  }, [started, words.language]);
  useEffect(() => {
    if (started) void import('@/services/startup').then(({ startFollowing }) => startFollowing());
  }, [started]);

  if (!started || !(fontsLoaded || fontError)) return null;
  return (
    <SafeAreaProvider>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Appearance words={words} scheme={scheme}>
        <Navigation />
      </Appearance>
    </SafeAreaProvider>
  );
}
