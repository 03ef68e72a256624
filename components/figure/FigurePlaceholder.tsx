import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { ThemedText } from '../ThemedText';

export function FigurePlaceholder(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card fill="surfaceVariant" style={styles.placeholder}>
      <Icon name="image-outline" color="tertiaryText" size={32} />
      <ThemedText variant="caption" color="secondaryText" isCentered>
        {t('figure.unavailable')}
      </ThemedText>
    </Card>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
