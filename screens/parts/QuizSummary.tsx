import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { CorrectionCard } from './CorrectionCard';
import { StackFrame } from './StackFrame';
import { ButtonPair } from '../../components/ButtonPair';
import { Heading } from '../../components/Heading';
import { ListColumn } from '../../components/layout/Column';
import { Footer } from '../../components/layout/Footer';
import { MessagePanel } from '../../components/MessagePanel';
import { QueryFallback } from '../../components/QueryFallback';
import { ScoreHeader } from '../../components/ScoreHeader';
import { ThemedText } from '../../components/ThemedText';
import { usePressGuard } from '../../components/usePressGuard';
import { maxFontScale } from '../../constants/theme';
import { useTranslator } from '../../context/TranslationContext';
import { isMissed, type SessionItem, type SessionWithItems } from '../../domain/session';
import { getTopicLevel } from '../../domain/topicProgress';
import { useQuestions } from '../../hooks/contentQueries';
import { useStartStudySession } from '../../hooks/useStartSession';

function MissedQuestionList({
  missedItems,
  questionCount,
}: {
  missedItems: SessionItem[];
  questionCount: number;
}): ReactNode {
  const t = useTranslator();
  const questionsQuery = useQuestions(missedItems.map((item) => item.questionId));
  const questions = questionsQuery.data;
  if (!questions) return <QueryFallback query={questionsQuery} />;

  const correctCount = questionCount - missedItems.length;
  const isStrong = getTopicLevel({ answerCount: questionCount, wrongCount: missedItems.length }) === 'strong';
  return (
    <ListColumn
      data={missedItems}
      initialNumToRender={3}
      keyExtractor={(item) => item.questionId}
      renderItem={({ item }) => (
        <CorrectionCard item={item} question={questions.find(({ id }) => id === item.questionId)} />
      )}
      ListHeaderComponent={
        <>
          <ScoreHeader
            correctCount={correctCount}
            questionCount={questionCount}
            color={isStrong ? 'success' : 'warningGraphic'}
          >
            <Heading variant="heading" maxFontSizeMultiplier={maxFontScale.pinned}>
              {t(isStrong ? 'quiz.headline.good' : 'quiz.headline.weak')}
            </Heading>
            <ThemedText color="secondaryText">
              {t('quiz.score', { count: correctCount, total: questionCount })}
            </ThemedText>
          </ScoreHeader>
          <Heading>{t('quiz.missed')}</Heading>
        </>
      }
    />
  );
}

export function QuizSummary({ session }: { session: SessionWithItems }): ReactNode {
  const t = useTranslator();
  const navigation = useNavigation();
  const startSession = useStartStudySession();
  const guardPress = usePressGuard();
  const missedItems = session.items.filter(isMissed);
  const hasMissedItems = missedItems.length > 0;
  const filter = { questionIds: missedItems.map((item) => item.questionId) };
  const doneButton = { label: t('quiz.done'), ...guardPress(() => navigation.goBack()) };
  const retryButton = {
    label: t('quiz.retryMissed'),
    ...guardPress(() => startSession({ mode: 'review', filter })),
  };

  return (
    <StackFrame title={t('quiz.summary')}>
      {hasMissedItems ? (
        <MissedQuestionList missedItems={missedItems} questionCount={session.size} />
      ) : (
        <MessagePanel
          icon="trophy-outline"
          tone="success"
          title={t('quiz.headline.perfect')}
          message={t('quiz.score', { count: session.size, total: session.size })}
        />
      )}
      <Footer>
        {hasMissedItems ? (
          <ButtonPair primary={retryButton} secondary={doneButton} />
        ) : (
          <ButtonPair primary={doneButton} />
        )}
      </Footer>
    </StackFrame>
  );
}
