import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useMutationRunner } from './mutationRunners';
import { QUERY_SCOPES, type QueryDefinition } from './queryKeys';
import { useServiceContext } from '../context/LaunchContext';
import { loadSavedQuestionIds, setQuestionSaved } from '../services/savedQuestionService';
import type { ServiceContext } from '../services/serviceContext';

const QUERY_KEY = [QUERY_SCOPES.savedQuestions];

export function createSavedQuestionsQuery(context: ServiceContext): QueryDefinition<string[]> {
  return { queryKey: QUERY_KEY, queryFn: () => loadSavedQuestionIds(context), gcTime: Infinity };
}

export function useSavedQuestionIds(): UseQueryResult<string[]> {
  return useQuery(createSavedQuestionsQuery(useServiceContext()));
}

export function useSetQuestionSaved(questionId: string): (isSaved: boolean) => void {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  return useMutationRunner({
    mutationFn: (isSaved: boolean) => setQuestionSaved(context, questionId, isSaved),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  });
}
