import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../components/Card';
import { FigurePanel } from '../components/figure/FigurePanel';
import { Heading } from '../components/Heading';
import { ListColumn } from '../components/layout/Column';
import { BottomInset } from '../components/layout/Footer';
import { Note } from '../components/Note';
import { QueryFallback } from '../components/QueryFallback';
import { ThemedText } from '../components/ThemedText';
import { spacing } from '../constants/theme';
import { useTranslator } from '../context/TranslationContext';
import { useFigure, useQuestions } from '../hooks/contentQueries';
import type { RootScreenProps } from '../navigation/routes';
import type { FigureDetail } from '../services/contentService';
import { QuestionListCard } from './parts/QuestionListCard';
import { PendingFrame, StackFrame } from './parts/StackFrame';
import { StudyStartFooter } from './parts/StudyStartFooter';

function SignDetail({ figure }: { figure: FigureDetail }): ReactNode {
  const t = useTranslator();
  const navigation = useNavigation();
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
              <FigurePanel
                figure={figure}
                onEnlarge={(figureId) => navigation.navigate('FigureViewer', { figureId })}
              />
            </Card>
            <Heading variant="heading">{figure.name}</Heading>
            <ThemedText variant="reading" color="secondaryText">
              {figure.meaning}
            </ThemedText>
            {questionCount > 0 && (
              <Heading style={styles.listHeading}>{t('signs.statements', { count: questionCount })}</Heading>
            )}
          </>
        }
      />
      {questionCount > 0 ? (
        <StudyStartFooter
          request={{ mode: 'figure', filter: { figureId: figure.id } }}
          questionCount={questionCount}
        />
      ) : (
        <BottomInset />
      )}
    </StackFrame>
  );
}

export function SignDetailScreen({ route }: RootScreenProps<'SignDetail'>): ReactNode {
  const t = useTranslator();
  const figureQuery = useFigure(route.params.figureId);
  return figureQuery.data ? (
    <SignDetail figure={figureQuery.data} />
  ) : (
    <PendingFrame title={t('topics.signs')} query={figureQuery} />
  );
}

const styles = StyleSheet.create({
  figureCard: { height: 230 },
  listHeading: { marginTop: spacing.sm },
});
