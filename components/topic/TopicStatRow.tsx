import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LEVEL_TONES } from './levelTones';
import { sizes } from '../../constants/theme';
import { getTopicLevel, type TopicProgress } from '../../domain/topicProgress';
import { useAccuracyLabel } from '../../hooks/useAccuracyLabel';
import { Badge } from '../Badge';
import { FigureThumbnail } from '../figure/FigureThumbnail';
import { ListRow, type RowPlacement } from '../ListRow';

interface TopicStatRowProps extends RowPlacement {
  topic: TopicProgress;
  onPress: () => void;
}

export function TopicStatRow({ topic, ...rowProps }: TopicStatRowProps): ReactNode {
  const { t } = useTranslation();
  const accuracy = useAccuracyLabel(topic);
  const level = getTopicLevel(topic);
  const errorCount = t('common.errorCount', { count: topic.wrongCount });
  const errors =
    topic.answerCount > 0
      ? t('stats.errorsInAnswers', { errors: errorCount, count: topic.answerCount })
      : errorCount;
  const counts = t('stats.topicCounts', { value: topic.seenCount, total: topic.questionCount, errors });
  return (
    <ListRow
      {...rowProps}
      label={[topic.title, counts, accuracy].join(', ')}
      leading={<FigureThumbnail assetName={topic.thumbnailAssetName} size={sizes.touchTarget} />}
      title={topic.title}
      subtitle={counts}
      trailing={<Badge label={accuracy} tone={LEVEL_TONES[level]} />}
    />
  );
}
