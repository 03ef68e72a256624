import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnsweredStatement } from './AnsweredStatement';
import { ExplanationText } from './ExplanationText';
import { getAnswerKey } from './getAnswerKey';
import { QuestionActions } from './QuestionActions';
import { QuestionLinks } from './QuestionLinks';
import { QuestionSummary } from './QuestionSummary';
import { spacing } from '../../constants/theme';
import type { QuestionDetail } from '../../domain/content';
import { isGradeOutdated, isMissed, type SessionItem } from '../../domain/session';
import { Badge, OutcomeBadge } from '../Badge';
import { Card } from '../Card';
import { Note } from '../Note';
import { ThemedText } from '../ThemedText';

function GivenAnswerBadge({ item }: { item: SessionItem }): ReactNode {
  const { t } = useTranslation();
  if (item.givenAnswer === null) return <Badge label={t('result.blank')} tone="error" icon="remove" />;
  return (
    <OutcomeBadge
      label={t('result.givenAnswer', { answer: t(getAnswerKey(item.givenAnswer)) })}
      isPositive={!isMissed(item)}
    />
  );
}

interface CorrectionCardProps {
  item: SessionItem;
  /** Undefined when the question has been withdrawn from the list. */
  question: QuestionDetail | undefined;
}

/** One graded item of an exam result or a quiz summary. */
export function CorrectionCard({ item, question }: CorrectionCardProps): ReactNode {
  const { t } = useTranslation();
  const overline = t('result.position', { value: item.position + 1 });

  if (!question) {
    return (
      <Card style={styles.withdrawn}>
        <ThemedText variant="overline" color="tertiaryText">
          {overline}
        </ThemedText>
        <ThemedText color="secondaryText">{t('result.withdrawn')}</ThemedText>
        <GivenAnswerBadge item={item} />
      </Card>
    );
  }

  const correctAnswer = t('result.correctAnswer', { answer: t(getAnswerKey(question.answer)) });
  const isOutdated = isGradeOutdated(item, question.answer);
  return (
    <Card testID={`correction-${question.id}`}>
      <QuestionSummary question={question} overline={overline}>
        <AnsweredStatement question={question} />
      </QuestionSummary>
      <View style={styles.badges}>
        <GivenAnswerBadge item={item} />
        {item.givenAnswer !== question.answer && <Badge label={correctAnswer} />}
      </View>
      {isOutdated && <Note text={t('result.answerChanged')} tone="warning" />}
      {isMissed(item) && <ExplanationText question={question} color="secondaryText" />}
      <QuestionActions
        question={question}
        spokenText={
          isMissed(item) ? [question.text, correctAnswer, question.explanation].join('. ') : question.text
        }
      >
        <QuestionLinks question={question} />
      </QuestionActions>
    </Card>
  );
}

const styles = StyleSheet.create({
  withdrawn: { alignItems: 'flex-start', gap: spacing.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
