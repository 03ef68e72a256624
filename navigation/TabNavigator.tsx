import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { HiddenUntilFocused } from './HiddenUntilFocused';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';
import { useDelayedPrefetch } from '../hooks/useDelayedPrefetch';
import { HomeScreen } from '../screens/HomeScreen';
import { ReviewScreen } from '../screens/ReviewScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { StatsScreen } from '../screens/StatsScreen';
import { TopicsScreen } from '../screens/TopicsScreen';

const Tabs = createBottomTabNavigator<TabRoutes>();

function renderHiddenUntilFocused({ children }: PropsWithChildren): ReactElement {
  return <HiddenUntilFocused>{children}</HiddenUntilFocused>;
}

/**
 * After the prefetch, every tab renders before it is opened. Stats is not hidden, so its chart also follows
 * the progress before it is opened; running every tab's effects would delay the first taps on Home.
 */
export function TabNavigator(): ReactNode {
  const isPrefetched = useDelayedPrefetch();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, lazy: !isPrefetched }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Home" getComponent={() => HomeScreen} />
      <Tabs.Screen name="Topics" getComponent={() => TopicsScreen} layout={renderHiddenUntilFocused} />
      <Tabs.Screen name="Review" getComponent={() => ReviewScreen} layout={renderHiddenUntilFocused} />
      <Tabs.Screen name="Stats" getComponent={() => StatsScreen} />
      <Tabs.Screen name="Settings" getComponent={() => SettingsScreen} layout={renderHiddenUntilFocused} />
    </Tabs.Navigator>
  );
}
