import { useFonts } from 'expo-font';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Appearance } from '@/components/Appearance';
import { StartFailure } from '@/features/settings';
import { useCore } from '@/hooks/useCore';
import { applyLanguage } from '@/platform/display/adapter';
import { core } from '@/services/core/live';
import { wordsIn } from '@/services/core/words';
import { FONT_FILES } from '@/theme/fonts';
import { Navigation } from './Navigation';

void preventAutoHideAsync();

export function App(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [started, setStarted] = useState(false);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);
  const ready = (started || !!failure) && (fontsLoaded || !!fontError);
  const words = useCore(wordsIn);
  const theme = useCore(({ device }) => device.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;

  useEffect(() => {
    core.start().then(
      () => setStarted(true),
      (error: unknown) => setFailure({ error }),
    );
  }, []);
  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);
  useEffect(() => {
    if (started) applyLanguage(words.language);
  }, [started, words.language]);
  useEffect(() => {
    if (started) void import('@/services/startup').then(({ startFollowing }) => startFollowing());
  }, [started]);

  if (!ready) return null;
  return (
    <SafeAreaProvider>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Appearance words={words} scheme={scheme}>
        {failure ? <StartFailure error={failure.error} /> : <Navigation />}
      </Appearance>
    </SafeAreaProvider>
  );
}
