import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { maxFontScale, spacing } from '../../constants/theme';
import { ThemedText } from '../ThemedText';

export function HeaderCounter({ value, total }: { value: number; total: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <ThemedText
      variant="control"
      color="onFill"
      maxFontSizeMultiplier={maxFontScale.fixed}
      style={styles.counter}
    >
      {t('common.fraction', { value, total })}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  counter: { marginRight: spacing.sm },
});
