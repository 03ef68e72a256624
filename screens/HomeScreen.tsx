import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EstimateSheet } from '../components/home/EstimateSheet';
import { ExamCard } from '../components/home/ExamCard';
import { HomeShortcuts } from '../components/home/HomeShortcuts';
import { NextStepCard } from '../components/home/NextStepCard';
import { ReadinessCard } from '../components/home/ReadinessCard';
import { ScrollColumn } from '../components/layout/Column';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { Note } from '../components/Note';
import { QueryFallback } from '../components/QueryFallback';
import { SearchButton } from '../components/search/SearchButton';
import { useContentMeta } from '../hooks/contentQueries';
import { useCourse, usePassEstimate, useProgressOverview } from '../hooks/progressQueries';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { listVersion } = useContentMeta();
  const overviewQuery = useProgressOverview();
  const courseQuery = useCourse();
  const estimate = usePassEstimate().data;
  const [isEstimateOpen, setIsEstimateOpen] = useState(false);
  const overview = overviewQuery.data;
  const course = courseQuery.data;

  return (
    <ScreenFrame hasLogo title={t('common.appName')} trailing={<SearchButton />}>
      {overview && course ? (
        <ScrollColumn>
          {listVersion === null && <Note text={t('common.unofficialQuestions')} tone="warning" />}
          <ReadinessCard
            estimate={estimate}
            recentVerdicts={overview.recentVerdicts}
            course={course}
            onPress={() => setIsEstimateOpen(true)}
          />
          <NextStepCard nextStep={course.nextStep} />
          <ExamCard />
          <HomeShortcuts overview={overview} hasMissedRules={course.ruleCounts.retestPending > 0} />
        </ScrollColumn>
      ) : (
        <QueryFallback query={overview ? courseQuery : overviewQuery} />
      )}
      {overview && isEstimateOpen && (
        <EstimateSheet topics={overview.topics} onDismiss={() => setIsEstimateOpen(false)} />
      )}
    </ScreenFrame>
  );
}
