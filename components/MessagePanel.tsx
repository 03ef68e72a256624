import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Heading } from './Heading';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ScrollColumn } from './layout/Column';
import { MaxFontScaleContext, ThemedText } from './ThemedText';
import { maxFontScale, spacing, type Tone } from '../constants/theme';
import { useIsCompactHeight } from '../hooks/windowSize';

interface MessagePanelProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** An empty or error state that fills the screen's content area. */
export function MessagePanel({ icon, tone, title, message, action }: MessagePanelProps): ReactNode {
  return (
    <ScrollColumn keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <IconTile icon={icon} tone={tone} size={useIsCompactHeight() ? 80 : 128} isRound />
      <Heading variant="heading" isCentered style={styles.title}>
        {title}
      </Heading>
      <MaxFontScaleContext value={maxFontScale.heading}>
        <ThemedText color="secondaryText" isCentered style={styles.message}>
          {message}
        </ThemedText>
        {action && <Button {...action} style={styles.action} />}
      </MaxFontScaleContext>
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
  title: { marginTop: spacing.sm },
  message: { maxWidth: 340 },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
});
