import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TabRoutes } from './routes';
import { Icon, type IconName } from '../components/Icon';
import { ThemedText } from '../components/ThemedText';
import { Touchable } from '../components/Touchable';
import { maxFontScale, radius, sizes, spacing } from '../constants/theme';
import { useColors } from '../context/ThemeContext';

const TAB_ICONS = {
  Home: 'home',
  Topics: 'book',
  Review: 'refresh-circle',
  Stats: 'stats-chart',
  Settings: 'settings',
} as const satisfies Record<keyof TabRoutes, IconName>;

interface TabProps {
  name: keyof TabRoutes;
  isSelected: boolean;
  onSelect: (name: keyof TabRoutes) => void;
}

function Tab({ name, isSelected, onSelect }: TabProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const color = isSelected ? 'accent' : 'tertiaryText';
  const label = t(`tabs.${name}`);
  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={isSelected}
      onPress={() => onSelect(name)}
      style={styles.tab}
    >
      <View style={[styles.pill, { backgroundColor: isSelected ? colors.accentContainer : colors.surface }]}>
        <Icon name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} color={color} />
      </View>
      <ThemedText variant="tab" color={color} maxFontSizeMultiplier={maxFontScale.fixed}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const colors = useColors();
  const selectTab = (name: keyof TabRoutes): void => navigation.navigate(name);
  const padding = { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View style={[styles.bar, padding, { backgroundColor: colors.surface, borderColor: colors.divider }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            name={route.name as keyof TabRoutes}
            isSelected={index === state.index}
            onSelect={selectTab}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: 1 },
  tabs: {
    width: '100%',
    maxWidth: sizes.maxColumnWidth,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
  },
  // Widths follow the labels: a fifth of a narrow screen cannot hold "Impostazioni".
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  pill: { width: 50, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
