import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../components/Card';
import { Heading } from '../components/Heading';
import { ScrollColumn } from '../components/layout/Column';
import { BottomInset } from '../components/layout/Footer';
import { PendingFrame, StackFrame } from '../components/layout/StackFrame';
import { QueryFallback } from '../components/QueryFallback';
import { AnswerRecord } from '../components/question/AnswerRecord';
import { ExplanationText } from '../components/question/ExplanationText';
import { getAnswerKey } from '../components/question/getAnswerKey';
import { QuestionActions } from '../components/question/QuestionActions';
import { QuestionLinks } from '../components/question/QuestionLinks';
import { StudyQuestionCard } from '../components/question/StudyQuestionCard';
import { SpeakerButton } from '../components/speech/SpeakerButton';
import { spacing } from '../constants/theme';
import { useQuestions } from '../hooks/contentQueries';
import { useQuestionStat } from '../hooks/progressQueries';
import type { RootScreenProps } from '../navigation/routes';

export function QuestionScreen({ route }: RootScreenProps<'Question'>): ReactNode {
  const { t } = useTranslation();
  const { questionId } = route.params;
  const questionsQuery = useQuestions([questionId]);
  const statQuery = useQuestionStat(questionId);
  const question = questionsQuery.data?.[0];
  const title = t('question.title', { code: questionId });
  if (!question) return <PendingFrame title={title} query={questionsQuery} />;

  return (
    <StackFrame title={title}>
      <ScrollColumn>
        <StudyQuestionCard
          question={question}
          isAnswered
          accessory={<SpeakerButton text={question.text} />}
        />
        <Card fill="accentContainer" style={styles.textCard}>
          <Heading color="accent">
            {t('quiz.correctAnswer', { answer: t(getAnswerKey(question.answer)) })}
          </Heading>
          <ExplanationText question={question} color="text" />
          <QuestionActions
            question={question}
            spokenText={question.explanation}
            speakerLabel={t('speech.readExplanation')}
          >
            <QuestionLinks question={question} />
          </QuestionActions>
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
