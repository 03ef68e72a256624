import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressBar } from '../components/chart/ProgressBar';
import { NextFigurePreloader } from '../components/figure/NextFigurePreloader';
import { PinnedColumn } from '../components/layout/Column';
import { HeaderCounter } from '../components/layout/HeaderCounter';
import { PendingFrame, StackFrame } from '../components/layout/StackFrame';
import { MessagePanel } from '../components/MessagePanel';
import { QueryFallback } from '../components/QueryFallback';
import { QuizControls } from '../components/quiz/QuizControls';
import { QuizQuestion } from '../components/quiz/QuizQuestion';
import { QuizSummary } from '../components/quiz/QuizSummary';
import { PressGuard } from '../context/PressGuardContext';
import { isBlank, SessionUnavailableError, type SessionItem, type SessionWithItems } from '../domain/session';
import { useSavedQuestionIds } from '../hooks/savedQuestionQueries';
import { useSession, useSessionQuestion } from '../hooks/sessionQueries';
import { useQuizPosition } from '../hooks/useQuizPosition';
import { useSessionTitle } from '../hooks/useSessionTitle';
import { useStudyAnswer } from '../hooks/useStudyAnswer';
import type { RootScreenProps } from '../navigation/routes';

interface RunningQuizProps {
  session: SessionWithItems;
  item: SessionItem;
  onSelect: (position: number) => void;
}

function RunningQuiz({ session, item, onSelect }: RunningQuizProps): ReactNode {
  const { position } = item;
  const title = useSessionTitle(session);
  const questionQuery = useSessionQuestion(session, position);
  const recordAnswer = useStudyAnswer();
  const question = questionQuery.data;

  return (
    <StackFrame title={title} trailing={<HeaderCounter value={position + 1} total={session.size} />}>
      <PinnedColumn>
        <ProgressBar fraction={1 - session.items.filter(isBlank).length / session.size} />
      </PinnedColumn>
      {question ? (
        <QuizQuestion key={question.id} question={question} isCorrect={item.isCorrect} />
      ) : (
        <QueryFallback query={questionQuery} />
      )}
      <QuizControls
        item={item}
        correctAnswer={question?.answer}
        isLast={position + 1 === session.size}
        onAnswer={(givenAnswer) => recordAnswer({ sessionId: session.id, position, givenAnswer })}
        onSelect={onSelect}
      />
      <NextFigurePreloader session={session} position={position} />
    </StackFrame>
  );
}

function Quiz({ session }: { session: SessionWithItems }): ReactNode {
  const [position, setPosition] = useQuizPosition(session);
  // Loaded with the quiz, so that the bookmark of the first feedback does not change after it appears.
  useSavedQuestionIds();
  const item = session.items[position];
  if (item) return <RunningQuiz session={session} item={item} onSelect={setPosition} />;
  // A double tap on the back button must not also close the summary.
  return (
    <PressGuard>
      <QuizSummary session={session} />
    </PressGuard>
  );
}

export function QuizScreen({ navigation, route }: RootScreenProps<'Quiz'>): ReactNode {
  const { t } = useTranslation();
  const sessionQuery = useSession(route.params.sessionId);
  const session = sessionQuery.data;

  if (session?.state === 'abandoned' || sessionQuery.error instanceof SessionUnavailableError) {
    return (
      <StackFrame title={t('quiz.title')}>
        <MessagePanel
          icon="flag-outline"
          tone="neutral"
          title={t('quiz.unavailableTitle')}
          message={t('quiz.unavailableMessage')}
          action={{ label: t('common.close'), onPress: () => navigation.goBack() }}
        />
      </StackFrame>
    );
  }
  return session ? <Quiz session={session} /> : <PendingFrame title={t('quiz.title')} query={sessionQuery} />;
}
