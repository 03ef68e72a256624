import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useSessionCache } from './sessionQueries';
import { useDependencies } from '../context/DependencyContext';
import { useServiceContext } from '../context/LaunchContext';
import type { AnswerInput } from '../domain/session';
import { recordStudyAnswer } from '../services/studyService';

const MUTATION_KEY = ['studyAnswer'];

/** The session in the cache changes, and so feedback appears, only after the answer commits. */
export function useStudyAnswer(): (input: AnswerInput) => void {
  const context = useServiceContext();
  const { playAnswerHaptic } = useDependencies();
  const cache = useSessionCache();
  const queryClient = useQueryClient();
  const { mutate: recordAnswer } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (input: AnswerInput) => recordStudyAnswer(context, input),
    onSuccess: (item, { sessionId }) => {
      cache.storeItem(sessionId, item);
      cache.invalidateProgress();
      playAnswerHaptic(item.isCorrect === true);
    },
    onError: cache.handleMutationError,
  });
  return (input) => {
    if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 0) recordAnswer(input);
  };
}
