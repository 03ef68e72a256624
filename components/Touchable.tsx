import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface PressHandlers {
  onPress: () => void;
  onPressIn?: () => void;
}

export interface TouchableProps extends Omit<PressableProps, 'style' | 'aria-label'> {
  /** The accessibility label. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role and a label, and dims while pressed. */
export function Touchable({ label, role = 'button', style, ...pressableProps }: TouchableProps): ReactNode {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
