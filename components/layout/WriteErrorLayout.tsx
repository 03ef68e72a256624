import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from './Column';
import { maxFontScale, spacing } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useWriteFailure } from '../../hooks/useWriteFailure';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { ThemedText } from '../ThemedText';

function WriteErrorBanner({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const { t } = useTranslation();
  const paddingTop = useSafeAreaInsets().top;
  const backgroundColor = useColors().destructiveFill;
  useAnnouncement(t('errors.write'));
  return (
    <View role="alert" style={{ paddingTop, backgroundColor }}>
      <Column style={styles.banner}>
        <Icon name="alert-circle" color="onFill" />
        <ThemedText
          variant="caption"
          color="onFill"
          maxFontSizeMultiplier={maxFontScale.pinned}
          style={styles.flexible}
        >
          {t('errors.write')}
        </ThemedText>
        <IconButton label={t('common.close')} icon="close" color="onFill" onPress={onDismiss} />
      </Column>
    </View>
  );
}

/** Reports a failed write in a banner above `children`, so that it covers nothing. */
export function WriteErrorLayout({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  const { hasWriteFailed, dismissFailure } = useWriteFailure();
  return (
    <View style={styles.flexible}>
      {hasWriteFailed && <WriteErrorBanner onDismiss={dismissFailure} />}
      <SafeAreaInsetsContext value={hasWriteFailed ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm,
    paddingRight: spacing.sm,
  },
});
