import type { ReactNode } from 'react';

import { useTranslator } from '../../context/TranslationContext';
import type { TopicProgress } from '../../domain/topicProgress';
import { MetricCard } from '../MetricCard';
import { useAccuracyLabel } from './useAccuracyLabel';

export function TopicMetrics({ topic }: { topic: TopicProgress }): ReactNode {
  const t = useTranslator();
  const metrics = [
    { label: t('topics.questions'), value: String(topic.questionCount) },
    { label: t('topics.seen'), value: String(topic.seenCount) },
    { label: t('topics.correct'), value: useAccuracyLabel(topic) },
  ];
  return <MetricCard metrics={metrics} />;
}
