import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { TouchableCard } from './Card';
import type { ChoiceProps } from './SegmentedControl';
import { ThemedText } from './ThemedText';
import { maxFontScale, radius, sizes, spacing } from '../constants/theme';

/** A single choice among many options, in a row that scrolls across the screen's gutters. */
export function ChipSelector<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <TouchableCard
              key={option.value}
              role="radio"
              label={option.label}
              aria-checked={isSelected}
              fill={isSelected ? 'button' : undefined}
              onPress={() => onChange(option.value)}
              style={styles.chip}
            >
              <ThemedText
                variant="control"
                color={isSelected ? 'onFill' : 'secondaryText'}
                maxFontSizeMultiplier={maxFontScale.pinned}
              >
                {option.label}
              </ThemedText>
            </TouchableCard>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.gutter },
  chip: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: 0,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.round,
  },
});
