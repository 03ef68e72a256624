import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { maxFontScale } from '../../constants/theme';
import { EXAM_MAX_ERROR_COUNT } from '../../domain/exam';
import { getElapsedMs, isExpired } from '../../domain/examTime';
import { isBlank, isMissed, type SessionWithItems } from '../../domain/session';
import { formatDuration } from '../../i18n/format';
import { Card } from '../Card';
import { Heading } from '../Heading';
import { ScoreHeader } from '../ScoreHeader';
import { ThemedText } from '../ThemedText';

export function ExamVerdict({ exam }: { exam: SessionWithItems }): ReactNode {
  const { t } = useTranslation();
  const errorCount = exam.items.filter(isMissed).length;
  const blankCount = exam.items.filter(isBlank).length;
  const endedAt = exam.endedAt ?? exam.startedAt;
  const color = exam.passed ? 'success' : 'error';

  return (
    <>
      <ScoreHeader correctCount={exam.size - errorCount} questionCount={exam.size} color={color}>
        <Heading variant="verdict" color={color} maxFontSizeMultiplier={maxFontScale.fixed}>
          {t(exam.passed ? 'result.passed' : 'result.failed')}
        </Heading>
        <ThemedText variant="label">
          {t(exam.passed ? 'result.allowedErrors' : 'result.tooManyErrors', {
            value: errorCount,
            limit: EXAM_MAX_ERROR_COUNT,
          })}
        </ThemedText>
        {blankCount > 0 && (
          <ThemedText variant="caption" color="secondaryText">
            {t('result.blankCount', { count: blankCount })}
          </ThemedText>
        )}
        <ThemedText variant="caption" color="tertiaryText">
          {t('result.timeUsed', { time: formatDuration(getElapsedMs(exam, endedAt)) })}
        </ThemedText>
      </ScoreHeader>
      {isExpired(exam, endedAt) && (
        <Card fill="warningContainer" style={styles.expiry}>
          <Heading variant="label" color="warning">
            {t('result.expiredTitle')}
          </Heading>
          <ThemedText>{t('result.expiredMessage')}</ThemedText>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  expiry: { gap: 2 },
});
