import { useState, type ReactNode } from 'react';

import { ButtonPair } from '../components/ButtonPair';
import { ExamVerdict } from '../components/exam/ExamVerdict';
import { ListColumn } from '../components/layout/Column';
import { Footer } from '../components/layout/Footer';
import { Note } from '../components/Note';
import { QueryFallback } from '../components/QueryFallback';
import { SegmentedControl } from '../components/SegmentedControl';
import { usePressGuard } from '../components/usePressGuard';
import { useTranslator } from '../context/TranslationContext';
import { isMissed, type SessionWithItems } from '../domain/session';
import { useQuestions } from '../hooks/contentQueries';
import { useSession } from '../hooks/sessionQueries';
import { useReturnHome } from '../hooks/useReturnHome';
import { useStartExam } from '../hooks/useStartSession';
import type { RootScreenProps } from '../navigation/routes';
import { CorrectionCard } from './parts/CorrectionCard';
import { StackFrame } from './parts/StackFrame';

function ExamCorrection({ exam }: { exam: SessionWithItems }): ReactNode {
  const t = useTranslator();
  const [filter, setFilter] = useState<'all' | 'errors'>('all');
  const questionsQuery = useQuestions(exam.items.map((item) => item.questionId));
  const questions = questionsQuery.data;
  if (!questions) return <QueryFallback query={questionsQuery} />;

  const missedItems = exam.items.filter(isMissed);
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
  const t = useTranslator();
  const examQuery = useSession(route.params.sessionId);
  const startExam = useStartExam();
  const returnHome = useReturnHome();
  // When the time runs out, this screen appears under a finger that was aiming at the exam's controls.
  const guardPress = usePressGuard();
  return (
    <StackFrame title={t('result.title')}>
      {examQuery.data ? <ExamCorrection exam={examQuery.data} /> : <QueryFallback query={examQuery} />}
      <Footer>
        <ButtonPair
          primary={{ label: t('result.newExam'), ...guardPress(startExam) }}
          secondary={{ label: t('tabs.Home'), ...guardPress(returnHome) }}
        />
      </Footer>
    </StackFrame>
  );
}
