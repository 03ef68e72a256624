import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../components/Card';
import { Heading } from '../components/Heading';
import { ScrollColumn } from '../components/layout/Column';
import { BottomInset } from '../components/layout/Footer';
import { QueryFallback } from '../components/QueryFallback';
import { AnswerRecord } from '../components/question/AnswerRecord';
import { getAnswerKey } from '../components/question/getAnswerKey';
import { RuleText } from '../components/question/RuleText';
import { ThemedText } from '../components/ThemedText';
import { spacing } from '../constants/theme';
import { useQuestions } from '../hooks/contentQueries';
import { useQuestionStat } from '../hooks/progressQueries';
import type { RootScreenProps } from '../navigation/routes';
import { BookmarkButton } from './parts/BookmarkButton';
import { PendingFrame, StackFrame } from './parts/StackFrame';
import { StudyQuestionCard } from './parts/StudyQuestionCard';
import { useTranslator } from '../context/TranslationContext';

export function QuestionScreen({ route }: RootScreenProps<'Question'>): ReactNode {
  const t = useTranslator();
  const { questionId } = route.params;
  const questionsQuery = useQuestions([questionId]);
  const statQuery = useQuestionStat(questionId);
  const question = questionsQuery.data?.[0];
  const title = t('question.title', { code: questionId });
  if (!question) return <PendingFrame title={title} query={questionsQuery} />;

  return (
    <StackFrame title={title} trailing={<BookmarkButton questionId={questionId} color="onFill" />}>
      <ScrollColumn>
        <StudyQuestionCard question={question} />
        <Card fill="accentContainer" style={styles.textCard}>
          <Heading color="accent">
            {t('quiz.correctAnswer', { answer: t(getAnswerKey(question.answer)) })}
          </Heading>
          {question.correction && <ThemedText>{question.correction}</ThemedText>}
        </Card>
        <Card style={styles.textCard}>
          <ThemedText variant="overline" color="tertiaryText">
            {t('question.rule')}
          </ThemedText>
          <Heading>{question.rule.title}</Heading>
          <RuleText rule={question.rule} />
        </Card>
        <Heading>{t('question.record')}</Heading>
        {statQuery.isSuccess ? <AnswerRecord stat={statQuery.data} /> : <QueryFallback query={statQuery} />}
      </ScrollColumn>
      <BottomInset />
    </StackFrame>
  );
}

const styles = StyleSheet.create({
  textCard: { gap: spacing.sm },
});
