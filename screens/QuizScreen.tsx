import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../components/Button';
import { ProgressBar } from '../components/chart/ProgressBar';
import { PinnedColumn } from '../components/layout/Column';
import { Footer } from '../components/layout/Footer';
import { QueryFallback } from '../components/QueryFallback';
import { AnswerButtons } from '../components/question/AnswerButtons';
import { ThemedText } from '../components/ThemedText';
import { usePressGuard } from '../components/usePressGuard';
import { maxFontScale, spacing } from '../constants/theme';
import { useTranslator } from '../context/TranslationContext';
import { isBlank, type SessionItem, type SessionWithItems } from '../domain/session';
import { useTopicTitle } from '../hooks/progressQueries';
import { useSession, useSessionQuestion } from '../hooks/sessionQueries';
import { useStudyAnswer } from '../hooks/useStudyAnswer';
import type { RootScreenProps } from '../navigation/routes';
import { NextFigurePreloader } from './parts/NextFigurePreloader';
import { QuizQuestion } from './parts/QuizQuestion';
import { QuizSummary } from './parts/QuizSummary';
import { PendingFrame, StackFrame } from './parts/StackFrame';

interface QuizStepProps {
  session: SessionWithItems;
  item: SessionItem;
  onNext: () => void;
}

function QuizStep({ session, item, onNext }: QuizStepProps): ReactNode {
  const t = useTranslator();
  const { position } = item;
  const isAnswered = !isBlank(item);
  const topicTitle = useTopicTitle(session.topicId);
  const questionQuery = useSessionQuestion(session, position);
  const recordAnswer = useStudyAnswer();
  const guardPress = usePressGuard(`${position} ${isAnswered}`);
  const question = questionQuery.data;
  const counts = { value: position + 1, total: session.size };

  return (
    <StackFrame
      title={topicTitle ?? t(`study.modes.${session.mode}`)}
      trailing={
        <ThemedText
          variant="control"
          color="onFill"
          maxFontSizeMultiplier={maxFontScale.fixed}
          style={styles.counter}
        >
          {t('common.fraction', counts)}
        </ThemedText>
      }
    >
      <PinnedColumn>
        <ProgressBar fraction={(isAnswered ? position + 1 : position) / session.size} />
      </PinnedColumn>
      {question ? (
        <QuizQuestion key={question.id} question={question} isCorrect={item.isCorrect} />
      ) : (
        <QueryFallback query={questionQuery} />
      )}
      <Footer>
        <AnswerButtons
          givenAnswer={item.givenAnswer}
          isLocked={isAnswered || !question}
          correctAnswer={isAnswered ? question?.answer : undefined}
          getPressHandlers={(givenAnswer) =>
            guardPress(() => recordAnswer({ sessionId: session.id, position, givenAnswer }))
          }
        />
        <Button
          label={t(position + 1 === session.size ? 'quiz.summary' : 'quiz.next')}
          trailingIcon="arrow-forward"
          disabled={!isAnswered}
          {...guardPress(onNext)}
        />
      </Footer>
      <NextFigurePreloader session={session} position={position} />
    </StackFrame>
  );
}

function Quiz({ session }: { session: SessionWithItems }): ReactNode {
  const [position, setPosition] = useState(() => session.items.find(isBlank)?.position ?? session.size);
  const item = session.items[position];
  return item ? (
    <QuizStep session={session} item={item} onNext={() => setPosition(position + 1)} />
  ) : (
    <QuizSummary session={session} />
  );
}

export function QuizScreen({ route }: RootScreenProps<'Quiz'>): ReactNode {
  const t = useTranslator();
  const sessionQuery = useSession(route.params.sessionId);
  return sessionQuery.data ? (
    <Quiz session={sessionQuery.data} />
  ) : (
    <PendingFrame title={t('quiz.title')} query={sessionQuery} />
  );
}

const styles = StyleSheet.create({
  counter: { marginRight: spacing.sm },
});
