import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowListColumn } from '../components/layout/Column';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { getRowPlacement } from '../components/ListRow';
import { MessagePanel } from '../components/MessagePanel';
import { QueryFallback } from '../components/QueryFallback';
import { SegmentedControl } from '../components/SegmentedControl';
import { AccuracyChart } from '../components/stats/AccuracyChart';
import { DailyAnswerChart } from '../components/stats/DailyAnswerChart';
import { ExamErrorChart } from '../components/stats/ExamErrorChart';
import { ExamHistoryRow } from '../components/stats/ExamHistoryRow';
import { OverallMetrics } from '../components/stats/OverallMetrics';
import { RuleStateCard } from '../components/stats/RuleStateCard';
import { TopicStatRow } from '../components/topic/TopicStatRow';
import type { ExamRecord } from '../domain/exam';
import { rankTopics, sumProgress, type TopicProgress } from '../domain/topicProgress';
import { useExamHistory, useProgressOverview } from '../hooks/progressQueries';
import { useStartExam } from '../hooks/useStartSession';
import type { TabScreenProps } from '../navigation/routes';
import type { ProgressOverview } from '../services/progressService';

function NoExamsPanel(): ReactNode {
  const { t } = useTranslation();
  const startExam = useStartExam();
  return (
    <MessagePanel
      icon="timer-outline"
      title={t('readiness.noExams')}
      message={t('stats.noExams')}
      action={{ label: t('study.modes.exam'), onPress: startExam }}
    />
  );
}

function Statistics({ overview: { topics, examTotals } }: { overview: ProgressOverview }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<TabScreenProps<'Stats'>['navigation']>();
  const [section, setSection] = useState<'topics' | 'history'>('topics');
  const showsHistory = section === 'history';
  const historyQuery = useExamHistory(showsHistory);
  const totals = sumProgress(topics);

  if (totals.answerCount === 0 && examTotals.examCount === 0) {
    return (
      <MessagePanel
        icon="stats-chart-outline"
        title={t('stats.emptyTitle')}
        message={t('stats.emptyMessage')}
        action={{
          label: t('review.emptyAction'),
          onPress: () => navigation.navigate('Topics', { section: 'topics' }),
        }}
      />
    );
  }

  function loadOlderExams(): void {
    void historyQuery.fetchNextPage({ cancelRefetch: false });
  }

  const exams = historyQuery.data ?? [];
  const rows: (TopicProgress | ExamRecord)[] = showsHistory ? exams : rankTopics(topics);
  return (
    <RowListColumn
      data={rows}
      initialNumToRender={4}
      onEndReached={showsHistory ? loadOlderExams : undefined}
      renderItem={({ item, index }) =>
        'passed' in item ? (
          <ExamHistoryRow
            {...getRowPlacement(index, rows.length)}
            exam={item}
            onPress={() => navigation.navigate('ExamResult', { sessionId: item.id })}
          />
        ) : (
          <TopicStatRow
            {...getRowPlacement(index, rows.length)}
            topic={item}
            onPress={() => navigation.navigate('TopicDetail', { topicId: item.id })}
          />
        )
      }
      ListEmptyComponent={historyQuery.data ? <NoExamsPanel /> : <QueryFallback query={historyQuery} />}
      ListHeaderComponent={
        <>
          <OverallMetrics totals={totals} examTotals={examTotals} />
          <AccuracyChart topics={topics} />
          <RuleStateCard />
          <DailyAnswerChart />
          <SegmentedControl
            label={t('stats.view')}
            options={[
              { value: 'topics', label: t('stats.weakestFirst') },
              { value: 'history', label: t('stats.history') },
            ]}
            value={section}
            onChange={setSection}
          />
          {showsHistory && exams.length > 0 && <ExamErrorChart exams={exams} />}
        </>
      }
    />
  );
}

export function StatsScreen(): ReactNode {
  const { t } = useTranslation();
  const overviewQuery = useProgressOverview();
  return (
    <ScreenFrame title={t('tabs.Stats')}>
      {overviewQuery.data ? (
        <Statistics overview={overviewQuery.data} />
      ) : (
        <QueryFallback query={overviewQuery} />
      )}
    </ScreenFrame>
  );
}
