import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { QUERY_SCOPES } from './queryKeys';
import { useSessionCache } from './sessionQueries';
import { usePreferences } from './usePreferences';
import { useStackReset } from './useStackReset';
import { useServiceContext } from '../context/LaunchContext';
import { getExamMinutes } from '../domain/examTime';
import type { SessionWithItems } from '../domain/session';
import type { StudyRequest } from '../domain/studyRequest';
import { startExam } from '../services/examService';
import { startStudySession } from '../services/studyService';

const MUTATION_KEY = ['openSession'];

/** The screens that a new session closes: the stack holds one quiz and one exam result at most. */
const CLOSED_SCREEN_NAMES = { Exam: ['ExamResult', 'Quiz', 'Step'], Quiz: ['Quiz'] } as const;

/** The returned function is false while a session opens, and once another screen has the focus. */
function useCanOpenSession(): () => boolean {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return () => navigation.isFocused() && queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 0;
}

function useSessionOpener<Request>(
  getSession: (request: Request) => Promise<SessionWithItems>,
  screenName: 'Exam' | 'Quiz',
): (request: Request) => void {
  const canOpenSession = useCanOpenSession();
  const queryClient = useQueryClient();
  const cache = useSessionCache();
  const resetStack = useStackReset();
  const { mutate: openSession } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: getSession,
    onSuccess: async (session) => {
      await cache.storeNewSession(session);
      resetStack([...CLOSED_SCREEN_NAMES[screenName]], {
        name: screenName,
        params: { sessionId: session.id },
      });
      // The screen that is losing the focus reloads when it regains it.
      await queryClient.invalidateQueries({ queryKey: [QUERY_SCOPES.progress], refetchType: 'none' });
    },
    onError: cache.invalidateProgress,
  });
  return (request) => {
    if (canOpenSession()) openSession(request);
  };
}

export function useStartExam(): () => void {
  const context = useServiceContext();
  const { hasExtraTime } = usePreferences();
  return useSessionOpener<void>(() => startExam(context, getExamMinutes(hasExtraTime)), 'Exam');
}

export function useStartStudySession(): (request: StudyRequest) => void {
  const context = useServiceContext();
  return useSessionOpener((request: StudyRequest) => startStudySession(context, request), 'Quiz');
}

export function useResumeStudySession(): (sessionId: string) => void {
  const canOpenSession = useCanOpenSession();
  const resetStack = useStackReset();
  return (sessionId) => {
    if (canOpenSession()) resetStack(['Quiz'], { name: 'Quiz', params: { sessionId } });
  };
}
