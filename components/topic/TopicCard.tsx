import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fontFamilies, spacing, tones } from '../../constants/theme';
import { useTranslator } from '../../context/TranslationContext';
import { getAccuracyPercent, getTopicLevel, type TopicProgress } from '../../domain/topicProgress';
import { ProgressBar } from '../chart/ProgressBar';
import { FigureThumbnail } from '../figure/FigureThumbnail';
import { LinkCard } from '../LinkCard';
import { ThemedText } from '../ThemedText';
import { LEVEL_TONES } from './levelTones';
import { useAccuracyLabel } from './useAccuracyLabel';

export function TopicCard({ topic, onPress }: { topic: TopicProgress; onPress: () => void }): ReactNode {
  const t = useTranslator();
  const level = getTopicLevel(topic);
  const percent = getAccuracyPercent(topic) ?? 0;
  const color = tones[LEVEL_TONES[level]].foreground;
  const title = t('topics.numberedTitle', { number: topic.number, title: topic.title });
  const questionCount = t('common.questionCount', { count: topic.questionCount });
  const accuracy = useAccuracyLabel(topic);
  const status = level === 'weak' ? t('topics.weak', { percent }) : accuracy;

  return (
    <LinkCard
      label={[title, questionCount, status].join(', ')}
      leading={<FigureThumbnail assetName={topic.thumbnailAssetName} />}
      onPress={onPress}
    >
      <ThemedText variant="label">{title}</ThemedText>
      <View style={styles.counts}>
        <ThemedText variant="caption" color="tertiaryText">
          {questionCount}
        </ThemedText>
        <ThemedText variant="caption" color={color} style={styles.status}>
          {status}
        </ThemedText>
      </View>
      <ProgressBar fraction={percent / 100} color={level === 'weak' ? 'warningGraphic' : color} />
    </LinkCard>
  );
}

const styles = StyleSheet.create({
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginBottom: 2,
  },
  status: { fontFamily: fontFamilies.bold },
});
