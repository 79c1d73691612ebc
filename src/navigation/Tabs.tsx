import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { LedgerScreen } from '@/features/ledger';
import { NotesScreen } from '@/features/notes';
import { PeopleScreen } from '@/features/people';
import { SettingsScreen } from '@/features/settings';
import { TodayScreen } from '@/features/today';
import { sceneLayout } from './Scene';
import { TabBar } from './TabBar';
import { useWarmTabs } from './useWarmTabs';

const Tab = createBottomTabNavigator();

export function Tabs(): ReactElement {
  const warm = useWarmTabs();
  return (
    <Tab.Navigator
      screenLayout={sceneLayout}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={({ route }) => ({ headerShown: false, lazy: !warm.includes(route.name) })}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Ledger" component={LedgerScreen} />
      <Tab.Screen name="People" component={PeopleScreen} />
      <Tab.Screen name="Notes" component={NotesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
