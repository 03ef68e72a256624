import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { EXAM_DRAFT_ID } from './examDraftQueries';
import { useMutationRunner } from './mutationRunners';
import { useSessionCache } from './sessionQueries';
import { useReturnHome } from './useReturnHome';
import { useServiceContext } from '../context/LaunchContext';
import type { Session } from '../domain/session';
import { abandonExam, submitExam } from '../services/examService';

export type ExamEndAction = 'submit' | 'abandon';

export interface ExamEnding {
  /** The action that awaits the learner's confirmation. */
  pendingAction: ExamEndAction | null;
  setPendingAction: (action: ExamEndAction | null) => void;
  endExam: (action: ExamEndAction) => void;
}

/** Asks for confirmation on back, and leaves the screen once the exam has ended for any reason. */
export function useExamEnding(exam: Session): ExamEnding {
  const context = useServiceContext();
  const cache = useSessionCache();
  const navigation = useNavigation();
  const returnHome = useReturnHome();
  const [pendingAction, setPendingAction] = useState<ExamEndAction | null>(null);
  const runAction = useMutationRunner({
    mutationFn: (action: ExamEndAction) => (action === 'submit' ? submitExam : abandonExam)(context, exam.id),
    onSuccess: cache.storeSession,
  });

  const isActive = exam.state === 'active';
  // This hook registers in an insertion effect, which also runs in a hidden Activity.
  usePreventRemove(isActive && exam.id !== EXAM_DRAFT_ID, () => setPendingAction('abandon'));

  const leaveScreen = useEffectEvent(() => {
    cache.invalidateProgress();
    returnHome();
    if (exam.state === 'submitted') navigation.navigate('ExamResult', { sessionId: exam.id });
  });
  useEffect(() => {
    if (!isActive) leaveScreen();
  }, [isActive]);

  return {
    pendingAction,
    setPendingAction,
    endExam(action) {
      setPendingAction(null);
      runAction(action);
    },
  };
}
