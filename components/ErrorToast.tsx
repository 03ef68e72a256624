import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from './Card';
import { FadeIn } from './FadeIn';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { ThemedText } from './ThemedText';
import { useAnnouncement } from './useAnnouncement';
import { maxFontScale, sizes, spacing } from '../constants/theme';
import { useTranslator } from '../context/TranslationContext';

/** Appears below the header, so that it covers neither the timer nor the answers. */
export function ErrorToast({ message, onDismiss }: { message: string; onDismiss: () => void }): ReactNode {
  const t = useTranslator();
  const top = useSafeAreaInsets().top + sizes.header + spacing.sm;
  useAnnouncement(message);
  return (
    <FadeIn style={[styles.layer, { top }]}>
      <Card role="alert" fill="destructiveFill" style={styles.toast}>
        <Icon name="alert-circle" color="onFill" />
        <ThemedText
          variant="control"
          color="onFill"
          maxFontSizeMultiplier={maxFontScale.pinned}
          style={styles.message}
        >
          {message}
        </ThemedText>
        <IconButton label={t('common.close')} icon="close" color="onFill" onPress={onDismiss} />
      </Card>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: spacing.md, right: spacing.md, alignItems: 'center' },
  toast: {
    width: '100%',
    maxWidth: sizes.maxColumnWidth,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingRight: spacing.xs,
  },
  message: { flex: 1 },
});
