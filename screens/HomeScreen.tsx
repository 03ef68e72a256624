import { useState, type ReactNode } from 'react';

import { ExamCard } from '../components/home/ExamCard';
import { ReadinessCard } from '../components/home/ReadinessCard';
import { ResumeCard } from '../components/home/ResumeCard';
import { ScrollColumn } from '../components/layout/Column';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { Note } from '../components/Note';
import { QueryFallback } from '../components/QueryFallback';
import { useTranslator } from '../context/TranslationContext';
import { getExamMinutes } from '../domain/examTime';
import { useContentMeta } from '../hooks/contentQueries';
import { usePassEstimate, useProgressOverview } from '../hooks/progressQueries';
import { usePreferences } from '../hooks/usePreferences';
import { useStartExam } from '../hooks/useStartSession';
import type { TabScreenProps } from '../navigation/routes';
import { EstimateSheet } from './parts/EstimateSheet';
import { HomeShortcuts } from './parts/HomeShortcuts';
import { SearchButton } from './parts/SearchButton';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactNode {
  const t = useTranslator();
  const { listVersion } = useContentMeta();
  const { hasExtraTime } = usePreferences();
  const overviewQuery = useProgressOverview();
  const estimate = usePassEstimate().data;
  const startExam = useStartExam();
  const [isEstimateOpen, setIsEstimateOpen] = useState(false);
  const overview = overviewQuery.data;
  const activeSession = overview?.activeStudySession;

  return (
    <ScreenFrame hasLogo title={t('common.appName')} trailing={<SearchButton />}>
      {overview ? (
        <ScrollColumn>
          {listVersion === null && <Note text={t('common.unofficialQuestions')} tone="warning" />}
          <ReadinessCard
            estimate={estimate}
            recentVerdicts={overview.recentVerdicts}
            onPress={() => setIsEstimateOpen(true)}
          />
          <ExamCard minutes={getExamMinutes(hasExtraTime)} onPress={startExam} />
          {activeSession && (
            <ResumeCard
              session={activeSession}
              onPress={() => navigation.navigate('Quiz', { sessionId: activeSession.id })}
            />
          )}
          <HomeShortcuts overview={overview} />
        </ScrollColumn>
      ) : (
        <QueryFallback query={overviewQuery} />
      )}
      {overview && isEstimateOpen && (
        <EstimateSheet topics={overview.topics} onDismiss={() => setIsEstimateOpen(false)} />
      )}
    </ScreenFrame>
  );
}
