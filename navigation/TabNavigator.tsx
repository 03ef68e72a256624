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

/** Leaves Home time to load before Stats renders. */
const PRELOAD_DELAY_MS = 1000;

export function TabNavigator(): ReactNode {
  // Stats is the slowest tab to mount, so it mounts hidden in an interruptible render.
  // Preloading every tab would delay the first taps on Home.
  const [isStatsPreloaded, setIsStatsPreloaded] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => startTransition(() => setIsStatsPreloaded(true)), PRELOAD_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Topics" component={TopicsScreen} />
      <Tabs.Screen name="Review" component={ReviewScreen} />
      <Tabs.Screen name="Stats" component={StatsScreen} options={{ lazy: !isStatsPreloaded }} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
