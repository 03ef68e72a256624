import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import type { SessionOrder } from '../../domain/session';
import type { SessionSize } from '../../domain/studySelection';
import { getAccuracyPercent, getTopicLevel, type TopicProgress } from '../../domain/topicProgress';
import { Card } from '../Card';
import { SessionSizePicker } from '../quiz/SessionSizePicker';
import { SegmentedControl } from '../SegmentedControl';
import { TitleRow } from '../TitleRow';

const SESSION_ORDERS: SessionOrder[] = ['random', 'unseen'];

export interface QuizOptions {
  size: SessionSize;
  order: SessionOrder;
}

interface TopicQuizCardProps {
  topic: TopicProgress;
  options: QuizOptions;
  onChange: (options: QuizOptions) => void;
}

export function TopicQuizCard({ topic, options, onChange }: TopicQuizCardProps): ReactNode {
  const { t } = useTranslation();
  const percent = getAccuracyPercent(topic) ?? 0;
  const seenCount = t('topics.seenCount', { value: topic.seenCount, total: topic.questionCount });
  const accuracy =
    getTopicLevel(topic) === 'undetermined'
      ? t('topics.provisionalAccuracy', { percent, count: topic.answerCount })
      : t('topics.accuracy', { percent });
  return (
    <Card style={styles.card}>
      <TitleRow
        variant="label"
        title={t('quiz.title')}
        detail={topic.answerCount === 0 ? seenCount : `${seenCount} · ${accuracy}`}
      />
      <SessionSizePicker
        availableCount={topic.questionCount}
        size={options.size}
        allLabel={t('study.wholeTopic')}
        onChange={(size) => onChange({ ...options, size })}
      />
      <SegmentedControl
        label={t('study.order')}
        options={SESSION_ORDERS.map((value) => ({ value, label: t(`study.orders.${value}`) }))}
        value={options.order}
        onChange={(order) => onChange({ ...options, order })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: spacing.sm },
});
