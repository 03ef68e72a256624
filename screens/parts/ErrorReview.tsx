import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { StudyStartFooter } from './StudyStartFooter';
import { FigureThumbnail } from '../../components/figure/FigureThumbnail';
import { Heading } from '../../components/Heading';
import { IconTile } from '../../components/IconTile';
import { RowListColumn } from '../../components/layout/Column';
import { getRowPlacement, RadioRow } from '../../components/ListRow';
import { MessagePanel } from '../../components/MessagePanel';
import { SessionSizePicker } from '../../components/SessionSizePicker';
import { ThemedText } from '../../components/ThemedText';
import { sizes } from '../../constants/theme';
import { useTranslator } from '../../context/TranslationContext';
import { countSessionQuestions, DEFAULT_SESSION_SIZE } from '../../domain/studySelection';
import { sumProgress, type TopicProgress } from '../../domain/topicProgress';
import type { TabScreenProps } from '../../navigation/routes';

export function ErrorReview({ topics }: { topics: TopicProgress[] }): ReactNode {
  const t = useTranslator();
  const navigation = useNavigation<TabScreenProps<'Review'>['navigation']>();
  const [size, setSize] = useState(DEFAULT_SESSION_SIZE);
  const [selectedTopicId, setSelectedTopicId] = useState<string>();
  const totalCount = sumProgress(topics).reviewCount;

  if (totalCount === 0) {
    return (
      <MessagePanel
        icon="checkmark-done"
        tone="success"
        title={t('review.emptyTitle')}
        message={t('review.emptyMessage')}
        action={{
          label: t('review.emptyAction'),
          onPress: () => navigation.navigate('Topics', { section: 'topics' }),
        }}
      />
    );
  }

  const reviewTopics = topics
    .filter((topic) => topic.reviewCount > 0)
    .sort((a, b) => b.reviewCount - a.reviewCount);
  const selectedTopic = reviewTopics.find((topic) => topic.id === selectedTopicId) ?? null;
  const availableCount = selectedTopic?.reviewCount ?? totalCount;
  /** Null stands for every topic. */
  const rows = [null, ...reviewTopics];

  return (
    <>
      <RowListColumn
        data={rows}
        keyExtractor={(topic) => topic?.id ?? 'all'}
        renderItem={({ item: topic, index }) => (
          <RadioRow
            {...getRowPlacement(index, rows.length)}
            leading={
              topic ? (
                <FigureThumbnail assetName={topic.thumbnailAssetName} size={sizes.touchTarget} />
              ) : (
                <IconTile icon="refresh-outline" tone="error" />
              )
            }
            title={topic?.title ?? t('review.allTopics')}
            subtitle={t('common.questionCount', { count: topic?.reviewCount ?? totalCount })}
            isSelected={topic === selectedTopic}
            onPress={() => setSelectedTopicId(topic?.id)}
          />
        )}
        ListHeaderComponent={
          <View>
            <Heading>{t('review.count', { count: totalCount })}</Heading>
            <ThemedText color="secondaryText">{t('review.rule')}</ThemedText>
          </View>
        }
      />
      <StudyStartFooter
        isAboveTabBar
        request={{ mode: 'review', filter: { isInReview: true, topicId: selectedTopic?.id }, size }}
        questionCount={countSessionQuestions(size, availableCount)}
      >
        <SessionSizePicker availableCount={availableCount} size={size} onChange={setSize} />
      </StudyStartFooter>
    </>
  );
}
