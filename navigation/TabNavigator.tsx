import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';
import { HomeScreen } from '../screens/HomeScreen';
import { ReviewScreen } from '../screens/ReviewScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { StatsScreen } from '../screens/StatsScreen';
import { TopicsScreen } from '../screens/TopicsScreen';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Home" getComponent={() => HomeScreen} />
      <Tabs.Screen name="Topics" getComponent={() => TopicsScreen} />
      <Tabs.Screen name="Review" getComponent={() => ReviewScreen} />
      <Tabs.Screen name="Stats" getComponent={() => StatsScreen} />
      <Tabs.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tabs.Navigator>
  );
}
