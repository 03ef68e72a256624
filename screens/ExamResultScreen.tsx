import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonPair } from '../components/ButtonPair';
import { ExamErrorTopics } from '../components/exam/ExamErrorTopics';
import { ExamVerdict } from '../components/exam/ExamVerdict';
import { ListColumn } from '../components/layout/Column';
import { Footer } from '../components/layout/Footer';
import { StackFrame } from '../components/layout/StackFrame';
import { Note } from '../components/Note';
import { QueryFallback } from '../components/QueryFallback';
import { CorrectionCard } from '../components/question/CorrectionCard';
import { SegmentedControl } from '../components/SegmentedControl';
import { isMissed, type SessionWithItems } from '../domain/session';
import { useQuestions } from '../hooks/contentQueries';
import { useSession } from '../hooks/sessionQueries';
import { useReturnHome } from '../hooks/useReturnHome';
import { useStartExam } from '../hooks/useStartSession';
import type { RootScreenProps } from '../navigation/routes';

function ExamCorrection({ exam }: { exam: SessionWithItems }): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<'all' | 'errors'>('all');
  const questionsQuery = useQuestions(exam.items.map((item) => item.questionId));
  const questions = questionsQuery.data;
  if (!questions) return <QueryFallback query={questionsQuery} />;

  const missedItems = exam.items.filter(isMissed);
  const missedQuestions = questions.filter(({ id }) => missedItems.some((item) => item.questionId === id));
  return (
    <ListColumn
      data={filter === 'all' ? exam.items : missedItems}
      initialNumToRender={2}
      keyExtractor={(item) => item.questionId}
      renderItem={({ item }) => (
        <CorrectionCard item={item} question={questions.find(({ id }) => id === item.questionId)} />
      )}
      ListEmptyComponent={<Note text={t('result.emptyFilter')} tone="success" />}
      ListHeaderComponent={
        <>
          <ExamVerdict exam={exam} />
          {missedQuestions.length > 0 && (
            <ExamErrorTopics examId={exam.id} missedQuestions={missedQuestions} />
          )}
          <SegmentedControl
            label={t('result.filter')}
            options={[
              { value: 'all', label: t('result.filterAll', { total: exam.size }) },
              { value: 'errors', label: t('result.filterErrors', { total: missedItems.length }) },
            ]}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
    />
  );
}

export function ExamResultScreen({ route }: RootScreenProps<'ExamResult'>): ReactNode {
  const { t } = useTranslation();
  const examQuery = useSession(route.params.sessionId);
  const startExam = useStartExam();
  const returnHome = useReturnHome();
  return (
    <StackFrame title={t('result.title')}>
      {examQuery.data ? <ExamCorrection exam={examQuery.data} /> : <QueryFallback query={examQuery} />}
      <Footer>
        <ButtonPair
          primary={{ label: t('result.newExam'), onPress: startExam }}
          secondary={{ label: t('tabs.Home'), onPress: returnHome }}
        />
      </Footer>
    </StackFrame>
  );
}
