import type { ReactNode } from 'react';

import type { ColorName } from '../../constants/theme';
import { useTranslator } from '../../context/TranslationContext';
import {
  getAccuracyPercent,
  getTopicLevel,
  TARGET_ACCURACY_PERCENT,
  type TopicLevel,
  type TopicProgress,
} from '../../domain/topicProgress';
import { Card } from '../Card';
import { Heading } from '../Heading';
import { BarChart } from './BarChart';

const AXIS_LABEL_INTERVAL = 5;

const BAR_COLORS: Record<TopicLevel, ColorName> = {
  unanswered: 'controlOutline',
  undetermined: 'accent',
  weak: 'warningGraphic',
  strong: 'accent',
};

export function AccuracyChart({ topics }: { topics: TopicProgress[] }): ReactNode {
  const t = useTranslator();
  const weakTopicCount = topics.filter((topic) => getTopicLevel(topic) === 'weak').length;
  const bars = topics.map((topic) => ({
    value: getAccuracyPercent(topic) ?? 0,
    color: BAR_COLORS[getTopicLevel(topic)],
    axisLabel:
      topic.number === 1 || topic.number % AXIS_LABEL_INTERVAL === 0 ? String(topic.number) : undefined,
  }));
  return (
    <Card>
      <Heading variant="label">{t('stats.accuracyChart')}</Heading>
      <BarChart
        label={t('stats.accuracyChartLabel', { count: weakTopicCount })}
        bars={bars}
        slotCount={bars.length}
        maxValue={100}
        threshold={TARGET_ACCURACY_PERCENT}
        ticks={[0, 50, TARGET_ACCURACY_PERCENT]}
        formatTick={(percent) => t('common.percent', { percent })}
      />
    </Card>
  );
}
