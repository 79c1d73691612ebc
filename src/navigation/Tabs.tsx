import { createNavigatorFactory, TabRouter, useNavigationBuilder } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Layer } from '@/components/layout/Layer';
import { TABS, type TabName } from './routes';
import { sceneLayout } from './Scene';
import type { Stack } from './stack';
import { TabBar } from './TabBar';
import { useWarmTabs } from './useWarmTabs';

/** The stock one brings a bar, headers and transitions that the app does not show, and redraws them on each switch. */
function TabNavigator(props: { screenLayout: typeof sceneLayout; children: ReactNode }): ReactElement {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(TabRouter, props);
  const selected = state.routes[state.index]?.name as TabName;
  const [visited, setVisited] = useState([selected]);
  if (!visited.includes(selected)) setVisited([...visited, selected]);
  const drawn: string[] = [...visited, ...useWarmTabs()];
  return (
    <NavigationContent>
      <View style={styles.fill}>
        {state.routes
          .filter(({ name }) => drawn.includes(name))
          .map(({ key, name }) => (
            <Layer key={key} shown={name === selected}>
              {descriptors[key]?.render()}
            </Layer>
          ))}
      </View>
      <TabBar selected={selected} navigation={navigation} />
    </NavigationContent>
  );
}

const Tab: Pick<typeof Stack, 'Screen'> & { Navigator: typeof TabNavigator } = createNavigatorFactory(TabNavigator)();

export const Tabs = (): ReactElement => (
  <Tab.Navigator screenLayout={sceneLayout}>
    {Object.entries(TABS).map(([name, { screen }]) => (
      <Tab.Screen key={name} name={name} getComponent={screen} />
    ))}
  </Tab.Navigator>
);

const styles = StyleSheet.create({ fill: { flex: 1 } });
