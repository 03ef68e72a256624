/** The draft is the next exam, drawn and rendered in a hidden screen before it starts and is stored. */
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { createQuestionsQuery } from './contentQueries';
import { QUERY_SCOPES } from './queryKeys';
import { usePreferences } from './usePreferences';
import { useServiceContext } from '../context/LaunchContext';
import { createExam } from '../domain/exam';
import { getExamMinutes } from '../domain/examTime';
import type { SessionWithItems } from '../domain/session';
import { drawNextExam } from '../services/examService';

export const EXAM_DRAFT_ID = 'draft';

const QUERY_KEY = [QUERY_SCOPES.examDraft];
/** Longer than a screen transition. */
const PRELOAD_DELAY_MS = 500;

export function getDraftQuestionIds(queryClient: QueryClient): string[] | undefined {
  return queryClient.getQueryData(QUERY_KEY);
}

/** Draws a draft while `isEnabled`, and discards it afterwards so that no later exam repeats it. */
export function useExamDraft(isEnabled: boolean): SessionWithItems | undefined {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const durationMinutes = getExamMinutes(usePreferences().hasExtraTime);
  const { data: questionIds } = useQuery({
    queryKey: QUERY_KEY,
    enabled: isEnabled,
    queryFn: () => drawNextExam(context),
  });
  // A hidden Activity observes no query, so this observer keeps the questions in the cache.
  const { isSuccess: hasQuestions } = useQuery({
    ...createQuestionsQuery(context, questionIds ?? []),
    enabled: questionIds !== undefined,
  });

  useEffect(() => {
    if (isEnabled) return () => queryClient.removeQueries({ queryKey: QUERY_KEY });
  }, [isEnabled, queryClient]);

  if (!questionIds || !hasQuestions) return undefined;
  return createExam({ id: EXAM_DRAFT_ID, startedAt: 0, durationMinutes }, questionIds);
}

/** Mounts the Exam screen with a draft shortly after the caller's screen gains focus. */
export function useExamPreload(): void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      const timeout = setTimeout(() => {
        // The navigation state changes before the blur event that clears this timeout.
        if (navigation.isFocused() && !getDraftQuestionIds(queryClient)) navigation.preload('Exam');
      }, PRELOAD_DELAY_MS);
      return () => clearTimeout(timeout);
    }, [navigation, queryClient]),
  );
}
