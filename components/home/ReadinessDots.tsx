import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, tones } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';
import { getReadinessDots } from '../../domain/exam';
import { Icon } from '../Icon';

const DOT_APPEARANCES = {
  passed: { ...tones.success, icon: 'checkmark' },
  failed: { ...tones.error, icon: 'close' },
  empty: { ...tones.onFill, icon: null },
} as const;

export function ReadinessDots({ recentVerdicts }: { recentVerdicts: boolean[] }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.row}>
      {getReadinessDots(recentVerdicts).map((dot, index) => {
        const { foreground, background, icon } = DOT_APPEARANCES[dot];
        return (
          <View
            key={index}
            role="img"
            aria-label={t(`readiness.dot.${dot}`)}
            style={[styles.dot, { backgroundColor: colors[background] }]}
          >
            {icon && <Icon name={icon} color={foreground} size={17} />}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: 174, flexDirection: 'row', gap: 6, marginTop: spacing.sm },
  dot: {
    flex: 1,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
