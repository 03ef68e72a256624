import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getAnswerKey } from './getAnswerKey';
import { REVIEW_EXIT_STREAK, type QuestionStat } from '../../domain/questionStat';
import { MetricCard } from '../MetricCard';
import { Note } from '../Note';

/** The learner's record on one question. */
export function AnswerRecord({ stat }: { stat: QuestionStat | null }): ReactNode {
  const { t } = useTranslation();
  if (!stat || stat.lastAnswer === null) return <Note text={t('question.neverAnswered')} />;

  const metrics = [
    { label: t('question.timesAnswered'), value: String(stat.timesAnswered) },
    { label: t('question.timesWrong'), value: String(stat.timesWrong) },
    { label: t('question.lastAnswer'), value: t(getAnswerKey(stat.lastAnswer)) },
  ];
  return (
    <>
      <MetricCard metrics={metrics} />
      {stat.inReview && (
        <Note
          text={t('question.inReview', { count: REVIEW_EXIT_STREAK - stat.reviewStreak })}
          tone="warning"
        />
      )}
    </>
  );
}
