import type { ReactNode } from 'react';

import { useTranslator } from '../../context/TranslationContext';
import type { ExamTotals } from '../../domain/exam';
import type { ProgressCounts } from '../../domain/topicProgress';
import { formatGroupedNumber } from '../../i18n/format';
import { MetricCard } from '../MetricCard';
import { useAccuracyLabel } from './useAccuracyLabel';

export function OverallMetrics({
  totals,
  examTotals,
}: {
  totals: ProgressCounts;
  examTotals: ExamTotals;
}): ReactNode {
  const t = useTranslator();
  const { passedCount, examCount } = examTotals;
  const passedExams =
    examCount === 0 ? t('common.noValue') : t('stats.passedValue', { value: passedCount, total: examCount });
  const metrics = [
    { label: t('stats.seen', { total: totals.questionCount }), value: formatGroupedNumber(totals.seenCount) },
    { label: t('topics.correct'), value: useAccuracyLabel(totals) },
    { label: t('stats.passed'), value: passedExams },
  ];
  return <MetricCard metrics={metrics} />;
}
