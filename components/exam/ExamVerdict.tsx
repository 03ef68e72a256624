import type { ReactNode } from 'react';

import { maxFontScale } from '../../constants/theme';
import { useTranslator } from '../../context/TranslationContext';
import { EXAM_MAX_ERROR_COUNT } from '../../domain/exam';
import { getElapsedMs } from '../../domain/examTime';
import { isBlank, isMissed, type SessionWithItems } from '../../domain/session';
import { formatDuration } from '../../i18n/format';
import { Heading } from '../Heading';
import { MetricCard } from '../MetricCard';
import { ScoreHeader } from '../ScoreHeader';
import { ThemedText } from '../ThemedText';

export function ExamVerdict({ exam }: { exam: SessionWithItems }): ReactNode {
  const t = useTranslator();
  const errorCount = exam.items.filter(isMissed).length;
  const blankCount = exam.items.filter(isBlank).length;
  const wrongCount = errorCount - blankCount;
  const color = exam.passed ? 'success' : 'error';
  const details = [
    errorCount === 0 && t('result.noErrors'),
    wrongCount > 0 && t('result.wrongCount', { count: wrongCount }),
    blankCount > 0 && t('result.blankCount', { count: blankCount }),
  ];

  return (
    <>
      <ScoreHeader correctCount={exam.size - errorCount} questionCount={exam.size} color={color}>
        <Heading variant="verdict" color={color} maxFontSizeMultiplier={maxFontScale.fixed}>
          {t(exam.passed ? 'result.passed' : 'result.failed')}
        </Heading>
        {!exam.passed && (
          <ThemedText variant="label">
            {t('result.tooManyErrors', { value: errorCount, limit: EXAM_MAX_ERROR_COUNT })}
          </ThemedText>
        )}
        <ThemedText color="secondaryText">{details.filter(Boolean).join('\n')}</ThemedText>
      </ScoreHeader>
      <MetricCard
        metrics={[
          {
            label: t('result.errors'),
            value: t('common.fraction', { value: errorCount, total: EXAM_MAX_ERROR_COUNT }),
          },
          {
            label: t('result.timeUsed'),
            value: formatDuration(getElapsedMs(exam, exam.endedAt ?? exam.startedAt)),
          },
        ]}
      />
    </>
  );
}
