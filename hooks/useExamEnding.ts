import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { QUERY_SCOPES } from './queryKeys';
import { useSession, useSessionCache } from './sessionQueries';
import { useReturnHome } from './useReturnHome';
import { useServiceContext } from '../context/LaunchContext';
import { SessionUnavailableError } from '../domain/session';
import { abandonExam, submitExam } from '../services/examService';

export type ExamEndAction = 'submit' | 'abandon';

export interface ExamEnding {
  /** The action that awaits the learner's confirmation. */
  pendingAction: ExamEndAction | null;
  setPendingAction: (action: ExamEndAction | null) => void;
  endExam: (action: ExamEndAction) => void;
}

/** Asks for confirmation on back, also while the exam loads, and leaves the screen once the exam has ended. */
export function useExamEnding(sessionId: string): ExamEnding {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const cache = useSessionCache();
  const navigation = useNavigation();
  const returnHome = useReturnHome();
  const { data: exam, error } = useSession(sessionId);
  const [pendingAction, setPendingAction] = useState<ExamEndAction | null>(null);
  const { mutate: runAction } = useMutation({
    mutationFn: (action: ExamEndAction) =>
      (action === 'submit' ? submitExam : abandonExam)(context, sessionId),
    onSuccess: cache.storeSession,
    onError: cache.handleMutationError,
  });

  const hasEnded = exam ? exam.state !== 'active' : error instanceof SessionUnavailableError;
  usePreventRemove(!hasEnded, () => setPendingAction('abandon'));

  const leaveScreen = useEffectEvent(() => {
    cache.invalidateProgress();
    void queryClient.resetQueries({ queryKey: [QUERY_SCOPES.examHistory] });
    returnHome();
    if (exam?.state === 'submitted') navigation.navigate('ExamResult', { sessionId });
  });
  useEffect(() => {
    if (hasEnded) leaveScreen();
  }, [hasEnded]);

  return {
    pendingAction,
    setPendingAction,
    endExam(action) {
      setPendingAction(null);
      runAction(action);
    },
  };
}
