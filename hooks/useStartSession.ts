import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { getDraftQuestionIds, useExamPreload } from './examDraftQueries';
import { useExclusiveMutationRunner } from './mutationRunners';
import { useSessionCache } from './sessionQueries';
import { usePreferences } from './usePreferences';
import { useServiceContext } from '../context/LaunchContext';
import { getExamMinutes } from '../domain/examTime';
import type { SessionWithItems } from '../domain/session';
import { startExam } from '../services/examService';
import { startStudySession, type StudyRequest } from '../services/studyService';

/** A new session takes the place of the screen that shows the outcome of the previous one. */
const REPLACED_SCREEN_NAMES = ['ExamResult', 'Quiz'];

/** The returned function ignores the second press of a double tap, both during the start and after it. */
function useSessionStarter<Request>(
  createSession: (request: Request) => Promise<SessionWithItems>,
  screenName: 'Exam' | 'Quiz',
): (request: Request) => void {
  const navigation = useNavigation();
  const isReplaceable = REPLACED_SCREEN_NAMES.includes(useRoute().name);
  const cache = useSessionCache();
  const startSession = useExclusiveMutationRunner({
    mutationKey: ['startSession'],
    mutationFn: createSession,
    onSuccess: async (session) => {
      await cache.storeNewSession(session);
      // If the screen closed during the write, `replace` would remove the one below it.
      const actionName = isReplaceable && navigation.isFocused() ? 'replace' : 'push';
      navigation.dispatch(StackActions[actionName](screenName, { sessionId: session.id }));
      // After navigating, so that the screen just covered does not refetch.
      cache.invalidateProgress();
    },
  });
  return (request) => {
    if (navigation.isFocused()) startSession(request);
  };
}

export function useStartExam(): () => void {
  const context = useServiceContext();
  const { hasExtraTime } = usePreferences();
  const queryClient = useQueryClient();
  const startSession = useSessionStarter(
    (minutes: number) => startExam(context, minutes, getDraftQuestionIds(queryClient)),
    'Exam',
  );
  useExamPreload();
  return () => startSession(getExamMinutes(hasExtraTime));
}

export function useStartStudySession(): (request: StudyRequest) => void {
  const context = useServiceContext();
  return useSessionStarter((request: StudyRequest) => startStudySession(context, request), 'Quiz');
}
