import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PinnedColumn } from '../components/layout/Column';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { QueryFallback } from '../components/QueryFallback';
import { ErrorReview } from '../components/review/ErrorReview';
import { SavedQuestions } from '../components/review/SavedQuestions';
import { SegmentedControl } from '../components/SegmentedControl';
import { sumProgress } from '../domain/topicProgress';
import { useProgressOverview } from '../hooks/progressQueries';
import { useSavedQuestionIds } from '../hooks/savedQuestionQueries';
import type { TabScreenProps } from '../navigation/routes';

export function ReviewScreen({ navigation, route }: TabScreenProps<'Review'>): ReactNode {
  const { t } = useTranslation();
  const overviewQuery = useProgressOverview();
  const savedQuery = useSavedQuestionIds();
  const topics = overviewQuery.data?.topics;
  const savedIds = savedQuery.data;
  const section = route.params?.section ?? 'errors';

  return (
    <ScreenFrame title={t('tabs.Review')}>
      {topics && savedIds ? (
        <>
          <PinnedColumn>
            <SegmentedControl
              label={t('review.view')}
              options={[
                { value: 'errors', label: t('review.errors', { total: sumProgress(topics).reviewCount }) },
                { value: 'saved', label: t('review.saved', { total: savedIds.length }) },
              ]}
              value={section}
              onChange={(value) => navigation.setParams({ section: value })}
            />
          </PinnedColumn>
          {section === 'errors' ? (
            <ErrorReview topics={topics} selectedTopicId={route.params?.topicId} />
          ) : (
            <SavedQuestions questionIds={savedIds} />
          )}
        </>
      ) : (
        <QueryFallback query={topics ? savedQuery : overviewQuery} />
      )}
    </ScreenFrame>
  );
}
