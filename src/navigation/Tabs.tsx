import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TAB_STYLE } from './covering';
import { TABS } from './routes';
import { sceneLayout } from './Scene';
import { TabBar } from './TabBar';
import { useWarmTabs } from './useWarmTabs';

const Tab = createBottomTabNavigator();

export function Tabs(): ReactElement {
  const warm: readonly string[] = useWarmTabs();
  return (
    <Tab.Navigator
      screenLayout={sceneLayout}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={({ route }) => ({ headerShown: false, sceneStyle: styles.tab, lazy: !warm.includes(route.name) })}
    >
      {Object.entries(TABS).map(([name, { screen }]) => (
        <Tab.Screen key={name} name={name} getComponent={screen} />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({ tab: { ...TAB_STYLE } });
