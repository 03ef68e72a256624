import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { maxFontScale } from '../../constants/theme';
import { selectFollowingStep } from '../../domain/course';
import { isMissed, type SessionMode, type SessionWithItems } from '../../domain/session';
import { TARGET_ACCURACY_PERCENT } from '../../domain/topicProgress';
import { useQuestions } from '../../hooks/contentQueries';
import { useCourse } from '../../hooks/progressQueries';
import { useStartStudySession } from '../../hooks/useStartSession';
import { Button, type ButtonProps } from '../Button';
import { ButtonPair } from '../ButtonPair';
import { Heading } from '../Heading';
import { NextStepCard } from '../home/NextStepCard';
import { ListColumn } from '../layout/Column';
import { Footer } from '../layout/Footer';
import { StackFrame } from '../layout/StackFrame';
import { QueryFallback } from '../QueryFallback';
import { CorrectionCard } from '../question/CorrectionCard';
import { ScoreHeader } from '../ScoreHeader';
import { ThemedText } from '../ThemedText';

/** The summary of a session in these modes leads to the next step. */
const COURSE_MODES: SessionMode[] = ['step', 'retest'];

function QuizScore({ questionCount, wrongCount }: { questionCount: number; wrongCount: number }): ReactNode {
  const { t } = useTranslation();
  const correctCount = questionCount - wrongCount;
  const meetsTarget = 100 * correctCount >= TARGET_ACCURACY_PERCENT * questionCount;
  const headline = meetsTarget ? 'good' : 'weak';
  return (
    <ScoreHeader
      correctCount={correctCount}
      questionCount={questionCount}
      color={meetsTarget ? 'success' : 'warningGraphic'}
    >
      <Heading variant="heading" maxFontSizeMultiplier={maxFontScale.pinned}>
        {t(`quiz.headline.${wrongCount === 0 ? 'perfect' : headline}`)}
      </Heading>
      <ThemedText color="secondaryText">
        {t('quiz.score', { count: correctCount, total: questionCount })}
      </ThemedText>
    </ScoreHeader>
  );
}

function FollowingStep({ sectionId }: { sectionId: string | null }): ReactNode {
  const { data: course, isFetching, isFetchedAfterMount } = useCourse();
  // The cached course dates from before this session.
  const isCurrent = isFetchedAfterMount || !isFetching;
  return (
    course &&
    isCurrent && <NextStepCard nextStep={selectFollowingStep(course.nextStep, course.steps, sectionId)} />
  );
}

export function QuizSummary({ session }: { session: SessionWithItems }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startSession = useStartStudySession();
  const missedItems = session.items.filter(isMissed);
  const questionIds = missedItems.map((item) => item.questionId);
  const questionsQuery = useQuestions(questionIds);
  const questions = questionsQuery.data;
  const isPerfect = missedItems.length === 0;
  const showsNextStep = isPerfect || COURSE_MODES.includes(session.mode);
  const doneButton: ButtonProps = {
    label: t('quiz.done'),
    variant: 'neutral',
    // A step closes with its quiz.
    onPress: () =>
      navigation.dispatch(({ routes }) => StackActions.pop(routes.at(-2)?.name === 'Step' ? 2 : 1)),
  };
  const retryButton: ButtonProps = {
    label: t('quiz.retryMissed'),
    variant: showsNextStep ? 'tonal' : 'filled',
    onPress: () => startSession({ mode: 'review', filter: { questionIds } }),
  };

  return (
    <StackFrame title={t('quiz.summary')}>
      {questions ? (
        <ListColumn
          data={missedItems}
          initialNumToRender={3}
          keyExtractor={(item) => item.questionId}
          renderItem={({ item }) => (
            <CorrectionCard item={item} question={questions.find(({ id }) => id === item.questionId)} />
          )}
          ListHeaderComponent={
            <>
              <QuizScore questionCount={session.size} wrongCount={missedItems.length} />
              {showsNextStep && (
                <FollowingStep sectionId={session.mode === 'step' ? session.subjectId : null} />
              )}
              {!isPerfect && <Heading>{t('quiz.missed')}</Heading>}
            </>
          }
        />
      ) : (
        <QueryFallback query={questionsQuery} />
      )}
      <Footer>
        {isPerfect ? <Button {...doneButton} /> : <ButtonPair primary={retryButton} secondary={doneButton} />}
      </Footer>
    </StackFrame>
  );
}
