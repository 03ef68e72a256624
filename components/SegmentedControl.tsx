import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';
import { maxFontScale, radius, sizes, spacing } from '../constants/theme';
import { useColors } from '../context/ThemeContext';

export interface ChoiceProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

interface SegmentedControlProps<Value> extends ChoiceProps<Value> {
  /** Gives segments equal widths. Without it, more than two segments follow their labels. */
  columnCount?: number;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  columnCount,
}: SegmentedControlProps<Value>): ReactNode {
  const colors = useColors();
  const equalColumnCount = options.length === 2 ? 2 : columnCount;
  const selectedStyle = { backgroundColor: colors.surface, borderColor: colors.accent };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, equalColumnCount ? { flexBasis: `${100 / equalColumnCount}%` } : null]}
          >
            <View style={[styles.thumb, isSelected && selectedStyle]}>
              <ThemedText
                variant="control"
                color={isSelected ? 'accent' : 'secondaryText'}
                isCentered
                maxFontSizeMultiplier={maxFontScale.pinned}
              >
                {option.label}
              </ThemedText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.control },
  segment: { flexGrow: 1, minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, padding: 2 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radius.control - 2,
  },
});
