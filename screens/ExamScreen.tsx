import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { ExamControls } from '../components/exam/ExamControls';
import { ExamEndDialog } from '../components/exam/ExamEndDialog';
import { ExamQuestionCard } from '../components/exam/ExamQuestionCard';
import { PositionGrid, PositionStrip } from '../components/exam/PositionGrid';
import { TimerBadge } from '../components/exam/TimerBadge';
import { NextFigurePreloader } from '../components/figure/NextFigurePreloader';
import { BackButton } from '../components/layout/BackButton';
import { ScrollColumn } from '../components/layout/Column';
import { Footer } from '../components/layout/Footer';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { PendingFrame } from '../components/layout/StackFrame';
import { QueryFallback } from '../components/QueryFallback';
import { AnswerButtons } from '../components/question/AnswerButtons';
import { TitleRow } from '../components/TitleRow';
import { PressGuard } from '../context/PressGuardContext';
import { isExtendedExam } from '../domain/examTime';
import { isBlank, type Session, type SessionWithItems } from '../domain/session';
import { useSession, useSessionQuestion } from '../hooks/sessionQueries';
import { useExamAnswers } from '../hooks/useExamAnswers';
import { useExamEnding, type ExamEnding } from '../hooks/useExamEnding';
import { useRemainingTime } from '../hooks/useRemainingTime';
import { useIsCompactHeight } from '../hooks/windowSize';
import type { RootScreenProps } from '../navigation/routes';

/** A component of its own, so that a tick re-renders nothing else. */
function Countdown({ exam, onExpire }: { exam: Session; onExpire: () => void }): ReactNode {
  return <TimerBadge remainingMs={useRemainingTime(exam, onExpire)} />;
}

function RunningExam({ exam, ending }: { exam: SessionWithItems; ending: ExamEnding }): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { t } = useTranslation();
  const PositionPicker = useIsCompactHeight() ? PositionStrip : PositionGrid;
  const { position, givenAnswer, showQuestion, answerQuestion } = useExamAnswers(exam);
  const questionQuery = useSessionQuestion(exam, position);
  const scrollView = useRef<ScrollView>(null);
  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
    // Shows that a long statement extends past the viewport.
    scrollView.current?.flashScrollIndicators();
  }, [position]);

  const question = questionQuery.data;
  const blankCount = exam.items.filter(isBlank).length;

  return (
    <ScreenFrame
      title={t('exam.title')}
      leading={<BackButton label={t('exam.leave')} icon="close" />}
      trailing={<Countdown exam={exam} onExpire={() => ending.endExam('submit')} />}
    >
      <ScrollColumn ref={scrollView} persistentScrollbar>
        <TitleRow
          title={t('exam.position', { value: position + 1, total: exam.size })}
          detail={t('exam.answeredCount', { count: exam.size - blankCount })}
        />
        <PositionPicker items={exam.items} currentPosition={position} onSelect={showQuestion} />
        {question ? (
          <ExamQuestionCard key={question.id} question={question} isExtended={isExtendedExam(exam)} />
        ) : (
          <QueryFallback query={questionQuery} />
        )}
      </ScrollColumn>
      <Footer>
        <PressGuard resetKey={position}>
          <AnswerButtons givenAnswer={givenAnswer} isLocked={!question} onAnswer={answerQuestion} />
        </PressGuard>
        <ExamControls
          position={position}
          questionCount={exam.size}
          isComplete={blankCount === 0}
          onSelect={showQuestion}
          onSubmit={() => ending.setPendingAction('submit')}
        />
      </Footer>
      <NextFigurePreloader session={exam} position={position} />
    </ScreenFrame>
  );
}

export function ExamScreen({ route }: RootScreenProps<'Exam'>): ReactNode {
  const { t } = useTranslation();
  const examQuery = useSession(route.params.sessionId);
  const ending = useExamEnding(route.params.sessionId);
  const { pendingAction } = ending;
  const exam = examQuery.data;
  return (
    <>
      {exam ? (
        <RunningExam exam={exam} ending={ending} />
      ) : (
        <PendingFrame title={t('exam.title')} query={examQuery} />
      )}
      {pendingAction && (
        <ExamEndDialog
          action={pendingAction}
          blankCount={exam?.items.filter(isBlank).length ?? 0}
          onConfirm={() => ending.endExam(pendingAction)}
          onCancel={() => ending.setPendingAction(null)}
        />
      )}
    </>
  );
}
