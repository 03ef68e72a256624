import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { Heading } from '../../components/Heading';
import { getRowPlacement } from '../../components/ListRow';
import { QueryFallback } from '../../components/QueryFallback';
import { ThemedText } from '../../components/ThemedText';
import { TopicStatRow } from '../../components/topic/TopicStatRow';
import { useTranslator } from '../../context/TranslationContext';
import type { TopicProgress } from '../../domain/topicProgress';
import { usePassEstimate } from '../../hooks/progressQueries';

interface EstimateSheetProps {
  topics: TopicProgress[];
  onDismiss: () => void;
}

function EstimateDetails({ topics, onDismiss }: EstimateSheetProps): ReactNode {
  const t = useTranslator();
  const navigation = useNavigation();
  const estimateQuery = usePassEstimate();
  const estimate = estimateQuery.data;
  if (!estimate) return <QueryFallback query={estimateQuery} />;

  if (estimate.status === 'insufficient') {
    return (
      <>
        <ThemedText variant="label">
          {t('readiness.missingAnswers', { count: estimate.missingAnswerCount })}
        </ThemedText>
        <ThemedText color="secondaryText">{t('readiness.missingAnswersHint')}</ThemedText>
      </>
    );
  }

  function openTopic(topicId: string): void {
    onDismiss();
    navigation.navigate('TopicDetail', { topicId });
  }

  const costliestTopics = estimate.costliestTopicIds.flatMap((topicId) =>
    topics.filter(({ id }) => id === topicId),
  );
  return (
    <>
      <Heading variant="label">{t('readiness.costliestTopics')}</Heading>
      <View>
        {costliestTopics.map((topic, index) => (
          <TopicStatRow
            key={topic.id}
            topic={topic}
            {...getRowPlacement(index, costliestTopics.length)}
            onPress={() => openTopic(topic.id)}
          />
        ))}
      </View>
    </>
  );
}

export function EstimateSheet(props: EstimateSheetProps): ReactNode {
  const t = useTranslator();
  return (
    <BottomSheet title={t('readiness.sheetTitle')} onDismiss={props.onDismiss}>
      <ThemedText color="secondaryText">{t('readiness.explanation')}</ThemedText>
      <EstimateDetails {...props} />
    </BottomSheet>
  );
}
