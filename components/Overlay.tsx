import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { TouchArea } from './Touchable';
import { GuardedLayer, PressGuard } from '../context/PressGuardContext';
import { useColors, useMotionDuration } from '../context/ThemeContext';

interface OverlayProps extends PropsWithChildren {
  label: string;
  /** Called by Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
}

/** A modal layer, visible while it is mounted. */
export function Overlay({ label, onDismiss, children }: OverlayProps): ReactNode {
  const animationType = useMotionDuration() === 0 ? 'none' : 'fade';
  return (
    <GuardedLayer>
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
        aria-label={label}
        animationType={animationType}
        onRequestClose={onDismiss}
      >
        <View onAccessibilityEscape={onDismiss} style={StyleSheet.absoluteFill}>
          {children}
        </View>
      </Modal>
    </GuardedLayer>
  );
}

/** Guarded, because it receives the second tap of a double tap that opens the overlay. */
export function Scrim({ onPress }: { onPress: () => void }): ReactNode {
  const backgroundColor = useColors().scrim;
  return (
    <PressGuard>
      <TouchArea testID="scrim" onPress={onPress} style={[StyleSheet.absoluteFill, { backgroundColor }]} />
    </PressGuard>
  );
}
