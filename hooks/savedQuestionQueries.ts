import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { QUERY_SCOPES } from './queryKeys';
import { useServiceContext } from '../context/LaunchContext';
import { loadSavedQuestionIds, setQuestionSaved } from '../services/savedQuestionService';

const QUERY_KEY = [QUERY_SCOPES.savedQuestions];

export function useSavedQuestionIds(): UseQueryResult<string[]> {
  const context = useServiceContext();
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => loadSavedQuestionIds(context) });
}

export function useSetQuestionSaved(questionId: string): (isSaved: boolean) => void {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (isSaved: boolean) => setQuestionSaved(context, questionId, isSaved),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  }).mutate;
}
