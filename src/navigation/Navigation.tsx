import { DefaultTheme, NavigationContainer, type NavigationState } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useColors, useWords } from '@/components/core/Appearance';
import { leaveNoticeBehind, useNotices } from '@/components/feedback/notices';
import { useAfterPaint } from '@/components/layout/AfterPaint';
import { WelcomeScreen } from '@/features/capture';
import { useCore } from '@/hooks/useCore';
import { onResume } from '@/platform/device';
import { startFollowing } from '@/services/startup';
import { container, showsOnlyTabs, useFollowingLinks } from './followingLinks';
import { linking } from './linking';
import { takeUpNewTimeZone } from './newTimeZone';
import { STACK } from './routes';
import { sceneLayout } from './Scene';
import { Stack } from './stack';
import { Tabs } from './Tabs';

const isIdle = (): boolean => showsOnlyTabs() && useNotices.getState().openSheets === 0;
const checkTimeZone = (): void => void takeUpNewTimeZone(isIdle);
onResume(checkTimeZone);

let front = { key: '', depth: 0 };

function onMove(state?: NavigationState): void {
  const [left, key, depth] = [front, container.getCurrentRoute()?.key ?? '', state?.index ?? 0];
  front = { key, depth };
  if (key !== left.key) leaveNoticeBehind({ goingBack: depth < left.depth });
  checkTimeZone();
}

export function Navigation(): ReactElement {
  const { t, rightToLeft } = useWords();
  const { page } = useColors();
  const welcomed = useCore(({ device }) => device.welcomed);
  const [ready, setReady] = useState(false);
  const hasShown = useAfterPaint(ready);
  useFollowingLinks(ready && welcomed);
  useEffect(() => {
    if (hasShown) void startFollowing();
  }, [hasShown]);

  return (
    <NavigationContainer
      ref={container}
      linking={linking}
      direction={rightToLeft ? 'rtl' : 'ltr'}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }}
      documentTitle={{ formatter: () => t('common.appName') }}
      onStateChange={onMove}
      onReady={() => {
        onMove(container.getRootState());
        setReady(true);
      }}
    >
      <Stack.Navigator screenLayout={sceneLayout} screenOptions={{ headerShown: false }}>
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
