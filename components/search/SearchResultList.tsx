import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FigureGroup, GlossaryGroup, TheoryGroup } from './SearchGroups';
import { spacing } from '../../constants/theme';
import { DEFAULT_SESSION_SIZE } from '../../domain/studySelection';
import { useQuestionPages } from '../../hooks/contentQueries';
import type { SearchResults } from '../../services/search/searchContent';
import { Heading } from '../Heading';
import { ListColumn } from '../layout/Column';
import { Note } from '../Note';
import { QueryFallback } from '../QueryFallback';
import { QuestionListCard } from '../question/QuestionListCard';
import { StudyStartControls } from '../quiz/StudyStartControls';

const MIN_QUIZ_SIZE = 2;
/** When the questions come first, the other groups follow this many of them. */
const LEADING_QUESTION_COUNT = 3;

/** Every group but the questions, the best one first. */
function ReferenceGroups({ results }: { results: SearchResults }): ReactNode {
  const { bestGroup } = results;
  return (
    <>
      {bestGroup === 'figures' && <FigureGroup results={results} />}
      {bestGroup === 'glossary' && <GlossaryGroup results={results} />}
      <TheoryGroup results={results} />
      {bestGroup !== 'figures' && <FigureGroup results={results} />}
      {bestGroup !== 'glossary' && <GlossaryGroup results={results} />}
    </>
  );
}

function QuestionGroupHeader({ results: { query, questionIds } }: { results: SearchResults }): ReactNode {
  const { t } = useTranslation();
  if (questionIds.length === 0) return null;
  return (
    <>
      <Heading>{t('search.questions', { total: questionIds.length })}</Heading>
      {questionIds.length >= MIN_QUIZ_SIZE && (
        <StudyStartControls
          request={{
            mode: 'search',
            subjectId: query,
            filter: { questionIds },
            size: DEFAULT_SESSION_SIZE,
            order: 'unseen',
          }}
          label={t('search.startQuiz')}
          variant="tonal"
        />
      )}
    </>
  );
}

export function SearchResultList({ results }: { results: SearchResults }): ReactNode {
  const { t } = useTranslation();
  const questionsQuery = useQuestionPages(results.questionIds);
  const startsWithQuestions = results.bestGroup === 'questions';
  const lastLeadingIndex = Math.min(results.questionIds.length, LEADING_QUESTION_COUNT) - 1;
  const hasReferences =
    results.theoryEntries.length + results.figures.length + results.glossaryEntries.length > 0;
  return (
    <ListColumn
      data={questionsQuery.data}
      initialNumToRender={3}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReached={() => void questionsQuery.fetchNextPage({ cancelRefetch: false })}
      renderItem={({ item, index }) => (
        <View style={styles.row}>
          <QuestionListCard question={item} highlightedTerms={results.terms} />
          {startsWithQuestions && hasReferences && index === lastLeadingIndex && (
            <>
              <ReferenceGroups results={results} />
              {index + 1 < results.questionIds.length && <Heading>{t('search.otherQuestions')}</Heading>}
            </>
          )}
        </View>
      )}
      ListHeaderComponent={
        <>
          {results.isCorrected && <Note text={t('search.corrected', { query: results.query })} />}
          {!startsWithQuestions && <ReferenceGroups results={results} />}
          <QuestionGroupHeader results={results} />
        </>
      }
      ListFooterComponent={questionsQuery.isSuccess ? null : <QueryFallback query={questionsQuery} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md },
});
