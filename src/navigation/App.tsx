import { useFonts } from 'expo-font';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Appearance } from '@/components/core/Appearance';
import { RepairReport, StartFailure, useStart } from '@/features/recovery';
import { useCore } from '@/hooks/useCore';
import { applyLanguage } from '@/platform/display/adapter';
import { wordsIn } from '@/services/core/words';
import { FONT_FILES } from '@/theme/fonts';
import { Navigation } from './Navigation';
import { TABS } from './routes';
import { Stack } from './stack';
import { Tabs } from './Tabs';

void preventAutoHideAsync();

/** Runs their modules while the database is opening on another thread. */
const loadFirstScreen = (): unknown => [Navigation, Stack, Tabs, TABS.Today.screen()];

export function App(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const { started, failure } = useStart();
  const ready = (started || !!failure) && (fontsLoaded || !!fontError);
  const words = useCore(wordsIn);
  const theme = useCore(({ device }) => device.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;

  useEffect(() => {
    if (fontsLoaded) loadFirstScreen();
  }, [fontsLoaded]);
  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);
  useEffect(() => {
    if (started || failure) applyLanguage(words.language);
  }, [started, failure, words.language]);

  if (!ready) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Appearance words={words} scheme={scheme}>
        {failure ? (
          <StartFailure error={failure.error} />
        ) : (
          <RepairReport>
            <Navigation />
          </RepairReport>
        )}
      </Appearance>
    </SafeAreaProvider>
  );
}
