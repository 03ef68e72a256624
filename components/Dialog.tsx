import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ButtonPair, type ButtonPairProps } from './ButtonPair';
import { Card } from './Card';
import { Heading } from './Heading';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Overlay, Scrim } from './Overlay';
import { MaxFontScaleContext, ThemedText } from './ThemedText';
import { maxFontScale, radius, spacing, type Tone } from '../constants/theme';

interface DialogProps extends ButtonPairProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  onDismiss: () => void;
}

export function Dialog({
  icon,
  tone,
  title,
  message,
  primary,
  secondary,
  onDismiss,
}: DialogProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onDismiss={onDismiss}>
      <View style={[styles.overlay, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Scrim onPress={onDismiss} />
        <Card style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <IconTile icon={icon} tone={tone} size={58} />
            <Heading isCentered>{title}</Heading>
            <ThemedText color="secondaryText" isCentered maxFontSizeMultiplier={maxFontScale.heading}>
              {message}
            </ThemedText>
          </ScrollView>
          <MaxFontScaleContext value={maxFontScale.pinned}>
            <ButtonPair primary={primary} secondary={secondary} />
          </MaxFontScaleContext>
        </Card>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.gutter },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 360,
    marginVertical: spacing.gutter,
    padding: spacing.xl,
    gap: spacing.gutter,
    borderRadius: radius.dialog,
  },
  content: { alignItems: 'center', gap: spacing.md },
});
