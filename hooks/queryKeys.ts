/** The first element of each query key, by what invalidates the query. */
export const QUERY_SCOPES = {
  /** Constant while the app runs. */
  content: 'content',
  /** Updated in place by the mutations of that session. */
  session: 'session',
  /** Invalidated by an answer, a submission, a new study session or a reset. */
  progress: 'progress',
  savedQuestions: 'savedQuestions',
  preferences: 'preferences',
} as const;
