import type { QueryKey } from '@tanstack/react-query';

/** What both `useQuery` and `prefetchQuery` take. */
export interface QueryDefinition<Data> {
  queryKey: QueryKey;
  queryFn: () => Promise<Data>;
  gcTime?: number;
}

/** The first element of each query key, by what invalidates the query. */
export const QUERY_SCOPES = {
  /** Constant while the app runs. */
  content: 'content',
  /** Updated in place by the mutations of that session. */
  session: 'session',
  /** Invalidated by an answer, a submission, a new study session or a reset. */
  progress: 'progress',
  /** Removed when an exam starts. */
  examDraft: 'examDraft',
  savedQuestions: 'savedQuestions',
} as const;
