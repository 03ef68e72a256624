import { useExclusiveMutationRunner } from './mutationRunners';
import { useSessionCache } from './sessionQueries';
import { useDependencies } from '../context/DependencyContext';
import { useServiceContext } from '../context/LaunchContext';
import type { AnswerInput } from '../domain/session';
import { recordStudyAnswer } from '../services/studyService';

/** The session in the cache changes, and so feedback appears, only after the answer commits. */
export function useStudyAnswer(): (input: AnswerInput) => void {
  const context = useServiceContext();
  const { playAnswerHaptic } = useDependencies();
  const cache = useSessionCache();
  return useExclusiveMutationRunner({
    mutationKey: ['studyAnswer'],
    mutationFn: (input: AnswerInput) => recordStudyAnswer(context, input),
    onSuccess: (item, { sessionId }) => {
      cache.storeItem(sessionId, item);
      cache.invalidateProgress();
      playAnswerHaptic(item.isCorrect === true);
    },
  });
}
