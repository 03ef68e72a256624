import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { maxFontScale, spacing } from '../../constants/theme';
import { EXAM_QUESTION_COUNT } from '../../domain/exam';
import { getExamMinutes } from '../../domain/examTime';
import { usePreferences } from '../../hooks/usePreferences';
import { useStartExam } from '../../hooks/useStartSession';
import { useIsNarrow } from '../../hooks/windowSize';
import { TouchableCard } from '../Card';
import { IconTile } from '../IconTile';
import { MaxFontScaleContext, ThemedText } from '../ThemedText';

export function ExamCard(): ReactNode {
  const { t } = useTranslation();
  const startExam = useStartExam();
  const hasArrow = !useIsNarrow();
  const minutes = getExamMinutes(usePreferences().hasExtraTime);
  const format = t('home.examFormat', { total: EXAM_QUESTION_COUNT, minutes });
  return (
    <TouchableCard
      label={t('study.modes.exam')}
      accessibilityHint={format}
      onPress={startExam}
      style={styles.card}
    >
      <IconTile icon="timer-outline" tone="filled" />
      <View style={styles.texts}>
        <MaxFontScaleContext value={maxFontScale.pinned}>
          <ThemedText variant="title">{t('study.modes.exam')}</ThemedText>
          <ThemedText variant="caption" color="tertiaryText">
            {format}
          </ThemedText>
        </MaxFontScaleContext>
      </View>
      {hasArrow && <IconTile icon="arrow-forward" size={36} isRound />}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  texts: { flex: 1 },
});
