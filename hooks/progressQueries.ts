import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { QUERY_SCOPES } from './queryKeys';
import { useAppStateChange } from './useAppStateChange';
import { useServiceContext } from '../context/LaunchContext';
import type { ExamRecord } from '../domain/exam';
import { MINUTE_MS } from '../domain/examTime';
import type { QuestionStat } from '../domain/questionStat';
import type { PassEstimate } from '../domain/readiness/estimatePassProbability';
import type { StudySessionSummary } from '../domain/session';
import {
  loadCourse,
  loadDailyAnswerCounts,
  loadFinalReview,
  loadRuleStatus,
  type Course,
  type DailyAnswerCount,
  type FinalReview,
  type RuleStatus,
} from '../services/courseService';
import {
  EXAM_HISTORY_PAGE_SIZE,
  loadActiveStudySession,
  loadExamHistoryPage,
  loadPassEstimate,
  loadProgressOverview,
  loadQuestionStat,
  loadReviewQuestionIds,
  resetProgress,
  type ProgressOverview,
} from '../services/progressService';
import type { ServiceContext } from '../services/serviceContext';

/** A query that loads only while its screen has focus, so an answer runs none for a hidden tab. */
function useProgressQuery<Data>(
  key: QueryKey,
  loadData: (context: ServiceContext) => Promise<Data>,
): UseQueryResult<Data> {
  const context = useServiceContext();
  return useQuery({
    queryKey: [QUERY_SCOPES.progress, ...key],
    queryFn: () => loadData(context),
    subscribed: useIsFocused(),
    // Retests become due at midnight, also while the app is open.
    staleTime: MINUTE_MS,
    refetchInterval: MINUTE_MS,
    // A screen without focus keeps its data, and so its scroll position.
    gcTime: Infinity,
  });
}

export function useProgressOverview(): UseQueryResult<ProgressOverview> {
  return useProgressQuery(['overview'], loadProgressOverview);
}

export function usePassEstimate(): UseQueryResult<PassEstimate> {
  return useProgressQuery(['estimate'], loadPassEstimate);
}

export function useActiveStudySession(): UseQueryResult<StudySessionSummary | null> {
  return useProgressQuery(['activeSession'], loadActiveStudySession);
}

export function useCourse(): UseQueryResult<Course> {
  return useProgressQuery(['course'], loadCourse);
}

export function useRuleStatus(groupId: string): UseQueryResult<RuleStatus> {
  return useProgressQuery(['rule', groupId], (context) => loadRuleStatus(context, groupId));
}

export function useFinalReview(): UseQueryResult<FinalReview> {
  return useProgressQuery(['finalReview'], loadFinalReview);
}

export function useDailyAnswerCounts(): UseQueryResult<DailyAnswerCount[]> {
  return useProgressQuery(['dailyAnswers'], loadDailyAnswerCounts);
}

export function useReviewQuestionIds(topicId: string | undefined): UseQueryResult<string[]> {
  return useProgressQuery(['reviewQuestions', topicId], (context) => loadReviewQuestionIds(context, topicId));
}

export function useQuestionStat(questionId: string): UseQueryResult<QuestionStat | null> {
  return useProgressQuery(['stat', questionId], (context) => loadQuestionStat(context, questionId));
}

/** Returns the submitted exams loaded so far, newest first. */
export function useExamHistory(isEnabled: boolean): UseInfiniteQueryResult<ExamRecord[]> {
  const context = useServiceContext();
  return useInfiniteQuery({
    queryKey: [QUERY_SCOPES.examHistory],
    enabled: isEnabled,
    queryFn: ({ pageParam }) => loadExamHistoryPage(context, pageParam),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: (page) => page[EXAM_HISTORY_PAGE_SIZE - 1]?.sequence,
    select: ({ pages }) => pages.flat(),
  });
}

/** The estimate and the retests depend on the date, and timers stop while the app is in the background. */
export function useForegroundRefresh(): void {
  const queryClient = useQueryClient();
  useAppStateChange((appState) => {
    if (appState === 'active') void queryClient.invalidateQueries({ queryKey: [QUERY_SCOPES.progress] });
  });
}

export function useResetProgress(): UseMutationResult<void, Error, void> {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => resetProgress(context),
    onSuccess: () =>
      queryClient.resetQueries({ predicate: ({ queryKey }) => queryKey[0] !== QUERY_SCOPES.content }),
  });
}
