import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable, type TouchableProps } from './Touchable';
import { maxFontScale, radius, spacing } from '../constants/theme';
import { useColors } from '../context/ThemeContext';

export interface RowPlacement {
  isFirst?: boolean;
  isLast?: boolean;
}

export function getRowPlacement(index: number, rowCount: number): RowPlacement {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

interface ListRowProps extends RowPlacement, Partial<TouchableProps> {
  title: string;
  subtitle?: string;
  leading: ReactNode;
  /** Defaults to a chevron. */
  trailing?: ReactNode;
  onPress: () => void;
}

/** One row of a card. Each row draws its own part of the border, so a virtualised list can hold them. */
export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  isFirst,
  isLast,
  ...touchableProps
}: ListRowProps): ReactNode {
  const colors = useColors();
  const borderColor = colors.divider;
  const label = subtitle ? `${title}, ${subtitle}` : title;
  return (
    <View
      style={[
        styles.frame,
        isFirst && styles.first,
        isLast && styles.last,
        { borderColor, backgroundColor: colors.surface },
      ]}
    >
      <Touchable
        label={label}
        {...touchableProps}
        style={[styles.row, !isLast && styles.divided, { borderColor }]}
      >
        {leading}
        <View style={styles.texts}>
          <ThemedText variant="label" maxFontSizeMultiplier={maxFontScale.heading}>
            {title}
          </ThemedText>
          {subtitle && (
            <ThemedText variant="caption" color="tertiaryText" maxFontSizeMultiplier={maxFontScale.heading}>
              {subtitle}
            </ThemedText>
          )}
        </View>
        {trailing ?? <Icon name="chevron-forward" color="tertiaryText" size={18} />}
      </Touchable>
    </View>
  );
}

export function RadioRow({ isSelected, ...rowProps }: ListRowProps & { isSelected: boolean }): ReactNode {
  const mark = (
    <Icon
      name={isSelected ? 'radio-button-on' : 'radio-button-off'}
      color={isSelected ? 'accent' : 'controlOutline'}
    />
  );
  return <ListRow {...rowProps} role="radio" aria-checked={isSelected} trailing={mark} />;
}

interface SwitchRowProps extends Omit<ListRowProps, 'onPress'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A press anywhere in the row toggles the switch, which is the only control for screen readers. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      accessible={false}
      role="none"
      label={undefined}
      focusable={false}
      onPress={() => onChange(!value)}
      trailing={
        <Switch
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.controlOutline, true: colors.button }}
          thumbColor={colors.onFill}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  frame: { borderLeftWidth: 1, borderRightWidth: 1, paddingHorizontal: spacing.md },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  divided: { borderBottomWidth: 1 },
  texts: { flex: 1 },
});
