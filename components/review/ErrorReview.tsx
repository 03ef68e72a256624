import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyReview } from './EmptyReview';
import { ReviewFooter } from './ReviewFooter';
import { sizes } from '../../constants/theme';
import { sumProgress, type TopicProgress } from '../../domain/topicProgress';
import type { TabScreenProps } from '../../navigation/routes';
import { FigureThumbnail } from '../figure/FigureThumbnail';
import { Heading } from '../Heading';
import { IconTile } from '../IconTile';
import { RowListColumn } from '../layout/Column';
import { LinkButton } from '../LinkButton';
import { getRowPlacement, RadioRow } from '../ListRow';
import { ThemedText } from '../ThemedText';

interface ErrorReviewProps {
  topics: TopicProgress[];
  selectedTopicId: string | undefined;
}

export function ErrorReview({ topics, selectedTopicId }: ErrorReviewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<TabScreenProps<'Review'>['navigation']>();
  const totalCount = sumProgress(topics).reviewCount;
  const reviewTopics = topics
    .filter((topic) => topic.reviewCount > 0)
    .sort((a, b) => b.reviewCount - a.reviewCount);
  const selectedTopic = reviewTopics.find((topic) => topic.id === selectedTopicId) ?? null;

  // A topic that leaves review must not be selected again when it returns.
  const isSelectionStale = selectedTopicId !== undefined && !selectedTopic;
  useEffect(() => {
    if (isSelectionStale) navigation.setParams({ topicId: undefined });
  }, [isSelectionStale, navigation]);

  if (totalCount === 0) return <EmptyReview />;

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
            onPress={() => navigation.setParams({ topicId: topic?.id })}
          />
        )}
        ListHeaderComponent={
          <View>
            <Heading>{t('review.count', { count: totalCount })}</Heading>
            <ThemedText color="secondaryText">{t('review.rule')}</ThemedText>
            <LinkButton
              label={t('review.readErrors')}
              onPress={() => navigation.navigate('ErrorList', { topicId: selectedTopic?.id })}
            />
          </View>
        }
      />
      <ReviewFooter
        request={{ mode: 'review', filter: { isInReview: true, topicId: selectedTopic?.id } }}
        availableCount={availableCount}
      />
    </>
  );
}
