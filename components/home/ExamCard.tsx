import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { maxFontScale, radius } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';
import { useTranslator } from '../../context/TranslationContext';
import { EXAM_QUESTION_COUNT } from '../../domain/exam';
import { TouchableCard } from '../Card';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { useIsNarrow } from '../layout/windowSize';
import { MaxFontScaleContext, ThemedText } from '../ThemedText';

export function ExamCard({ minutes, onPress }: { minutes: number; onPress: () => void }): ReactNode {
  const t = useTranslator();
  const colors = useColors();
  const hasArrow = !useIsNarrow();
  const format = t('home.examFormat', { total: EXAM_QUESTION_COUNT, minutes });
  return (
    <TouchableCard
      label={t('study.modes.exam')}
      accessibilityHint={format}
      fill="button"
      onPress={onPress}
      style={styles.card}
    >
      <IconTile icon="timer-outline" tone="onFill" size={48} />
      <View style={styles.texts}>
        <MaxFontScaleContext value={maxFontScale.pinned}>
          <ThemedText variant="title" color="onFill">
            {t('study.modes.exam')}
          </ThemedText>
          <ThemedText variant="caption" color="onFill">
            {format}
          </ThemedText>
        </MaxFontScaleContext>
      </View>
      {hasArrow && (
        <View style={[styles.arrow, { backgroundColor: colors.onFill }]}>
          <Icon name="arrow-forward" color="button" size={20} />
        </View>
      )}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
  arrow: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
