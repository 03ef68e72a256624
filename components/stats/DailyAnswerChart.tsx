import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { sumBy } from '../../domain/collections';
import { useDailyAnswerCounts } from '../../hooks/progressQueries';
import { Card } from '../Card';
import { BarChart, type Bar } from '../chart/BarChart';
import { QueryFallback } from '../QueryFallback';
import { TitleRow } from '../TitleRow';

/** The vertical axis ends at a multiple of this. */
const AXIS_STEP = 20;

export function DailyAnswerChart(): ReactNode {
  const { t } = useTranslation();
  const daysQuery = useDailyAnswerCounts();
  const days = daysQuery.data;
  if (!days) return daysQuery.isError && <QueryFallback query={daysQuery} />;

  const answerCounts = days.map(({ answerCount }) => answerCount);
  const maxValue = AXIS_STEP * Math.ceil(Math.max(1, ...answerCounts) / AXIS_STEP);
  const bars = days.map(({ dayOfMonth, answerCount }, index): Bar => ({
    value: answerCount,
    color: answerCount > 0 ? 'accent' : 'divider',
    axisLabel: index % 2 === 1 ? String(dayOfMonth) : undefined,
  }));
  return (
    <Card>
      <TitleRow
        variant="label"
        title={t('stats.dailyChart')}
        detail={t('stats.dailyTotal', { total: sumBy(answerCounts, (count) => count), days: days.length })}
      />
      <BarChart
        label={t('stats.dailyChartLabel', { values: answerCounts.join(', ') })}
        bars={bars}
        slotCount={bars.length}
        maxValue={maxValue}
        ticks={[0, maxValue / 2, maxValue]}
        formatTick={String}
      />
    </Card>
  );
}
