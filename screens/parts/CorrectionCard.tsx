import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QuestionActions } from './QuestionActions';
import { Badge, OutcomeBadge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { LinkButton } from '../../components/LinkButton';
import { Note } from '../../components/Note';
import { getAnswerKey } from '../../components/question/getAnswerKey';
import { QuestionSummary } from '../../components/question/QuestionSummary';
import { ThemedText } from '../../components/ThemedText';
import { spacing } from '../../constants/theme';
import { useTranslator } from '../../context/TranslationContext';
import { getAnswerReason, type QuestionDetail } from '../../domain/content';
import { isGradeOutdated, isMissed, type SessionItem } from '../../domain/session';

function GivenAnswerBadge({ item }: { item: SessionItem }): ReactNode {
  const t = useTranslator();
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
export const CorrectionCard = memo(function CorrectionCard({
  item,
  question,
}: CorrectionCardProps): ReactNode {
  const t = useTranslator();
  const navigation = useNavigation();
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

  const openQuestion = (): void => navigation.navigate('Question', { questionId: question.id });
  return (
    <Card testID={`correction-${question.id}`}>
      <QuestionSummary
        overline={overline}
        text={question.text}
        figure={question.figure}
        onPress={openQuestion}
      />
      <View style={styles.badges}>
        <GivenAnswerBadge item={item} />
        <Badge label={t('result.correctAnswer', { answer: t(getAnswerKey(question.answer)) })} />
      </View>
      {isGradeOutdated(item, question.answer) && <Note text={t('result.answerChanged')} tone="warning" />}
      {isMissed(item) && <ThemedText color="secondaryText">{getAnswerReason(question)}</ThemedText>}
      <QuestionActions question={question}>
        <LinkButton label={t('quiz.readRule')} onPress={openQuestion} />
      </QuestionActions>
    </Card>
  );
});

const styles = StyleSheet.create({
  withdrawn: { alignItems: 'flex-start', gap: spacing.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
