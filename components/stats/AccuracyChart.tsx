import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import {
  getAccuracyPercent,
  getTopicLevel,
  rankTopics,
  TARGET_ACCURACY_PERCENT,
  type TopicProgress,
} from '../../domain/topicProgress';
import { Card } from '../Card';
import { BarChart } from '../chart/BarChart';
import { Legend } from '../chart/Legend';
import { Heading } from '../Heading';
import { LinkButton } from '../LinkButton';
import { LEVEL_BAR_COLORS } from '../topic/levelTones';

const AXIS_LABEL_INTERVAL = 5;
const LEGEND_LEVELS = ['strong', 'weak', 'undetermined'] as const;

/** A bar per topic. The row below names the tapped bar's topic, and at first the weakest. */
export function AccuracyChart({ topics }: { topics: TopicProgress[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [tappedIndex, setTappedIndex] = useState<number>();
  const selectedTopic = tappedIndex === undefined ? rankTopics(topics)[0] : topics[tappedIndex];
  const weakTopicCount = topics.filter((topic) => getTopicLevel(topic) === 'weak').length;
  const bars = topics.map((topic) => ({
    value: getAccuracyPercent(topic) ?? 0,
    color: LEVEL_BAR_COLORS[getTopicLevel(topic)],
    axisLabel:
      topic.number === 1 || topic.number % AXIS_LABEL_INTERVAL === 0 ? String(topic.number) : undefined,
  }));
  return (
    <Card style={styles.card}>
      <Heading variant="label">{t('stats.accuracyChart')}</Heading>
      <BarChart
        label={t('stats.accuracyChartLabel', { count: weakTopicCount })}
        bars={bars}
        slotCount={bars.length}
        maxValue={100}
        threshold={TARGET_ACCURACY_PERCENT}
        ticks={[0, 50, TARGET_ACCURACY_PERCENT]}
        formatTick={(percent) => t('common.percent', { percent })}
        selectedIndex={selectedTopic && topics.indexOf(selectedTopic)}
        onSelect={setTappedIndex}
      />
      <View>
        <Legend
          entries={LEGEND_LEVELS.map((level) => ({
            color: LEVEL_BAR_COLORS[level],
            label: t(`stats.levels.${level}`),
          }))}
        />
        {selectedTopic && (
          <LinkButton
            label={t('topics.numberedTitle', { number: selectedTopic.number, title: selectedTopic.title })}
            onPress={() => navigation.navigate('TopicDetail', { topicId: selectedTopic.id })}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: 2 },
});
