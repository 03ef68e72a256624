import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { MaxFontScaleContext, ThemedText } from './ThemedText';
import { maxFontScale, spacing } from '../constants/theme';
import { useColors } from '../context/ThemeContext';

export function MetricCard({ metrics }: { metrics: { label: string; value: string }[] }): ReactNode {
  const borderColor = useColors().divider;
  return (
    <Card style={styles.card}>
      <MaxFontScaleContext value={maxFontScale.pinned}>
        {metrics.map(({ label, value }, index) => (
          <View key={label} accessible style={[styles.metric, index > 0 && styles.divided, { borderColor }]}>
            <ThemedText variant="title" isCentered>
              {value}
            </ThemedText>
            <ThemedText variant="caption" color="tertiaryText" isCentered>
              {label}
            </ThemedText>
          </View>
        ))}
      </MaxFontScaleContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, paddingHorizontal: 0, paddingVertical: spacing.md },
  metric: { flex: 1, paddingHorizontal: spacing.xs, gap: 2 },
  divided: { borderLeftWidth: 1 },
});
