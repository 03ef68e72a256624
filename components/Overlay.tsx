import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { usePressGuard } from './usePressGuard';
import { useColors, useMotionDuration } from '../context/ThemeContext';

interface OverlayProps extends PropsWithChildren {
  label: string;
  /** Called by Android's back button, VoiceOver's escape gesture and a tap on the scrim. */
  onDismiss: () => void;
  style: StyleProp<ViewStyle>;
}

/** A modal layer over a scrim, visible while it is mounted. */
export function Overlay({ label, onDismiss, style, children }: OverlayProps): ReactNode {
  const backgroundColor = useColors().scrim;
  // The second tap of a double tap lands on the scrim.
  const guardPress = usePressGuard();
  const animationType = useMotionDuration() === 0 ? 'none' : 'fade';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={animationType}
      onRequestClose={onDismiss}
    >
      <View onAccessibilityEscape={onDismiss} style={[styles.scrim, { backgroundColor }, style]}>
        <Pressable
          testID="scrim"
          aria-hidden
          tabIndex={-1}
          {...guardPress(onDismiss)}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center' },
});
