import type { ReactNode } from 'react';

import { sizes } from '../../constants/theme';
import { useTranslator } from '../../context/TranslationContext';
import { getTopicLevel, type TopicProgress } from '../../domain/topicProgress';
import { Badge } from '../Badge';
import { FigureThumbnail } from '../figure/FigureThumbnail';
import { ListRow, type RowPlacement } from '../ListRow';
import { LEVEL_TONES } from './levelTones';
import { useAccuracyLabel } from './useAccuracyLabel';

interface TopicStatRowProps extends RowPlacement {
  topic: TopicProgress;
  onPress: () => void;
}

export function TopicStatRow({ topic, ...rowProps }: TopicStatRowProps): ReactNode {
  const t = useTranslator();
  const accuracy = useAccuracyLabel(topic);
  const errors = t('common.errorCount', { count: topic.wrongCount });
  const counts = t('stats.topicCounts', { value: topic.seenCount, total: topic.questionCount, errors });
  return (
    <ListRow
      {...rowProps}
      label={[topic.title, counts, accuracy].join(', ')}
      leading={<FigureThumbnail assetName={topic.thumbnailAssetName} size={sizes.touchTarget} />}
      title={topic.title}
      subtitle={counts}
      trailing={<Badge label={accuracy} tone={LEVEL_TONES[getTopicLevel(topic)]} />}
    />
  );
}
