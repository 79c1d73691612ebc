import {
  createNavigationContainerRef,
  DefaultTheme,
  getActionFromState,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useColors, useWords } from '@/components/core/Appearance';
import { useNotices } from '@/components/feedback/notices';
import { WelcomeScreen } from '@/features/capture';
import { useCore } from '@/hooks/useCore';
import { onResume } from '@/platform/device';
import { wantedLink } from '@/services/links';
import { COVERING_OPTIONS } from './covering';
import { linking } from './linking';
import { takeUpNewTimeZone } from './newTimeZone';
import { STACK } from './routes';
import { sceneLayout } from './Scene';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();
const container = createNavigationContainerRef();

function follow(path: string): void {
  wantedLink.setState({ path: null });
  const state = linking.getStateFromPath(path, linking.config);
  const action = state && getActionFromState(state, linking.config);
  if (action) container.dispatch(action);
}

const isIdle = (): boolean =>
  container.isReady() && container.getRootState()?.index === 0 && useNotices.getState().openSheets === 0;
const checkTimeZone = (): void => void takeUpNewTimeZone(isIdle);
onResume(checkTimeZone);

export function Navigation(): ReactElement {
  const { t, rightToLeft } = useWords();
  const { page } = useColors();
  const welcomed = useCore(({ device }) => device.welcomed);
  const [ready, setReady] = useState(false);
  const path = useStore(wantedLink, (link) => link.path);

  useEffect(() => {
    if (ready && welcomed && path !== null) follow(path);
  }, [ready, welcomed, path]);

  return (
    <NavigationContainer
      ref={container}
      linking={linking}
      direction={rightToLeft ? 'rtl' : 'ltr'}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }}
      documentTitle={{ formatter: () => t('common.appName') }}
      onStateChange={checkTimeZone}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator screenLayout={sceneLayout} screenOptions={{ headerShown: false, ...COVERING_OPTIONS }}>
        {welcomed ? (
          <Stack.Screen name="Tabs" component={Tabs} />
        ) : (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        )}
        {welcomed &&
          Object.entries(STACK).map(([name, { screen, form }]) => (
            <Stack.Screen
              key={name}
              name={name}
              getComponent={screen}
              options={form ? { animation: 'slide_from_bottom' } : {}}
            />
          ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
