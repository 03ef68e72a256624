import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { startTransition, useCallback, useState, type ReactNode } from 'react';

import { AccuracyChart } from '../components/chart/AccuracyChart';
import { ExamErrorChart } from '../components/chart/ExamErrorChart';
import { ExamHistoryRow } from '../components/exam/ExamHistoryRow';
import { LIST_WINDOW_SIZE, RowListColumn } from '../components/layout/Column';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { getRowPlacement } from '../components/ListRow';
import { MessagePanel } from '../components/MessagePanel';
import { QueryFallback } from '../components/QueryFallback';
import { SegmentedControl } from '../components/SegmentedControl';
import { OverallMetrics } from '../components/topic/OverallMetrics';
import { TopicStatRow } from '../components/topic/TopicStatRow';
import { useTranslator } from '../context/TranslationContext';
import type { ExamRecord } from '../domain/exam';
import { rankTopics, sumProgress, type TopicProgress } from '../domain/topicProgress';
import { useExamHistory, useProgressOverview } from '../hooks/progressQueries';
import { useStartExam } from '../hooks/useStartSession';
import type { TabScreenProps } from '../navigation/routes';
import type { ProgressOverview } from '../services/progressService';

function NoExamsPanel(): ReactNode {
  const t = useTranslator();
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

/** Until the tab first opens, its list renders only the rows of the first screen. */
function useListWindowSize(): number {
  const [windowSize, setWindowSize] = useState(1);
  useFocusEffect(useCallback(() => startTransition(() => setWindowSize(LIST_WINDOW_SIZE)), []));
  return windowSize;
}

function Statistics({ overview: { topics, examTotals } }: { overview: ProgressOverview }): ReactNode {
  const t = useTranslator();
  const navigation = useNavigation<TabScreenProps<'Stats'>['navigation']>();
  const [section, setSection] = useState<'topics' | 'history'>('topics');
  const showsHistory = section === 'history';
  const historyQuery = useExamHistory(showsHistory);
  const windowSize = useListWindowSize();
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
    // Fetching a page marks the query fresh, which would cancel a pending invalidation of a hidden list.
    if (navigation.isFocused()) void historyQuery.fetchNextPage({ cancelRefetch: false });
  }

  const exams = historyQuery.data ?? [];
  const rows: (TopicProgress | ExamRecord)[] = showsHistory ? exams : rankTopics(topics);
  return (
    <RowListColumn
      data={rows}
      initialNumToRender={4}
      windowSize={windowSize}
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
          {showsHistory && exams.length > 0 ? (
            <ExamErrorChart exams={exams} />
          ) : (
            <AccuracyChart topics={topics} />
          )}
          <SegmentedControl
            label={t('stats.view')}
            options={[
              { value: 'topics', label: t('stats.weakestFirst') },
              { value: 'history', label: t('stats.history') },
            ]}
            value={section}
            onChange={setSection}
          />
        </>
      }
    />
  );
}

export function StatsScreen(): ReactNode {
  const t = useTranslator();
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
