import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { maxFontScale, spacing } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';
import type { QuestionDetail } from '../../domain/content';
import { useTopics } from '../../hooks/contentQueries';
import { useIsCompactHeight } from '../../hooks/windowSize';
import { Card } from '../Card';
import { FigureThumbnail } from '../figure/FigureThumbnail';
import { Heading } from '../Heading';
import { Icon } from '../Icon';
import { LinkButton } from '../LinkButton';
import { StudyStartControls } from '../quiz/StudyStartControls';
import { MaxFontScaleContext, ThemedText } from '../ThemedText';
import { Touchable } from '../Touchable';

const COLLAPSED_TOPIC_COUNT = 4;

/** The topics of an exam's errors, most errors first, and a review of those questions. */
export function ExamErrorTopics({
  examId,
  missedQuestions,
}: {
  examId: string;
  missedQuestions: QuestionDetail[];
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const borderColor = useColors().divider;
  const isStacked = useIsCompactHeight();
  const [isExpanded, setIsExpanded] = useState(false);
  const topics = (useTopics().data ?? [])
    .map((topic) => ({
      ...topic,
      errorCount: missedQuestions.filter(({ topicId }) => topicId === topic.id).length,
    }))
    .filter(({ errorCount }) => errorCount > 0)
    .sort((a, b) => b.errorCount - a.errorCount);
  const visibleTopics = isExpanded ? topics : topics.slice(0, COLLAPSED_TOPIC_COUNT);

  return (
    <Card style={styles.card}>
      <Heading variant="label">{t('result.errorTopics')}</Heading>
      <View>
        <MaxFontScaleContext value={maxFontScale.pinned}>
          {visibleTopics.map(({ id, title, thumbnailAssetName, errorCount }) => {
            const errors = t('common.errorCount', { count: errorCount });
            return (
              <Touchable
                key={id}
                label={`${title}, ${errors}`}
                onPress={() => navigation.navigate('TopicDetail', { topicId: id })}
                style={[styles.row, { borderColor }]}
              >
                <FigureThumbnail assetName={thumbnailAssetName} size={36} />
                <View style={[styles.texts, !isStacked && styles.inlineTexts]}>
                  <ThemedText variant="statement" style={!isStacked && styles.texts}>
                    {title}
                  </ThemedText>
                  <ThemedText variant="caption" color="tertiaryText">
                    {errors}
                  </ThemedText>
                </View>
                <Icon name="chevron-forward" color="tertiaryText" size={16} />
              </Touchable>
            );
          })}
          {visibleTopics.length < topics.length && (
            <LinkButton
              label={t('result.allTopics', { total: topics.length })}
              onPress={() => setIsExpanded(true)}
            />
          )}
          <StudyStartControls
            request={{
              mode: 'review',
              subjectId: examId,
              filter: { questionIds: missedQuestions.map(({ id }) => id) },
            }}
            label={t('result.reviewErrors', { count: missedQuestions.length })}
            variant="tonal"
          />
        </MaxFontScaleContext>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 6, borderTopWidth: 1 },
  texts: { flex: 1 },
  inlineTexts: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
