import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Layer } from '@/components/layout/Layer';
import { TABS } from './routes';
import { sceneLayout } from './Scene';
import { TabBar } from './TabBar';
import { useWarmTabs } from './useWarmTabs';

const Tab = createBottomTabNavigator();

/** A browser only puts the other tabs underneath, where the keyboard would still reach them. */
function TabLayer({ children }: { children: ReactElement }): ReactElement {
  const { key } = useRoute();
  return <Layer shown={useNavigationState(({ routes, index }) => routes[index]?.key === key)}>{children}</Layer>;
}

const tabLayout = (screen: { children: ReactElement }): ReactElement => <TabLayer>{sceneLayout(screen)}</TabLayer>;

export function Tabs(): ReactElement {
  const warm: readonly string[] = useWarmTabs();
  return (
    <Tab.Navigator
      screenLayout={tabLayout}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={({ route }) => ({ headerShown: false, lazy: !warm.includes(route.name) })}
    >
      {Object.entries(TABS).map(([name, { screen }]) => (
        <Tab.Screen key={name} name={name} getComponent={screen} />
      ))}
    </Tab.Navigator>
  );
}
