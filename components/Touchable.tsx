import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';

import { useGuardedPress } from '../hooks/useGuardedPress';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'aria-label' | 'onPress' | 'onPressIn'
> {
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** iOS has no trait for a tab or a radio, and React Native describes a radio to VoiceOver in English. */
function getRoleProps({ role = 'button', ...props }: PressableProps): PressableProps {
  if (Platform.OS !== 'ios' || (role !== 'radio' && role !== 'tab')) return { role };
  return {
    role: 'button',
    'aria-selected': props['aria-checked'] === true || props['aria-selected'] === true,
    'aria-checked': undefined,
  };
}

/** The base of every control: it has a role and a label, obeys `PressGuard` and dims while pressed. */
export function Touchable({ label, onPress, style, ...pressableProps }: TouchableProps): ReactNode {
  const pressHandlers = useGuardedPress(onPress);
  return (
    <Pressable
      {...pressableProps}
      {...getRoleProps(pressableProps)}
      {...pressHandlers}
      aria-label={label}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

/** A second touch area for the action of a `Touchable`. Screen readers and keyboards skip it. */
export function TouchArea({ onPress, ...viewProps }: ViewProps & { onPress: () => void }): ReactNode {
  const pressHandlers = useGuardedPress(onPress);
  return <Pressable {...viewProps} {...pressHandlers} accessible={false} focusable={false} />;
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
