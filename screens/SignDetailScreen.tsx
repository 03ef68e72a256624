import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../components/Card';
import { FigurePanel } from '../components/figure/FigurePanel';
import { Heading } from '../components/Heading';
import { WatchOrderButton } from '../components/intersection/WatchOrderButton';
import { ListColumn } from '../components/layout/Column';
import { BottomInset, Footer } from '../components/layout/Footer';
import { PendingFrame, StackFrame } from '../components/layout/StackFrame';
import { Note } from '../components/Note';
import { QueryFallback } from '../components/QueryFallback';
import { QuestionListCard } from '../components/question/QuestionListCard';
import { StudyStartControls } from '../components/quiz/StudyStartControls';
import { ThemedText } from '../components/ThemedText';
import { spacing } from '../constants/theme';
import { useFigure, useQuestions } from '../hooks/contentQueries';
import type { RootScreenProps } from '../navigation/routes';
import type { FigureDetail } from '../services/contentService';

function SignDetail({ figure }: { figure: FigureDetail }): ReactNode {
  const { t } = useTranslation();
  const questionsQuery = useQuestions(figure.questionIds);
  const questionCount = figure.questionIds.length;
  // The figure is at the top of the page, so the statements do not repeat it.
  const statements = questionsQuery.data?.map((question) => ({ ...question, figure: null }));

  return (
    <StackFrame title={t(`signs.families.${figure.family}`)}>
      <ListColumn
        data={statements}
        initialNumToRender={2}
        renderItem={({ item }) => <QuestionListCard question={item} />}
        ListEmptyComponent={
          statements ? <Note text={t('signs.noStatements')} /> : <QueryFallback query={questionsQuery} />
        }
        ListHeaderComponent={
          <>
            <Card style={styles.figureCard}>
              <FigurePanel figure={figure} />
            </Card>
            <Heading variant="heading">{figure.name}</Heading>
            <ThemedText variant="reading" color="secondaryText">
              {figure.meaning}
            </ThemedText>
            {figure.hasScene && <WatchOrderButton figureId={figure.id} />}
            {questionCount > 0 && (
              <Heading style={styles.listHeading}>{t('signs.statements', { count: questionCount })}</Heading>
            )}
          </>
        }
      />
      {questionCount > 0 ? (
        <Footer>
          <StudyStartControls
            request={{ mode: 'figure', filter: { figureId: figure.id } }}
            label={t('study.start', { count: questionCount })}
          />
        </Footer>
      ) : (
        <BottomInset />
      )}
    </StackFrame>
  );
}

export function SignDetailScreen({ route }: RootScreenProps<'SignDetail'>): ReactNode {
  const { t } = useTranslation();
  const figureQuery = useFigure(route.params.figureId);
  return figureQuery.data ? (
    <SignDetail figure={figureQuery.data} />
  ) : (
    <PendingFrame title={t('topics.sections.signs')} query={figureQuery} />
  );
}

const styles = StyleSheet.create({
  figureCard: { height: 230 },
  listHeading: { marginTop: spacing.sm },
});
