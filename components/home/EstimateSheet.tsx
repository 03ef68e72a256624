import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { sizes } from '../../constants/theme';
import type { RiskTopic } from '../../domain/riskTopics';
import { getAccuracyPercent, type TopicProgress } from '../../domain/topicProgress';
import { usePassEstimate } from '../../hooks/progressQueries';
import { BottomSheet } from '../BottomSheet';
import { FigureThumbnail } from '../figure/FigureThumbnail';
import { Heading } from '../Heading';
import { getRowPlacement, ListRow } from '../ListRow';
import { Note } from '../Note';
import { QueryFallback } from '../QueryFallback';
import { ThemedText } from '../ThemedText';

interface EstimateSheetProps {
  topics: TopicProgress[];
  onDismiss: () => void;
}

function EstimateDetails({ topics, onDismiss }: EstimateSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const estimateQuery = usePassEstimate();
  const estimate = estimateQuery.data;
  if (!estimate) return <QueryFallback query={estimateQuery} />;

  function openTopic(topicId: string): void {
    onDismiss();
    navigation.navigate('TopicDetail', { topicId });
  }

  function describeRisk(risk: RiskTopic): string {
    if (risk.reason === 'weakAccuracy')
      return t('readiness.risks.weakAccuracy', { percent: getAccuracyPercent(risk) ?? 0 });
    if (risk.reason === 'missedRules')
      return t('readiness.risks.missedRules', { count: risk.missedRuleCount });
    return t('readiness.risks.fewAnswers', { count: risk.answerCount });
  }

  const rows = estimate.riskTopics.flatMap((risk) =>
    topics.filter(({ id }) => id === risk.id).map((topic) => ({ topic, risk })),
  );
  return (
    <>
      {estimate.status === 'insufficient' && (
        <View>
          <ThemedText variant="label">
            {t('readiness.missingAnswers', { count: estimate.missingAnswerCount })}
          </ThemedText>
          <ThemedText color="secondaryText">{t('readiness.missingAnswersHint')}</ThemedText>
        </View>
      )}
      {rows.length > 0 && <Heading variant="label">{t('readiness.riskTopics')}</Heading>}
      <View>
        {rows.map(({ topic, risk }, index) => (
          <ListRow
            key={topic.id}
            {...getRowPlacement(index, rows.length)}
            leading={<FigureThumbnail assetName={topic.thumbnailAssetName} size={sizes.touchTarget} />}
            title={topic.title}
            subtitle={describeRisk(risk)}
            onPress={() => openTopic(topic.id)}
          />
        ))}
      </View>
      <Note text={t('readiness.examRequirement')} />
    </>
  );
}

export function EstimateSheet(props: EstimateSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('readiness.sheetTitle')} onDismiss={props.onDismiss}>
      <ThemedText color="secondaryText">{t('readiness.explanation')}</ThemedText>
      <EstimateDetails {...props} />
    </BottomSheet>
  );
}
