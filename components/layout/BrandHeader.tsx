import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { maxFontScale, spacing } from '../../constants/theme';
import { useIsCompactHeight } from '../../hooks/windowSize';
import { Heading } from '../Heading';
import { Logo } from '../Logo';
import { ThemedText } from '../ThemedText';

export function BrandHeader(): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompactHeight();
  return (
    <View style={[styles.header, isCompact && styles.compact]}>
      <Logo size={isCompact ? 56 : 90} />
      <View style={styles.texts}>
        <Heading
          variant="verdict"
          color="onFill"
          isCentered={!isCompact}
          maxFontSizeMultiplier={maxFontScale.fixed}
        >
          {t('common.appName')}
        </Heading>
        <ThemedText color="onFill" maxFontSizeMultiplier={maxFontScale.fixed}>
          {t('common.tagline')}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.xl },
  compact: { flexDirection: 'row', padding: spacing.lg },
  texts: { flexShrink: 1 },
});
