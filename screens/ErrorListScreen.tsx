import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Heading } from '../components/Heading';
import { ListColumn } from '../components/layout/Column';
import { BottomInset } from '../components/layout/Footer';
import { StackFrame } from '../components/layout/StackFrame';
import { MessagePanel } from '../components/MessagePanel';
import { QueryFallback } from '../components/QueryFallback';
import { QuestionListCard } from '../components/question/QuestionListCard';
import { useQuestionPages } from '../hooks/contentQueries';
import { useReviewQuestionIds } from '../hooks/progressQueries';
import type { RootScreenProps } from '../navigation/routes';

function ErrorList({ questionIds }: { questionIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const questionsQuery = useQuestionPages(questionIds);
  if (questionIds.length === 0) {
    return (
      <MessagePanel
        icon="checkmark-done"
        tone="success"
        title={t('review.emptyTitle')}
        message={t('review.emptyMessage')}
      />
    );
  }
  if (!questionsQuery.data) return <QueryFallback query={questionsQuery} />;
  return (
    <ListColumn
      data={questionsQuery.data}
      initialNumToRender={4}
      onEndReached={() => void questionsQuery.fetchNextPage({ cancelRefetch: false })}
      renderItem={({ item }) => <QuestionListCard question={item} isExplained />}
      ListHeaderComponent={<Heading>{t('review.count', { count: questionIds.length })}</Heading>}
    />
  );
}

export function ErrorListScreen({ route }: RootScreenProps<'ErrorList'>): ReactNode {
  const { t } = useTranslation();
  const idsQuery = useReviewQuestionIds(route.params.topicId);
  return (
    <StackFrame title={t('review.listTitle')}>
      {idsQuery.data ? <ErrorList questionIds={idsQuery.data} /> : <QueryFallback query={idsQuery} />}
      <BottomInset />
    </StackFrame>
  );
}
