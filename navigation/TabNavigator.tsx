import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { startTransition, useEffect, useState, type ReactNode } from 'react';

import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';
import { HomeScreen } from '../screens/HomeScreen';
import { ReviewScreen } from '../screens/ReviewScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { StatsScreen } from '../screens/StatsScreen';
import { TopicsScreen } from '../screens/TopicsScreen';

const Tabs = createBottomTabNavigator<TabRoutes>();

/** Leaves Home time to load before the other tabs render. */
const PRELOAD_DELAY_MS = 1000;

export function TabNavigator(): ReactNode {
  // The hidden tabs mount in an interruptible render, so that opening one only has to show it.
  const [lazy, setLazy] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(() => startTransition(() => setLazy(false)), PRELOAD_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <Tabs.Navigator screenOptions={{ headerShown: false, lazy }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Topics" component={TopicsScreen} />
      <Tabs.Screen name="Review" component={ReviewScreen} />
      <Tabs.Screen name="Stats" component={StatsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
