import { useNavigation } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useMutation,
  usePrefetchQuery,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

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

function createProgressKey(name: string, id?: string): QueryKey {
  return [QUERY_SCOPES.progress, name, id];
}

/** Returns the key of a query that refetches, once invalidated, only while its screen has focus. */
function useProgressKey(name: string, id?: string): QueryKey {
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  // Listeners instead of useIsFocused, which would re-render the screen at each navigation.
  useEffect(() => {
    function refetchIfFocused(): void {
      if (!navigation.isFocused()) return;
      void queryClient.refetchQueries(
        { queryKey: createProgressKey(name, id), stale: true },
        { cancelRefetch: false },
      );
    }
    const unsubscribeFromFocus = navigation.addListener('focus', refetchIfFocused);
    const unsubscribeFromCache = queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'invalidate') refetchIfFocused();
    });
    return () => {
      unsubscribeFromFocus();
      unsubscribeFromCache();
    };
  }, [navigation, queryClient, name, id]);

  return createProgressKey(name, id);
}

export function useProgressOverview(): UseQueryResult<ProgressOverview> {
  const context = useServiceContext();
  return useQuery({ queryKey: useProgressKey('overview'), queryFn: () => loadProgressOverview(context) });
}

/** Starts loading the overview during the caller's render, so that SQLite works while the navigator renders. */
export function usePrefetchOverview(): void {
  const context = useServiceContext();
  usePrefetchQuery({ queryKey: createProgressKey('overview'), queryFn: () => loadProgressOverview(context) });
}

/** Reads the overview that an earlier screen loaded. Titles never change, so an answer causes no refetch. */
export function useTopicTitle(topicId: string | null): string | undefined {
  const overview = useQueryClient().getQueryData<ProgressOverview>(createProgressKey('overview'));
  return overview?.topics.find((topic) => topic.id === topicId)?.title;
}

export function usePassEstimate(): UseQueryResult<PassEstimate> {
  const context = useServiceContext();
  return useQuery({ queryKey: useProgressKey('estimate'), queryFn: () => loadPassEstimate(context) });
}

export function useQuestionStat(questionId: string): UseQueryResult<QuestionStat | null> {
  const context = useServiceContext();
  return useQuery({
    queryKey: useProgressKey('stat', questionId),
    queryFn: () => loadQuestionStat(context, questionId),
  });
}

/** Returns the submitted exams loaded so far, newest first. */
export function useExamHistory(isEnabled: boolean): UseInfiniteQueryResult<ExamRecord[]> {
  const context = useServiceContext();
  return useInfiniteQuery({
    queryKey: useProgressKey('history'),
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
