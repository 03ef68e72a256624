import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EXAM_MAX_ERROR_COUNT, type ExamRecord } from '../../domain/exam';
import { Card } from '../Card';
import { BarChart, type Bar } from '../chart/BarChart';
import { Heading } from '../Heading';

const CHARTED_EXAM_COUNT = 12;

/** `exams` is ordered newest first. */
export function ExamErrorChart({ exams }: { exams: ExamRecord[] }): ReactNode {
  const { t } = useTranslation();
  const bars = exams
    .slice(0, CHARTED_EXAM_COUNT)
    .reverse()
    .map(({ errorCount, passed }): Bar => ({
      value: errorCount,
      color: passed ? 'success' : 'error',
      axisLabel: String(errorCount),
    }));
  const errorCounts = bars.map((bar) => bar.value);
  const maxValue = Math.max(2 * EXAM_MAX_ERROR_COUNT, ...errorCounts);
  return (
    <Card>
      <Heading variant="label">{t('stats.errorChart', { limit: EXAM_MAX_ERROR_COUNT })}</Heading>
      <BarChart
        label={t('stats.errorChartLabel', { values: errorCounts.join(', ') })}
        bars={bars}
        slotCount={CHARTED_EXAM_COUNT}
        maxValue={maxValue}
        threshold={EXAM_MAX_ERROR_COUNT}
        ticks={[0, EXAM_MAX_ERROR_COUNT, maxValue]}
        formatTick={String}
      />
    </Card>
  );
}
