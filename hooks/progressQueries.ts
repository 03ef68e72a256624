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
import { useServiceContext } from '../context/LaunchContext';
import type { ExamRecord } from '../domain/exam';
import type { QuestionStat } from '../domain/questionStat';
import type { PassEstimate } from '../domain/readiness/estimatePassProbability';
import {
  EXAM_HISTORY_PAGE_SIZE,
  loadExamHistoryPage,
  loadPassEstimate,
  loadProgressOverview,
  loadQuestionStat,
  resetProgress,
  type ProgressOverview,
} from '../services/progressService';

/** A hidden screen is unsubscribed: it refetches an invalidated query only when it gains focus again. */
function useProgressOptions(...keyParts: string[]): {
  queryKey: QueryKey;
  subscribed: boolean;
  gcTime: number;
} {
  return { queryKey: [QUERY_SCOPES.progress, ...keyParts], subscribed: useIsFocused(), gcTime: Infinity };
}

export function useProgressOverview(): UseQueryResult<ProgressOverview> {
  const context = useServiceContext();
  return useQuery({ ...useProgressOptions('overview'), queryFn: () => loadProgressOverview(context) });
}

/** Reads the overview that an earlier screen loaded. Titles never change, so an answer causes no refetch. */
export function useTopicTitle(topicId: string | null): string | undefined {
  const overview = useQueryClient().getQueryData<ProgressOverview>([QUERY_SCOPES.progress, 'overview']);
  return overview?.topics.find((topic) => topic.id === topicId)?.title;
}

export function usePassEstimate(): UseQueryResult<PassEstimate> {
  const context = useServiceContext();
  return useQuery({ ...useProgressOptions('estimate'), queryFn: () => loadPassEstimate(context) });
}

export function useQuestionStat(questionId: string): UseQueryResult<QuestionStat | null> {
  const context = useServiceContext();
  return useQuery({
    ...useProgressOptions('stat', questionId),
    queryFn: () => loadQuestionStat(context, questionId),
  });
}

/** Returns the submitted exams loaded so far, newest first. */
export function useExamHistory(isEnabled: boolean): UseInfiniteQueryResult<ExamRecord[]> {
  const context = useServiceContext();
  return useInfiniteQuery({
    ...useProgressOptions('history'),
    enabled: isEnabled,
    queryFn: ({ pageParam }) => loadExamHistoryPage(context, pageParam),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: (page) => page[EXAM_HISTORY_PAGE_SIZE - 1]?.sequence,
    select: ({ pages }) => pages.flat(),
  });
}

export function useResetProgress(): UseMutationResult<void, Error, void> {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => resetProgress(context),
    onSuccess: async () => {
      queryClient.removeQueries({ queryKey: [QUERY_SCOPES.session] });
      await queryClient.resetQueries({ queryKey: [QUERY_SCOPES.progress] });
      await queryClient.resetQueries({ queryKey: [QUERY_SCOPES.savedQuestions] });
    },
  });
}
