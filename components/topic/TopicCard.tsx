import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LEVEL_BAR_COLORS, LEVEL_TONES } from './levelTones';
import { fontFamilies, spacing, tones } from '../../constants/theme';
import type { StepProgress } from '../../domain/course';
import { getAccuracyPercent, getTopicLevel, type TopicProgress } from '../../domain/topicProgress';
import { useAccuracyLabel } from '../../hooks/useAccuracyLabel';
import { ProgressBar } from '../chart/ProgressBar';
import { FigureThumbnail } from '../figure/FigureThumbnail';
import { LinkCard } from '../LinkCard';
import { ThemedText } from '../ThemedText';

interface TopicCardProps {
  topic: TopicProgress;
  steps: StepProgress[];
  onPress: () => void;
}

export function TopicCard({ topic, steps, onPress }: TopicCardProps): ReactNode {
  const { t } = useTranslation();
  const level = getTopicLevel(topic);
  const percent = getAccuracyPercent(topic) ?? 0;
  const color = tones[LEVEL_TONES[level]].foreground;
  const title = t('topics.numberedTitle', { number: topic.number, title: topic.title });
  const stepCount = t('topics.stepCount', {
    value: steps.filter((step) => step.isComplete).length,
    total: steps.length,
  });
  const counts = `${t('common.questionCount', { count: topic.questionCount })} · ${stepCount}`;
  const accuracy = useAccuracyLabel(topic);
  const status = {
    unanswered: accuracy,
    undetermined: t('topics.provisionalAccuracy', { percent, count: topic.answerCount }),
    weak: t('topics.weak', { percent }),
    strong: accuracy,
  }[level];

  return (
    <LinkCard
      label={[title, counts, status].join(', ')}
      leading={<FigureThumbnail assetName={topic.thumbnailAssetName} />}
      onPress={onPress}
    >
      <ThemedText variant="label">{title}</ThemedText>
      <ThemedText variant="caption" color="tertiaryText">
        {counts}
      </ThemedText>
      <View style={styles.accuracy}>
        <View style={styles.bar}>
          <ProgressBar fraction={percent / 100} color={LEVEL_BAR_COLORS[level]} />
        </View>
        <ThemedText variant="caption" color={color} style={styles.status}>
          {status}
        </ThemedText>
      </View>
    </LinkCard>
  );
}

const styles = StyleSheet.create({
  accuracy: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  bar: { flexGrow: 1, flexBasis: 48 },
  status: { fontFamily: fontFamilies.semiBold },
});
