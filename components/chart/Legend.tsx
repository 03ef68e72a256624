import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { maxFontScale, spacing, type ColorName } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';
import { ThemedText } from '../ThemedText';

export function Legend({ entries }: { entries: { color: ColorName; label: string }[] }): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.legend}>
      {entries.map(({ color, label }) => (
        <View key={color} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
          <ThemedText variant="caption" color="secondaryText" maxFontSizeMultiplier={maxFontScale.pinned}>
            {label}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  entry: { minWidth: '45%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
