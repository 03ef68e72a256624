import { useKeepAwake } from 'expo-keep-awake';
import { Activity, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { ExamControls } from '../components/exam/ExamControls';
import { ExamEndDialog } from '../components/exam/ExamEndDialog';
import { PositionGrid, PositionStrip } from '../components/exam/PositionGrid';
import { TimerBadge } from '../components/exam/TimerBadge';
import { Heading } from '../components/Heading';
import { ScrollColumn } from '../components/layout/Column';
import { Footer } from '../components/layout/Footer';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { useIsCompactHeight } from '../components/layout/windowSize';
import { QueryFallback } from '../components/QueryFallback';
import { AnswerButtons } from '../components/question/AnswerButtons';
import { ThemedText } from '../components/ThemedText';
import { usePressGuard } from '../components/usePressGuard';
import { maxFontScale, spacing } from '../constants/theme';
import { useTranslator } from '../context/TranslationContext';
import { isExtendedExam } from '../domain/examTime';
import { isBlank, type Session, type SessionWithItems } from '../domain/session';
import { useExamDraft } from '../hooks/examDraftQueries';
import { useSession, useSessionQuestion } from '../hooks/sessionQueries';
import { useExamAnswers } from '../hooks/useExamAnswers';
import { useExamEnding } from '../hooks/useExamEnding';
import { useRemainingTime } from '../hooks/useRemainingTime';
import type { RootScreenProps } from '../navigation/routes';
import { BackButton } from './parts/BackButton';
import { ExamQuestionCard } from './parts/ExamQuestionCard';
import { NextFigurePreloader } from './parts/NextFigurePreloader';
import { PendingFrame } from './parts/StackFrame';

/** A component of its own, so that a tick re-renders nothing else. */
function Countdown({ exam, onExpire }: { exam: Session; onExpire: () => void }): ReactNode {
  return <TimerBadge remainingMs={useRemainingTime(exam, onExpire)} />;
}

function RunningExam({ exam }: { exam: SessionWithItems }): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const t = useTranslator();
  const PositionPicker = useIsCompactHeight() ? PositionStrip : PositionGrid;
  const { position, givenAnswer, showQuestion, answerQuestion } = useExamAnswers(exam);
  const { pendingAction, setPendingAction, endExam } = useExamEnding(exam);
  const questionQuery = useSessionQuestion(exam, position);
  const guardPress = usePressGuard(position);
  const scrollView = useRef<ScrollView>(null);
  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
    // Shows that a long statement continues below the fold.
    scrollView.current?.flashScrollIndicators();
  }, [position]);

  const question = questionQuery.data;
  const blankCount = exam.items.filter(isBlank).length;

  return (
    <ScreenFrame
      title={t('exam.title')}
      leading={<BackButton label={t('exam.leave')} icon="close" />}
      trailing={<Countdown key={exam.id} exam={exam} onExpire={() => endExam('submit')} />}
    >
      <ScrollColumn ref={scrollView} persistentScrollbar>
        <View style={styles.status}>
          <Heading maxFontSizeMultiplier={maxFontScale.pinned}>
            {t('exam.position', { value: position + 1, total: exam.size })}
          </Heading>
          <ThemedText variant="caption" color="tertiaryText" maxFontSizeMultiplier={maxFontScale.pinned}>
            {t('exam.answeredCount', { count: exam.size - blankCount })}
          </ThemedText>
        </View>
        <PositionPicker items={exam.items} currentPosition={position} onSelect={showQuestion} />
        {question ? (
          <ExamQuestionCard key={question.id} question={question} isExtended={isExtendedExam(exam)} />
        ) : (
          <QueryFallback query={questionQuery} />
        )}
      </ScrollColumn>
      <Footer>
        <AnswerButtons
          givenAnswer={givenAnswer}
          isLocked={!question}
          getPressHandlers={(answer) => guardPress(() => answerQuestion(answer))}
        />
        <ExamControls
          position={position}
          questionCount={exam.size}
          isComplete={blankCount === 0}
          onSelect={showQuestion}
          onSubmit={() => setPendingAction('submit')}
        />
      </Footer>
      <NextFigurePreloader session={exam} position={position} />
      {pendingAction && (
        <ExamEndDialog
          action={pendingAction}
          blankCount={blankCount}
          onConfirm={() => endExam(pendingAction)}
          onCancel={() => setPendingAction(null)}
        />
      )}
    </ScreenFrame>
  );
}

export function ExamScreen({ route }: RootScreenProps<'Exam'>): ReactNode {
  const t = useTranslator();
  const examQuery = useSession(route.params?.sessionId);
  const isPreloaded = route.params === undefined;
  const draft = useExamDraft(isPreloaded);
  const exam = isPreloaded ? draft : examQuery.data;
  // A hidden Activity renders at idle priority and runs no effects: no countdown, speech or keep-awake.
  return (
    <Activity mode={isPreloaded ? 'hidden' : 'visible'}>
      {exam ? <RunningExam exam={exam} /> : <PendingFrame title={t('exam.title')} query={examQuery} />}
    </Activity>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
