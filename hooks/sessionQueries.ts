import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { createQuestionsQuery } from './contentQueries';
import { QUERY_SCOPES } from './queryKeys';
import { useServiceContext } from '../context/LaunchContext';
import type { QuestionDetail } from '../domain/content';
import { EXAM_QUESTION_COUNT } from '../domain/exam';
import {
  replaceItem,
  SessionUnavailableError,
  type SessionItem,
  type SessionWithItems,
} from '../domain/session';
import { loadSession } from '../services/progressService';

/** Questions load a page at a time, so a long session starts as fast as a short one. An exam is one page. */
const SESSION_PAGE_SIZE = EXAM_QUESTION_COUNT;

function listPageQuestionIds(session: SessionWithItems, position: number): string[] {
  const start = position - (position % SESSION_PAGE_SIZE);
  return session.items.slice(start, start + SESSION_PAGE_SIZE).map((item) => item.questionId);
}

export function useSession(sessionId: string): UseQueryResult<SessionWithItems> {
  const context = useServiceContext();
  return useQuery({
    queryKey: [QUERY_SCOPES.session, sessionId],
    queryFn: () => loadSession(context, sessionId),
  });
}

export function useSessionQuestion(
  session: SessionWithItems,
  position: number,
): UseQueryResult<QuestionDetail | undefined> {
  const questionId = session.items[position]?.questionId;
  return useQuery({
    ...createQuestionsQuery(useServiceContext(), listPageQuestionIds(session, position)),
    select: (questions) => questions.find((question) => question.id === questionId),
  });
}

export interface SessionCache {
  storeSession: (session: SessionWithItems) => void;
  /** Also loads the first questions, so that the session's screen opens complete. */
  storeNewSession: (session: SessionWithItems) => Promise<void>;
  storeItem: (sessionId: string, item: SessionItem) => void;
  invalidateProgress: () => void;
  /** Reloads the open sessions if `error` says that one has ended or is gone. */
  handleMutationError: (error: Error) => void;
}

export function useSessionCache(): SessionCache {
  const context = useServiceContext();
  const queryClient = useQueryClient();

  function storeSession(session: SessionWithItems): void {
    queryClient.setQueryData([QUERY_SCOPES.session, session.id], session);
  }

  return {
    storeSession,
    storeNewSession(session) {
      storeSession(session);
      return queryClient.prefetchQuery(createQuestionsQuery(context, listPageQuestionIds(session, 0)));
    },
    storeItem(sessionId, item) {
      queryClient.setQueryData<SessionWithItems>(
        [QUERY_SCOPES.session, sessionId],
        (session) => session && replaceItem(session, item),
      );
    },
    invalidateProgress() {
      void queryClient.invalidateQueries({ queryKey: [QUERY_SCOPES.progress] });
    },
    handleMutationError(error) {
      if (error instanceof SessionUnavailableError)
        void queryClient.resetQueries({ queryKey: [QUERY_SCOPES.session] });
    },
  };
}
