/** The first element of each query key, by what invalidates the query. */
export const QUERY_SCOPES = {
  /** Constant while the app runs. */
  content: 'content',
  /** Updated in place by the mutations of that session. */
  session: 'session',
  /** Invalidated by an answer, a submission, a new study session and the passing of time. */
  progress: 'progress',
  /** Reset to its first page when an exam ends. */
  examHistory: 'examHistory',
  savedQuestions: 'savedQuestions',
} as const;
